import type { sync as source } from '../en/sync';

export const sync: typeof source = {
  title: 'Abgleich',
  statuses: {
    rejected: 'Bitte prüfen',
    offline: 'Offline',
    failing: 'Abgleich verzögert',
    syncing: 'Läuft',
    upToDate: 'Aktuell',
  },
  explanations: {
    rejected:
      'Der Server hat Änderungen nicht angenommen. Sie bleiben auf diesem Gerät, bis Sie entscheiden.',
    offline:
      'Arbeiten Sie einfach weiter. Ihre Änderungen werden gesendet, sobald Sie online sind.',
    failing:
      'Der letzte Versuch ist fehlgeschlagen. Ihre Änderungen sind sicher, Giebel versucht es weiter.',
    syncing: 'Giebel gleicht die Änderungen mit Ihrem Konto ab.',
    upToDate: 'Alles auf diesem Gerät ist in Ihrem Konto gespeichert.',
  },
  lastSync: 'Letzter Abgleich',
  never: 'Noch nie',
  waiting: 'Offene Änderungen',
  syncNow: 'Jetzt abgleichen',
  notSynced: 'Nicht übertragen',
  retryAll: 'Alle wiederholen',
  pendingCount_one: '{{count}} Änderung offen',
  pendingCount_other: '{{count}} Änderungen offen',
  rejectedCount_one: '{{count}} Änderung wurde nicht übertragen',
  rejectedCount_other: '{{count}} Änderungen wurden nicht übertragen',
  reviewCount_one: 'Bitte prüfen Sie {{count}} Änderung',
  reviewCount_other: 'Bitte prüfen Sie {{count}} Änderungen',
  unreadableCount_one:
    '{{count}} offene Änderung war auf diesem Gerät beschädigt. Bitte prüfen Sie Ihre letzten Eingaben.',
  unreadableCount_other:
    '{{count}} offene Änderungen waren auf diesem Gerät beschädigt. Bitte prüfen Sie Ihre letzten Eingaben.',
  entities: {
    property: 'Objekt',
    contact: 'Kontakt',
    task: 'Aufgabe',
    historyEntry: 'Verlaufseintrag',
    template: 'Vorlage',
    settings: 'Einstellungen',
  },
  rejections: {
    invalid_mutation: 'Der Server hat diese Änderung abgelehnt.',
    record_not_found: 'Der Server kennt diesen Eintrag nicht.',
    property_limit_reached:
      'Ihr Gratis-Tarif hat keinen Platz für ein weiteres Objekt.',
    premium_required: 'Dafür ist Premium nötig.',
  },
  discardPrompt: {
    title: 'Diese Änderung verwerfen?',
    message:
      'Bei einem neuen Eintrag wird auch alles verworfen, was Sie ihm hinzugefügt haben.',
    confirm: 'Änderung verwerfen',
  },
  firstSync: {
    title: 'Ihre Daten werden geladen',
    message: 'Nach diesem ersten Abgleich funktioniert Giebel auch offline.',
    waiting: 'Es geht weiter, sobald der Server erreichbar ist.',
  },
};
