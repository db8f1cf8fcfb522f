import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  CardList,
  IconTile,
  LinkButton,
  Sheet,
  Text,
} from '../../../shared/ui';
import { useConsentViewModel } from '../hooks/useConsentViewModel';

const GUARANTEES = [
  { key: 'contactData', icon: EyeOff, tone: 'info' },
  { key: 'region', icon: ShieldCheck, tone: 'success' },
  { key: 'control', icon: Hand, tone: 'accent' },
] as const;

export function ConsentSheet() {
  const { t } = useTranslation();
  const viewModel = useConsentViewModel();
  const { providerName, isOnline } = viewModel;
  return (
    <Sheet
      title={t('assistant.consent.title')}
      footer={
        <>
          <Button
            label={t('assistant.consent.agree')}
            isDisabled={!isOnline}
            isLoading={viewModel.isSaving}
            onPress={viewModel.giveConsent}
          />
          <Button
            label={t('assistant.consent.refuse')}
            variant="plain"
            isCompact
            onPress={viewModel.refuseConsent}
          />
        </>
      }
    >
      {!isOnline && (
        <Banner tone="neutral" icon={CloudOff} title={t('common.offline')} />
      )}
      <Text color="secondary">
        {t('assistant.consent.message')}
        {providerName &&
          ` ${t('assistant.consent.provider', { providerName })}`}
      </Text>
      <CardList>
        {/* Unlike a ListRow, these rows never truncate their text. */}
        {GUARANTEES.map(({ key, icon, tone }) => (
          <View
            key={key}
            accessible
            className="flex-row items-center gap-3 px-3.5 py-2.5"
          >
            <IconTile icon={icon} tone={tone} />
            <View className="flex-1">
              <Text variant="rowTitle">
                {t(`assistant.consent.${key}.title`)}
              </Text>
              <Text variant="secondary">
                {t(`assistant.consent.${key}.message`)}
              </Text>
            </View>
          </View>
        ))}
      </CardList>
      <View className="items-start">
        <Text variant="secondary">{t('assistant.consent.footnote')}</Text>
        <LinkButton
          label={t('settings.privacy')}
          onPress={viewModel.openPrivacyPolicy}
        />
      </View>
    </Sheet>
  );
}
