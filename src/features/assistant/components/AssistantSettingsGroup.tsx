import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  IconTile,
  SectionHeader,
  SwitchRow,
  Text,
} from '../../../shared/ui';
import { useAssistantSettings } from '../hooks/useAssistantSettings';

export function AssistantSettingsGroup() {
  const { t } = useTranslation();
  const settings = useAssistantSettings();
  const { isOnline, hasConsent } = settings;
  return (
    <>
      <SectionHeader title={t('common.tabs.assistant')} />
      <CardList>
        <SwitchRow
          leading={<IconTile icon={Sparkles} tone="info" />}
          title={t('assistant.settings.consent')}
          isOn={hasConsent}
          isDisabled={!isOnline}
          onChange={settings.changeConsent}
        />
        <SwitchRow
          leading={<IconTile icon={Pencil} tone="info" />}
          title={t('assistant.settings.write')}
          isOn={settings.isWriteAllowed}
          isDisabled={!isOnline || !hasConsent}
          onChange={settings.changeWritePermission}
        />
      </CardList>
      <Text variant="secondary" className="mt-2 px-1">
        {t(
          isOnline
            ? 'assistant.settings.hint'
            : 'assistant.settings.offlineHint',
        )}
      </Text>
    </>
  );
}
