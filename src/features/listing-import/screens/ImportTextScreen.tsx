import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FormTextField } from '../../../shared/forms';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Button,
  Icon,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
  useTheme,
} from '../../../shared/ui';
import { useImportTextViewModel } from '../hooks/useImportTextViewModel';

/** A long text scrolls inside the field, which keeps the field's message in view. */
const FIELD_HEIGHT_RATIO = 0.33;

export function ImportTextScreen({ route }: ScreenProps<'ImportText'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const { form, pasteText, submitText } = useImportTextViewModel(route.params);
  return (
    <Screen>
      <NavigationBar isModal title={t('listingImport.text.title')} />
      <ScreenContent className="gap-3">
        <FormTextField
          form={form}
          name="text"
          label={t('listingImport.text.label')}
          placeholder={t('listingImport.text.placeholder')}
          multiline
          autoCorrect={false}
          style={{
            height: height * FIELD_HEIGHT_RATIO,
            color: colors.foreground,
          }}
        />
        <Button
          label={t('listingImport.paste')}
          icon={ClipboardPaste}
          variant="secondary"
          isCompact
          onPress={pasteText}
        />
        <View className="flex-row gap-2">
          <Icon icon={ShieldCheck} size={18} color="secondary" />
          <Text variant="secondary" className="flex-1">
            {t('listingImport.text.privacy')}
          </Text>
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('listingImport.text.submit')} onPress={submitText} />
      </ScreenFooter>
    </Screen>
  );
}
