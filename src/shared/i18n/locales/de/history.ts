import type { history as source } from '../en/history';

export const history: typeof source = {
  titles: {
    email: { in: 'E-Mail erhalten', out: 'E-Mail gesendet' },
    phone: { in: 'Eingehender Anruf', out: 'Ausgehender Anruf' },
    message: { in: 'Nachricht erhalten', out: 'Nachricht gesendet' },
    other: { in: 'Erhalten', out: 'Gesendet' },
  },
  contactTitles: {
    email: { in: 'E-Mail von {{name}}', out: 'E-Mail an {{name}}' },
    phone: { in: 'Anruf von {{name}}', out: 'Anruf bei {{name}}' },
    message: { in: 'Nachricht von {{name}}', out: 'Nachricht an {{name}}' },
    other: { in: 'Von {{name}}', out: 'An {{name}}' },
  },
  notesConflict: {
    title: 'Beim Abgleich ersetzte Notizen',
    message:
      'Die Notizen wurden auf zwei Geräten bearbeitet. Diese Fassung wurde ersetzt und bleibt hier erhalten.',
  },
  empty: {
    title: 'Noch kein Verlauf',
    message: 'Anruf oder Nachricht eintragen',
  },
  showOlder: 'Ältere Einträge anzeigen',
  locked: {
    title_one: '{{count}} älterer Eintrag',
    title_other: '{{count}} ältere Einträge',
    highlightTitle: 'Dieser Eintrag liegt weiter zurück',
    message: 'Alles bleibt gespeichert. Premium zeigt den ganzen Verlauf.',
  },
  newTitle: 'Neuer Eintrag',
  editTitle: 'Eintrag bearbeiten',
  directions: { in: 'Eingehend', out: 'Ausgehend' },
  channels: {
    email: 'E-Mail',
    phone: 'Anruf',
    message: 'Nachricht',
    other: 'Sonstiges',
  },
  fields: { text: 'Text', contact: 'Mit', at: 'Wann' },
  textPlaceholder: 'Nachricht einfügen oder Gespräch notieren',
  noContact: 'Andere Person',
  futureTime: 'Der Zeitpunkt darf nicht in der Zukunft liegen',
  notSent: 'Nicht gesendet',
  copy: 'Text kopieren',
  copied: 'Text kopiert',
  delete: 'Eintrag löschen',
  deletePrompt: {
    title: 'Diesen Eintrag löschen?',
    message:
      'Er wird auf allen Ihren Geräten entfernt. Das lässt sich nicht rückgängig machen.',
  },
};
