export {
  buildHistoryEntryCreate,
  deleteHistoryEntry,
} from './application/historyUseCases';
export { HistoryTimeline } from './components/HistoryTimeline';
export { isNotesConflict } from './domain/entryText';
export { historyRoutes } from './routes';
