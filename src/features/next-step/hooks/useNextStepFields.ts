import {
  selectOpenTasks,
  type ActiveStatus,
  type TaskKind,
} from '@giebel/core';
import { useState } from 'react';
import { useChildRecords, useNow, useRecord } from '../../../shared/context';
import { getPresetDueDate } from '../../tasks';
import type { NextStep } from '../application/saveNextStep';
import { findDueFollowUp, suggestStatus } from '../domain/nextStepRules';

interface NextStepOptions {
  propertyId: string;
  taskId?: string;
  /** The stage that the call or message stands for. */
  reachedStage?: ActiveStatus;
  /** Nobody was reached, so the next follow-up is due sooner and keeps the note of the completed one. */
  isRetry?: boolean;
}

export function useNextStepFields({
  propertyId,
  taskId,
  reachedStage,
  isRetry,
}: NextStepOptions) {
  const now = useNow();
  const property = useRecord('property', propertyId);
  const tasks = useChildRecords('task', propertyId);
  const [kind, setKind] = useState<TaskKind>('followup');
  // Undefined until the user chooses; null stands for "None".
  const [chosenDate, setDueDate] = useState<Date | null>();
  const [shouldCompleteTask, setShouldCompleteTask] = useState(true);
  const [shouldChangeStatus, setShouldChangeStatus] = useState(false);

  const openTasks = selectOpenTasks(tasks, property ? [property] : []).map(
    ({ task }) => task,
  );
  const dueTask = findDueFollowUp(openTasks, now, taskId);
  const completedTask = shouldCompleteTask ? dueTask : undefined;
  const remainingTask = openTasks.find(task => task !== completedTask);
  const defaultDate =
    !isRetry && kind === 'followup' && remainingTask
      ? null
      : getPresetDueDate(isRetry ? 'tomorrow' : 'inThreeDays', now);
  const dueDate = chosenDate === undefined ? defaultDate : chosenDate;
  const canPlanTask = property?.status !== 'rejected';
  const bookedStage = kind === 'viewing' && dueDate ? 'viewing' : undefined;
  const suggestedStatus =
    property && suggestStatus(property.status, [reachedStage, bookedStage]);

  const nextStep: NextStep = {
    propertyId,
    completedTaskId: completedTask?.id,
    status: shouldChangeStatus ? suggestedStatus : undefined,
  };
  if (canPlanTask && dueDate) {
    const note = isRetry && completedTask ? completedTask.note : '';
    nextStep.nextTask = { kind, dueAt: dueDate.toISOString(), note };
  }

  return {
    property,
    nextStep,
    dueTask,
    remainingTask,
    canPlanTask,
    kind,
    dueDate,
    suggestedStatus,
    shouldCompleteTask,
    shouldChangeStatus,
    setKind,
    setDueDate,
    setShouldCompleteTask,
    setShouldChangeStatus,
  };
}

export type NextStepFieldsState = ReturnType<typeof useNextStepFields>;
