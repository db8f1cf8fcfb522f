import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui';
import { useNotificationPermission } from '../hooks/useNotificationPermission';

/** Absent unless the permission is denied. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation();
  const { status, changePermission } = useNotificationPermission();
  return (
    status === 'denied' && (
      <Banner
        tone="warning"
        icon={BellOff}
        title={t('reminders.denied.title')}
        message={t('reminders.denied.message')}
        onPress={changePermission}
      />
    )
  );
}
