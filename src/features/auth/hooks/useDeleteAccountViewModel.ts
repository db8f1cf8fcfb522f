import { useTranslation } from 'react-i18next';
import {
  useIsOnline,
  useRecords,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { useFormatters } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import {
  showToast,
  useAction,
  useConfirmation,
  useOpenLink,
} from '../../../shared/ui';
import { MANAGEMENT_URLS } from '../../billing';
import { deleteAccount } from '../application/accountUseCases';
import { useSessionManager } from './useSessionManager';

export function useDeleteAccountViewModel() {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const navigation = useAppNavigation();
  const { billingService } = useServices();
  const { api } = useUserSession();
  const sessionManager = useSessionManager();
  const requestConfirmation = useConfirmation();
  const openLink = useOpenLink();
  const { runAction, isRunning } = useAction();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.deletion.prompt.title'),
      message: t('auth.deletion.prompt.message'),
      confirmLabel: t('auth.deletion.prompt.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount(api, sessionManager);
      showToast({ message: t('auth.deletion.done') });
    }
  }

  return {
    propertyCount: formatNumber(useRecords('property').length),
    contactCount: formatNumber(useRecords('contact').length),
    taskCount: formatNumber(useRecords('task').length),
    isOnline: useIsOnline(),
    isDeleting: isRunning,
    openExport: () => navigation.navigate('ImportExport'),
    openSubscriptions: () => openLink(MANAGEMENT_URLS[billingService.store]),
    requestDeletion: () => runAction(confirmAndDelete),
  };
}
