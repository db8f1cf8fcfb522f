export { SessionManager } from './application/SessionManager';
export { AccountSettingsGroup } from './components/AccountSettingsGroup';
export {
  SessionManagerProvider,
  useCurrentSession,
} from './hooks/useSessionManager';
export { accountRoutes, signedOutRoutes } from './routes';
