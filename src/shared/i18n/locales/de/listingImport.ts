import type { listingImport as source } from '../en/listingImport';

export const listingImport: typeof source = {};
