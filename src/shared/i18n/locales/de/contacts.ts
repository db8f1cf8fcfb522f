import type { contacts as source } from '../en/contacts';

export const contacts: typeof source = {
  types: { agent: 'Makler', owner: 'Eigentümer' },
  groups: { agent: 'Makler', owner: 'Eigentümer' },
  agentCount_one: '{{count}} Makler',
  agentCount_other: '{{count}} Makler',
  ownerCount_one: '{{count}} Eigentümer',
  ownerCount_other: '{{count}} Eigentümer',
  propertyCount_one: '{{count}}\u00a0Objekt',
  propertyCount_other: '{{count}}\u00a0Objekte',
  searchPlaceholder: 'Name, Firma, Nummer',
  matchesIn: {
    agent_one: '{{count}} Treffer bei Maklern',
    agent_other: '{{count}} Treffer bei Maklern',
    owner_one: '{{count}} Treffer bei Eigentümern',
    owner_other: '{{count}} Treffer bei Eigentümern',
  },
  noResults: {
    title: 'Kein Kontakt gefunden',
    message:
      'Suchen Sie nach einem Teil des Namens, der Firma oder der Nummer.',
  },
  empty: {
    agent: {
      title: 'Noch keine Makler',
      message: 'Hier erreichen Sie die Makler, die Ihnen Objekte anbieten.',
      action: 'Makler anlegen',
    },
    owner: {
      title: 'Noch keine Eigentümer',
      message: 'Speichern Sie Eigentümer, mit denen Sie direkt sprechen.',
      action: 'Eigentümer anlegen',
    },
  },
  add: 'Kontakt hinzufügen',
  newTitle: 'Neuer Kontakt',
  editTitle: 'Kontakt bearbeiten',
  save: 'Kontakt speichern',
  fields: {
    type: 'Art',
    name: 'Name',
    company: 'Firma',
    phone: 'Telefon',
    email: 'E-Mail',
    notes: 'Notizen',
  },
  phonePlaceholder: 'Mit Vorwahl',
  notesPlaceholder: 'Zum Beispiel ab 16 Uhr erreichbar',
  call: 'Anrufen',
  mail: 'E-Mail',
  callContact: '{{name}} anrufen',
  mailContact: 'E-Mail an {{name}}',
  addValue: {
    phone: 'Telefonnummer ergänzen',
    email: 'E-Mail-Adresse ergänzen',
  },
  copyValue: {
    phone: 'Telefonnummer kopieren',
    email: 'E-Mail-Adresse kopieren',
  },
  copied: 'Kopiert',
  properties: 'Objekte',
  noProperties:
    'Verknüpfen Sie diesen Kontakt mit einem Objekt, dann erscheint es hier.',
  link: 'Kontakt verknüpfen',
  linkHint: 'Makler oder Eigentümer',
  unlink: 'Verknüpfung mit {{name}} lösen',
  picker: {
    title: 'Kontakt wählen',
    create: '„{{name}}“ anlegen',
    emptyTitle: 'Noch keine Kontakte',
    emptyMessage: 'Legen Sie hier den ersten an. Ein Name genügt.',
  },
  choiceTitles: {
    phone: 'Wen möchten Sie anrufen?',
    email: 'Wem möchten Sie schreiben?',
  },
  callProperty: {
    title: 'Um welches Objekt ging es?',
    skip: 'Anruf nicht eintragen',
  },
  delete: 'Kontakt löschen',
  deleted: 'Kontakt gelöscht',
  deletePrompt: {
    title: 'Diesen Kontakt löschen?',
    message:
      'Der Kontakt wird aus allen Objekten entfernt. Deren Verlauf bleibt erhalten. Das lässt sich nicht rückgängig machen.',
  },
  errors: {
    call: 'Der Anruf ließ sich auf diesem Gerät nicht starten.',
    mail: 'Auf diesem Gerät ließ sich keine Mail-App öffnen.',
    phoneNumber:
      'Bitte prüfen Sie die Nummer von {{name}}. Es muss genau eine Nummer mit Vorwahl sein.',
  },
};
