import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { ActionTileRow } from '../../../shared/ui';
import { usePropertyContactActions } from '../../contacts';
import type { PropertyDetailViewModel } from '../hooks/usePropertyDetailViewModel';

export function QuickActions({
  property,
  openTemplatePicker,
  openLogSheet,
  openTaskSheet,
}: PropertyDetailViewModel) {
  const { t } = useTranslation();
  const { canCall, canMail, startCall, startMail } =
    usePropertyContactActions(property);
  return (
    <ActionTileRow
      actions={[
        {
          icon: Phone,
          label: t('propertyDetail.actions.call'),
          isDisabled: !canCall,
          onPress: startCall,
        },
        {
          icon: Mail,
          label: t('propertyDetail.actions.mail'),
          isDisabled: !canMail,
          onPress: startMail,
        },
        {
          icon: Send,
          label: t('propertyDetail.actions.template'),
          onPress: openTemplatePicker,
        },
        {
          icon: MessageSquarePlus,
          label: t('propertyDetail.actions.log'),
          onPress: openLogSheet,
        },
        {
          icon: CalendarPlus,
          label: t('propertyDetail.actions.plan'),
          isDisabled: property.status === 'rejected',
          onPress: openTaskSheet,
        },
      ]}
    />
  );
}
