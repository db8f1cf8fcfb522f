import type { ComponentType } from 'react';
export { listingImportRoutes } from './routes';
export const ImportLinkHandler: ComponentType = () => null;
