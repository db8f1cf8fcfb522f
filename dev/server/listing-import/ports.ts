import type { ListingImportPorts } from '../../../server/src/features/listing-import';

export function createDevListingImportPorts(): ListingImportPorts {
  return {};
}
