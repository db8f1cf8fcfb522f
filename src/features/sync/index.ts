export { FirstSyncState } from './components/FirstSyncState';
export { SyncBanner } from './components/SyncBanner';
export { SyncProvider } from './components/SyncProvider';
export { SyncSettingsRow } from './components/SyncSettingsRow';
export { useSyncRefreshControl } from './hooks/useSyncRefreshControl';
export { useHasSynced } from './hooks/useSyncStatus';
export { syncRoutes } from './routes';
