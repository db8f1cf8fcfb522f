import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation';
import { useConfirmation } from '../ui';

/**
 * Asks before the screen closes with unsaved input, unless saveInput resolves to true. Call the
 * returned function after a successful save.
 */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  saveInput?: () => Promise<boolean>,
): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const canLeave =
      isReleasedRef.current ||
      (await saveInput?.()) ||
      (await requestConfirmation({
        title: t('common.discardPrompt.title'),
        message: t('common.discardPrompt.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.discardPrompt.cancel'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function releaseGuard() {
    isReleasedRef.current = true;
  };
}
