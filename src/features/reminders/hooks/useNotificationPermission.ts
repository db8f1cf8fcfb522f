import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../shared/context';
import { queryKeys } from '../../../shared/infrastructure';
import { useAction } from '../../../shared/ui';

export function useNotificationPermission() {
  const { notifier } = useServices();
  const { runAction } = useAction();
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifier.permissionStatus(),
    // Each run of the reconciler refreshes it.
    staleTime: Infinity,
  });
  const status = permission?.status;
  return {
    status,
    isTimingInexact: status === 'granted' && !permission?.hasExactAlarms,
    /** The system prompts only once. After that, only its settings change the permission. */
    changePermission: () =>
      runAction(() =>
        status === 'undetermined'
          ? notifier.requestPermission().then(() => refetch())
          : notifier.openNotificationSettings(),
      ),
    allowExactTiming: () => runAction(() => notifier.openExactAlarmSettings()),
  };
}
