export { ImportLinkHandler } from './components/ImportLinkHandler';
export { listingImportRoutes } from './routes';
