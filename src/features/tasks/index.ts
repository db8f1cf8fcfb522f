export {
  buildTaskCompletion,
  buildTaskCreate,
  createTask,
  updateTask,
  type NewTask,
} from './application/taskUseCases';
export { createExitAnimation } from './components/createExitAnimation';
export { DueDatePicker } from './components/DueDatePicker';
export { TaskKindControl } from './components/TaskKindControl';
export { TaskRow } from './components/TaskRow';
export { getPresetDueDate } from './domain/duePresets';
export { getDayBounds, getDueState, selectDueTasks } from './domain/dueState';
export { formatDueTime, getTaskTitle } from './domain/taskText';
export { useCompleteTask } from './hooks/useCompleteTask';
export { useDueTasks } from './hooks/useDueTasks';
export { taskRoutes } from './routes';
