import type { propertyDetail as source } from '../en/propertyDetail';

export const propertyDetail: typeof source = {
  area: 'Fläche',
  perSqm: 'pro m²',
  justChanged: '< 1 Tag',
  planPrompt: 'Wiedervorlage oder Besichtigung planen',
  actions: {
    call: 'Anruf',
    mail: 'Mail',
    template: 'Vorlage',
    log: 'Eintrag',
    plan: 'Planen',
  },
  segments: { history: 'Verlauf', notes: 'Notizen', figures: 'Zahlen' },
  notes: {
    label: 'Neue Notiz',
    placeholder: 'Was möchten Sie festhalten?',
    add: 'Notiz hinzufügen',
    tooLong:
      'Alle Notizen zusammen dürfen 5.000 Zeichen haben. Kürzen Sie diese oder bearbeiten Sie die älteren.',
  },
  openListing: 'Inserat öffnen',
  copyAddress: 'Adresse kopieren',
  addressCopied: 'Adresse kopiert',
  delete: 'Objekt löschen',
  deleted: 'Objekt gelöscht',
  deletePrompt: {
    title: 'Dieses Objekt löschen?',
    message:
      'Auch Aufgaben und Verlauf werden auf allen Ihren Geräten gelöscht. Das lässt sich nicht rückgängig machen.',
  },
};
