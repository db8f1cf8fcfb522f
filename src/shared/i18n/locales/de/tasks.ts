import type { tasks as source } from '../en/tasks';

export const tasks: typeof source = {
  newTitle: 'Nächsten Schritt planen',
  editTitle: 'Aufgabe bearbeiten',
  kinds: { followup: 'Wiedervorlage', viewing: 'Besichtigung' },
  note: 'Notiz',
  notePlaceholders: {
    followup: 'Zum Beispiel Mieterliste anfordern',
    viewing: 'Zum Beispiel Treffpunkt Haustür',
  },
  due: 'Wann',
  presets: {
    tomorrow: 'Morgen',
    inThreeDays: 'In 3 Tagen',
    nextWeek: 'Nächste Woche',
    custom: 'Datum wählen',
    none: 'Keine',
  },
  noNextStep: 'Kein nächster Schritt',
  complete: 'Erledigen: {{title}}',
  completed: 'Aufgabe erledigt',
  overdueCount: '{{count}} überfällig',
  delete: 'Aufgabe löschen',
  deletePrompt: {
    title: 'Diese Aufgabe löschen?',
    message:
      'Auch die Erinnerung wird entfernt. Das lässt sich nicht rückgängig machen.',
  },
};
