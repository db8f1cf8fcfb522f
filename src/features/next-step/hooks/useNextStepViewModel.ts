import type { HistoryEntry } from '@giebel/core';
import { useRecord, useUserSession } from '../../../shared/context';
import {
  useAppNavigation,
  useCloseWhenMissing,
  type RouteParams,
} from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { deleteHistoryEntry } from '../../history';
import { saveNextStep } from '../application/saveNextStep';
import { useNextStepFields } from './useNextStepFields';

export function useNextStepViewModel({
  propertyId,
  entryId,
  reachedStage,
}: RouteParams['NextStepSheet']) {
  const navigation = useAppNavigation();
  const session = useUserSession();
  const entry = useRecord('historyEntry', entryId);
  const { runAction } = useAction();
  const fields = useNextStepFields({ propertyId, reachedStage });
  useCloseWhenMissing(!fields.property);

  /** Reopens the message, so that its text can be sent another way. */
  async function undoEntry({ id, contactId, templateId, text }: HistoryEntry) {
    await deleteHistoryEntry(session, id);
    navigation.replace('SendMessage', {
      propertyId,
      contactId: contactId ?? undefined,
      templateId: templateId ?? undefined,
      draft: text,
    });
  }

  return {
    fields,
    submitForm: () =>
      runAction(async () => {
        await saveNextStep(session, fields.nextStep);
        navigation.goBack();
      }),
    markNotSent: entry && (() => runAction(() => undoEntry(entry))),
  };
}
