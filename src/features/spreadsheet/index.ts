export { spreadsheetRoutes } from './routes';
