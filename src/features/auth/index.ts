export { SessionManager } from './application/SessionManager';
export { AccountSettingsGroup } from './components/AccountSettingsGroup';
export { LegalLinks } from './components/LegalLinks';
export {
  SessionManagerProvider,
  useCurrentSession,
} from './hooks/useSessionManager';
export { accountRoutes, signedOutRoutes } from './routes';
