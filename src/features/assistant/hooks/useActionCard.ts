import {
  useRecord,
  useChildRecords,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { usePaywall } from '../../billing';
import { applyAction } from '../application/applyAction';
import { readActionTarget } from '../domain/actionTarget';
import { canConfirmAction, type ChatAction } from '../domain/chatMessage';
import type { ChatThread } from '../infrastructure/ChatThread';

export interface ActionCardProps {
  thread: ChatThread;
  messageId: string;
  action: ChatAction;
}

export function useActionCard({ thread, messageId, action }: ActionCardProps) {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const openPaywall = usePaywall();
  const { runAction } = useAction();
  const property = useRecord('property', action.target?.propertyId);
  // Subscribes to the tasks that readActionTarget reads.
  useChildRecords('task', property?.id ?? '');
  const canConfirm = canConfirmAction(action);

  /** Reads the action from the thread, as a second tap can arrive before the next render. */
  function settleAction(
    getResult: (current: ChatAction) => Promise<ChatAction>,
  ) {
    runAction(async () => {
      const current = thread.getAction(messageId);
      if (current && canConfirmAction(current)) {
        const result = await getResult(current);
        await thread.setAction(messageId, result);
        if (result.failure === 'propertyLimit') {
          openPaywall('properties', confirmAction);
        }
      }
    });
  }

  function confirmAction() {
    settleAction(current => applyAction(session, current));
  }

  return {
    canConfirm,
    // Until it is settled, the card shows the values that Confirm would replace.
    target:
      (canConfirm && readActionTarget(session.store, action)) || action.target,
    confirmAction,
    rejectAction: () =>
      settleAction(async current => ({
        ...current,
        state: 'rejected',
        failure: undefined,
      })),
    openProperty:
      property &&
      (() =>
        navigation.navigate('PropertyDetail', { propertyId: property.id })),
  };
}
