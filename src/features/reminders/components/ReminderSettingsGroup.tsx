import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { CardList, IconTile, ListRow, SectionHeader } from '../../../shared/ui';
import { hasQuietHours } from '../domain/quietHours';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

export function ReminderSettingsGroup() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const settings = useSettings();
  const { status, isTimingInexact, changePermission, allowExactTiming } =
    useNotificationPermission();
  return (
    <>
      <SectionHeader title={t('reminders.title')} />
      <CardList>
        <ListRow
          leading={
            <IconTile
              icon={status === 'denied' ? BellOff : Bell}
              tone="warning"
            />
          }
          title={t('reminders.permission.title')}
          value={status && t(`reminders.permission.${status}`)}
          onPress={changePermission}
        />
        {isTimingInexact && (
          <ListRow
            leading={<IconTile icon={AlarmClock} tone="info" />}
            title={t('reminders.exactTiming.title')}
            subtitle={t('reminders.exactTiming.message')}
            onPress={allowExactTiming}
          />
        )}
        <ListRow
          leading={<IconTile icon={Moon} tone="accent" />}
          title={t('reminders.quietHours.title')}
          value={
            hasQuietHours(settings)
              ? `${settings.quietStart}–${settings.quietEnd}`
              : t('reminders.quietHours.off')
          }
          onPress={() => navigation.navigate('QuietHoursSheet')}
        />
        <ListRow
          leading={<IconTile icon={Repeat} tone="success" />}
          title={t('reminders.frequency.title')}
          value={t(`reminders.frequency.values.${settings.reminderRepeat}`)}
          onPress={() => navigation.navigate('ReminderFrequencySheet')}
        />
      </CardList>
    </>
  );
}
