export { propertyDetailRoutes } from './routes';
