import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  IconTile,
  ListRow,
  NavigationBar,
  Screen,
  ScreenContent,
  SectionHeader,
} from '../../../shared/ui';
import { AssistantSettingsGroup } from '../../assistant';
import { AccountSettingsGroup, LegalLinks } from '../../auth';
import { SubscriptionSettingsRow } from '../../billing';
import { ReminderSettingsGroup } from '../../reminders';
import { SyncSettingsRow } from '../../sync';
import { TemplatesSettingsRow } from '../../templates';
import { ProfileRow } from '../components/ProfileRow';
import { useSettingsViewModel } from '../hooks/useSettingsViewModel';

export function SettingsScreen() {
  const { t } = useTranslation();
  const viewModel = useSettingsViewModel();
  const { displayName, email, plan } = viewModel;
  return (
    <Screen>
      <NavigationBar title={t('settings.title')} />
      <ScreenContent>
        <CardList>
          <ProfileRow
            displayName={displayName}
            email={email}
            plan={plan}
            onPress={viewModel.openDisplayName}
          />
          <SubscriptionSettingsRow />
        </CardList>
        <ReminderSettingsGroup />
        <AssistantSettingsGroup />
        <SectionHeader title={t('settings.general')} />
        <CardList>
          <TemplatesSettingsRow />
          <ListRow
            leading={<IconTile icon={Languages} />}
            title={t('settings.language')}
            value={viewModel.languageLabel}
            onPress={viewModel.openLanguage}
          />
          <ListRow
            leading={<IconTile icon={SunMoon} />}
            title={t('settings.appearance')}
            value={viewModel.appearanceLabel}
            onPress={viewModel.openAppearance}
          />
          <SyncSettingsRow />
          <ListRow
            leading={<IconTile icon={Table} />}
            title={t('settings.importExport')}
            onPress={viewModel.openImportExport}
          />
        </CardList>
        <AccountSettingsGroup />
        <LegalLinks />
      </ScreenContent>
    </Screen>
  );
}
