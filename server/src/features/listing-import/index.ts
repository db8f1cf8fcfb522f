import { createHttpPageFetcher } from './httpPageFetcher';
import type { ListingImportPorts } from './ports';

export type * from './ports';
export { listingImportRoutes } from './routes';

export function createListingImportPorts(): ListingImportPorts {
  return { pageFetcher: createHttpPageFetcher() };
}
