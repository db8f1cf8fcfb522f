import type { Property } from '@giebel/core';
import { useChildRecords, useUserSession } from '../../../shared/context';
import { useAction } from '../../../shared/ui';
import { changePropertyStatus } from '../../properties';
import { suggestStatusFromRecords } from '../domain/nextStepRules';

export function useStatusSuggestion(property: Property) {
  const session = useUserSession();
  const tasks = useChildRecords('task', property.id);
  const entries = useChildRecords('historyEntry', property.id);
  const { runAction } = useAction();
  const status = suggestStatusFromRecords(property.status, tasks, entries);
  return (
    status && {
      status,
      applyStatus: () =>
        runAction(() => changePropertyStatus(session, property, status)),
    }
  );
}
