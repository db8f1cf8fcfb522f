export { LanguageSynchronizer } from './components/LanguageSynchronizer';
export { settingsRoutes } from './routes';
