import type { pipeline as source } from '../en/pipeline';

export const pipeline: typeof source = {
  activeCount: '{{count}} aktiv',
  addProperty: 'Objekt anlegen',
  importListing: 'Inserat importieren',
  scopes: { active: 'Aktiv', archive: 'Archiv' },
  searchPlaceholder: 'Titel, Adresse, Notizen, Verlauf',
  all: 'Alle',
  matchesIn: {
    archive_one: '{{count}} Treffer im Archiv',
    archive_other: '{{count}} Treffer im Archiv',
    active_one: '{{count}} Treffer bei aktiven Objekten',
    active_other: '{{count}} Treffer bei aktiven Objekten',
  },
  lockedHit: 'In einer älteren Nachricht: ',
  stalled: 'Stockt seit {{count}} T.',
  yield: '{{value}} Rendite',
  sort: 'Sortieren',
  sortTitle: 'Sortieren nach',
  sortKeys: {
    nextStep: 'Nächster Schritt',
    newest: 'Neueste',
    price: 'Niedrigster Preis',
    pricePerSqm: 'Niedrigster Preis pro m²',
    yield: 'Höchste Rendite',
  },
  noResults: {
    title: 'Kein passendes Objekt',
    message: 'Versuchen Sie weniger Wörter oder einen anderen Status.',
    action: 'Alle anzeigen',
  },
  empty: {
    title: 'Kein aktives Objekt',
    message: 'Importieren Sie ein Inserat oder legen Sie ein Objekt an.',
  },
  emptyArchive: {
    title: 'Das Archiv ist leer',
    message: 'Hier liegen später gewonnene und abgesagte Objekte.',
  },
};
