import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Banner } from '../../../shared/ui';

export function RequestErrorBanner({ message }: { message?: string }) {
  return (
    message !== undefined && (
      <Banner tone="warning" icon={CircleAlert} title={message} />
    )
  );
}
