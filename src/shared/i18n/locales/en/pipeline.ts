export const pipeline = {
  activeCount: '{{count}} active',
  addProperty: 'Add property',
  importListing: 'Import a listing',
  scopes: { active: 'Active', archive: 'Archive' },
  searchPlaceholder: 'Search title, address, notes, messages',
  all: 'All',
  matchesIn: {
    archive_one: '{{count}} match in the archive',
    archive_other: '{{count}} matches in the archive',
    active_one: '{{count}} match among active properties',
    active_other: '{{count}} matches among active properties',
  },
  lockedHit: 'In an older message: ',
  stalled: 'Stalled {{count}} d',
  yield: '{{value}} yield',
  sort: 'Sort',
  sortTitle: 'Sort by',
  sortKeys: {
    nextStep: 'Next step',
    newest: 'Newest',
    price: 'Lowest price',
    pricePerSqm: 'Lowest price per m²',
    yield: 'Highest yield',
  },
  noResults: {
    title: 'No matching property',
    message: 'Try fewer words or another status.',
    action: 'Show all',
  },
  empty: {
    title: 'No active property',
    message: 'Import a listing, or add a property yourself.',
  },
  emptyArchive: {
    title: 'The archive is empty',
    message: 'Won and rejected properties are kept here.',
  },
};
