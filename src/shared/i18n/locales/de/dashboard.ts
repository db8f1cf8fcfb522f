import type { dashboard as source } from '../en/dashboard';

export const dashboard: typeof source = {
  hello: 'Hallo',
  welcome: 'Willkommen',
  addLead: 'Objekt hinzufügen',
  overdue: 'Überfällig',
  dueToday: 'Heute fällig',
  includesOverdue: 'davon {{count}} überfällig',
  showAll: 'Alle {{count}} anzeigen',
  allDone: {
    title: 'Heute ist nichts fällig',
    message: 'Die Agenda zeigt, was als Nächstes ansteht',
  },
  pipeline: 'Pipeline · {{count}} aktiv',
  analytics: 'Auswertung',
  archive: 'Archiv: {{won}} gewonnen · {{rejected}} abgesagt',
  empty: {
    title: 'Ihr erstes Objekt anlegen',
    message:
      'Fügen Sie den Link eines Inserats ein, Giebel füllt das Formular aus.',
    importSpreadsheet: 'Excel-Liste übernehmen',
  },
};
