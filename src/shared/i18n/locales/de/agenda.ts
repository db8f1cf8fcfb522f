import type { agenda as source } from '../en/agenda';

export const agenda: typeof source = {
  overdue: 'Überfällig',
  todayCount: '{{count}} heute',
  nothingDue: 'Heute ist nichts fällig',
  call: 'Anrufen wegen {{title}}',
  complete: 'Erledigen',
  completeSwipe: 'Erledigt',
  snooze: 'Um 1 Tag verschieben',
  snoozeSwipe: '+1 Tag',
  snoozeOverdue: 'Auf morgen verschieben',
  snoozed: 'Verschoben auf {{date}}, {{time}}',
  plan: 'Planen',
  planFor: 'Planen: {{title}}',
  lastContact_zero: 'Kontakt heute',
  lastContact_one: 'Kontakt gestern',
  lastContact_other: 'Kontakt vor {{count}} Tagen',
  added_zero: 'Heute angelegt',
  added_one: 'Gestern angelegt',
  added_other: 'Vor {{count}} Tagen angelegt',
  empty: {
    title: 'Nichts geplant',
    message:
      'Hier erscheinen Wiedervorlagen und Besichtigungen zu Ihren Objekten.',
    action: 'Objekt hinzufügen',
  },
};
