import type { ListingImportPorts } from '../../../server/src/features/listing-import';

export function createFakeListingImportPorts() {
  return {} satisfies ListingImportPorts;
}
