import { assistantProviderSchema } from '@giebel/core';
import { useQuery } from '@tanstack/react-query';
import {
  useIsOnline,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { queryKeys } from '../../../shared/infrastructure';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction, useOpenLink } from '../../../shared/ui';
import { updateAssistantPermissions } from '../application/updateAssistantPermissions';

export function useConsentViewModel() {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { config } = useServices();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const { runAction, isRunning } = useAction();
  const provider = useQuery({
    queryKey: queryKeys.assistantProvider,
    queryFn: () =>
      session.api.sendRequest({
        method: 'GET',
        path: '/assistant/provider',
        responseSchema: assistantProviderSchema,
      }),
    enabled: isOnline,
  });

  return {
    providerName: provider.data?.name,
    isOnline,
    isSaving: isRunning,
    giveConsent: () =>
      runAction(async () => {
        await updateAssistantPermissions(session, { hasAiConsent: true });
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }),
    refuseConsent: () => navigation.goBack(),
    openPrivacyPolicy: () => openLink(config.privacyUrl),
  };
}
