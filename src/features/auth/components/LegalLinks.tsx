import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../../shared/context';
import { LinkButton, useOpenLink } from '../../../shared/ui';

export function LegalLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useServices().config;
  const openLink = useOpenLink();
  return (
    <View className="mt-auto flex-row flex-wrap justify-center gap-x-6 pt-2">
      <LinkButton
        label={t('settings.terms')}
        onPress={() => openLink(termsUrl)}
      />
      <LinkButton
        label={t('settings.privacy')}
        onPress={() => openLink(privacyUrl)}
      />
    </View>
  );
}
