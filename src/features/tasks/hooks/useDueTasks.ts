import { useMemo } from 'react';
import { useNow, useOpenTasks } from '../../../shared/context';
import { selectDueTasks } from '../domain/dueState';

export function useDueTasks() {
  const openTasks = useOpenTasks();
  const now = useNow();
  return useMemo(() => selectDueTasks(openTasks, now), [openTasks, now]);
}
