import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { Banner, type IconComponent, type Tone } from '../../../shared/ui';
import type { PurchaseNotice } from '../hooks/usePaywallViewModel';

const NOTICE_STYLES: Record<
  PurchaseNotice,
  { tone: Tone; icon: IconComponent }
> = {
  activated: { tone: 'success', icon: CircleCheck },
  cancelled: { tone: 'neutral', icon: Info },
  noSubscription: { tone: 'neutral', icon: Info },
  offline: { tone: 'neutral', icon: CloudOff },
  pending: { tone: 'info', icon: Clock },
  unconfirmed: { tone: 'info', icon: Clock },
  invalid: { tone: 'warning', icon: CircleAlert },
  otherAccount: { tone: 'warning', icon: CircleAlert },
  refused: { tone: 'warning', icon: CircleAlert },
  storeUnreachable: { tone: 'warning', icon: CircleAlert },
};

export function PurchaseNoticeBanner({ notice }: { notice: PurchaseNotice }) {
  const { t } = useTranslation();
  return (
    <Banner
      {...NOTICE_STYLES[notice]}
      title={t(`billing.notices.${notice}.title`)}
      message={t(`billing.notices.${notice}.message`)}
    />
  );
}
