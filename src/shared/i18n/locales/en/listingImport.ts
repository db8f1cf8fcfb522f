export const listingImport = {};
