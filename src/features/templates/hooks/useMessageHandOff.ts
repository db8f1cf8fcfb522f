import { useEffect, useEffectEvent, useState } from 'react';
import { useServices, useUserSession } from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import type { HandOffResult } from '../../../shared/ports';
import { useAction } from '../../../shared/ui';
import {
  clearPendingMessage,
  logPendingMessage,
  savePendingMessage,
  type PendingMessage,
} from '../application/pendingMessage';

/** Logs a message once the user is back from the app that sends it. */
export function useMessageHandOff(onLogged: (message: PendingMessage) => void) {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { subscribeToForeground } = useServices();
  const { runAction } = useAction();
  const [pendingMessage, setPendingMessage] = useState<PendingMessage>();

  async function logMessage(message: PendingMessage) {
    const isLogged = await logPendingMessage(session, message);
    setPendingMessage(undefined);
    if (isLogged) {
      onLogged(message);
    }
  }

  function confirmSent() {
    if (pendingMessage) {
      runAction(() => logMessage(pendingMessage));
    }
  }

  function discardPendingMessage() {
    if (pendingMessage) {
      setPendingMessage(undefined);
      runAction(() => clearPendingMessage(session));
    }
  }

  const handleForeground = useEffectEvent(confirmSent);
  const handleClose = useEffectEvent(discardPendingMessage);
  useEffect(
    () => subscribeToForeground(() => handleForeground()),
    [subscribeToForeground],
  );
  useEffect(
    () => navigation.addListener('beforeRemove', () => handleClose()),
    [navigation],
  );

  async function trackHandOff(
    message: PendingMessage,
    openApp: () => Promise<HandOffResult>,
  ) {
    await savePendingMessage(session, message);
    const result = await openApp();
    if (result === 'opened') {
      setPendingMessage(message);
    } else if (result === 'completed') {
      await logMessage(message);
    } else {
      await clearPendingMessage(session);
    }
  }

  return {
    /** In split screen, Giebel never leaves the foreground, so the user confirms instead. */
    isAwaitingReturn: pendingMessage !== undefined,
    trackHandOff,
    confirmSent,
    discardPendingMessage,
  };
}
