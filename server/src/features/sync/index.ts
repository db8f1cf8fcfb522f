export { insertInitialSettings, pushMutations } from './pushService';
export { syncRoutes } from './routes';
