import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { IconComponent, Tone } from '../../../shared/ui';
import type { SyncStatus } from '../hooks/useSyncStatus';

export const SYNC_STATUS_STYLES: Record<
  SyncStatus,
  { icon: IconComponent; tone: Tone }
> = {
  rejected: { icon: TriangleAlert, tone: 'warning' },
  offline: { icon: WifiOff, tone: 'neutral' },
  failing: { icon: CloudOff, tone: 'neutral' },
  syncing: { icon: RefreshCw, tone: 'info' },
  upToDate: { icon: CircleCheck, tone: 'success' },
};
