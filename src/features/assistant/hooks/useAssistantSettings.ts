import type { AccountUpdate } from '@giebel/core';
import {
  useAccount,
  useIsOnline,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { updateAssistantPermissions } from '../application/updateAssistantPermissions';

export function useAssistantSettings() {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { aiConsentAt, aiWriteAllowed } = useAccount();
  const { runAction } = useAction();
  const savePermissions = (update: AccountUpdate) =>
    runAction(() => updateAssistantPermissions(session, update));

  return {
    isOnline: useIsOnline(),
    hasConsent: aiConsentAt !== null,
    isWriteAllowed: aiWriteAllowed,
    changeConsent: (isOn: boolean) =>
      isOn
        ? navigation.navigate('AssistantConsent')
        : savePermissions({ hasAiConsent: false }),
    changeWritePermission: (isOn: boolean) =>
      savePermissions({ aiWriteAllowed: isOn }),
  };
}
