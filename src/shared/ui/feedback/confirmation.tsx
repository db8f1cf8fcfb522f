import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  defineRoute,
  useAppNavigation,
  type ScreenProps,
} from '../../navigation';
import { Button } from '../controls/Button';
import { Sheet } from '../layout/Sheet';
import { Text } from '../primitives/Text';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

declare module '../../navigation/routes' {
  interface RouteParams {
    Confirmation: ConfirmationRequest;
  }
}

// Route parameters must be serializable, so the callback of the one open sheet is kept here.
let resolveConfirmation: ((isConfirmed: boolean) => void) | undefined;

/** Returns a function that asks in a sheet, and resolves once that sheet has closed. */
export function useConfirmation(): (
  request: ConfirmationRequest,
) => Promise<boolean> {
  const navigation = useAppNavigation();
  return useCallback(
    request =>
      new Promise(resolve => {
        resolveConfirmation?.(false);
        resolveConfirmation = resolve;
        Keyboard.dismiss();
        navigation.navigate('Confirmation', request);
      }),
    [navigation],
  );
}

function ConfirmationSheet({ navigation, route }: ScreenProps<'Confirmation'>) {
  const { t } = useTranslation();
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive,
  } = route.params;
  const isConfirmedRef = useRef(false);
  useEffect(() => () => resolveConfirmation?.(isConfirmedRef.current), []);

  function closeSheet(isConfirmed: boolean) {
    isConfirmedRef.current = isConfirmed;
    navigation.goBack();
  }

  return (
    <Sheet
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeSheet(true)}
          />
          <Button
            label={cancelLabel}
            variant="plain"
            isCompact
            onPress={() => closeSheet(false)}
          />
        </>
      }
    >
      <Text color="secondary">{message}</Text>
    </Sheet>
  );
}

export const confirmationRoute = defineRoute(
  'Confirmation',
  'sheet',
  ConfirmationSheet,
);
