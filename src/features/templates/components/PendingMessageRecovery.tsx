import { useEffect, useEffectEvent } from 'react';
import { useUserSession } from '../../../shared/context';
import { useAction } from '../../../shared/ui';
import {
  loadPendingMessage,
  logPendingMessage,
} from '../application/pendingMessage';
import { useLoggedToast } from '../hooks/useLoggedToast';

/** At launch, logs the message that was open in another app when the system ended Giebel. */
export function PendingMessageRecovery() {
  const session = useUserSession();
  const showLoggedToast = useLoggedToast();
  const { runAction } = useAction();

  const recoverMessage = useEffectEvent(() =>
    runAction(async () => {
      const message = await loadPendingMessage(session);
      if (message && (await logPendingMessage(session, message))) {
        showLoggedToast(message.entryId);
      }
    }),
  );
  useEffect(() => recoverMessage(), []);
  return null;
}
