import type { reminders as source } from '../en/reminders';

export const reminders: typeof source = {
  title: 'Erinnerungen',
  failure:
    'Nicht alle Erinnerungen ließen sich einrichten. Giebel versucht es erneut.',
  missingProperty: 'Dieses Objekt gibt es nicht mehr.',
  when: {
    today: 'heute um {{time}}',
    tomorrow: 'morgen um {{time}}',
    date: 'am {{date}} um {{time}}',
  },
  notification: {
    followup: 'Eine Wiedervorlage ist fällig.',
    viewing: 'Besichtigung {{when}}',
    viewingResult: 'Wie war die Besichtigung?',
  },
  hint: {
    once: 'Erinnerung {{when}}',
    daily: 'Erinnerung {{when}}, danach täglich',
    none: 'Keine Erinnerung: Der Zeitpunkt ist schon vorbei',
    inexact: 'Verspätung möglich. Genaue Zeiten erlauben.',
  },
  denied: {
    title: 'Erinnerungen sind aus',
    message: 'Erlauben Sie Mitteilungen in den Systemeinstellungen.',
  },
  permission: {
    title: 'Mitteilungen',
    granted: 'Erlaubt',
    denied: 'Blockiert',
    undetermined: 'Erlauben',
  },
  exactTiming: {
    title: 'Genaue Zeiten erlauben',
    message: 'Sonst bis zu einer Stunde Verspätung',
  },
  quietHours: {
    title: 'Ruhezeit',
    off: 'Aus',
    enable: 'Ruhezeit nutzen',
    quietStart: 'Von',
    quietEnd: 'Bis',
    emptyRange: 'Wählen Sie zwei verschiedene Uhrzeiten',
    explanation:
      'Erinnerungen warten bis zum Ende der Ruhezeit. Ist das für eine Besichtigung zu spät, erinnert Giebel Sie kurz vor der Ruhezeit.',
  },
  frequency: {
    title: 'Häufigkeit',
    subtitle: 'Wie oft Giebel Sie an eine offene Aufgabe erinnert',
    values: { once: 'Einmal', daily: 'Täglich' },
    options: { once: 'Einmal', daily: 'Täglich bis zur Erledigung' },
  },
};
