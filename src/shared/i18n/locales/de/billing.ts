import type { billing as source } from '../en/billing';

export const billing: typeof source = {
  limits: {
    none: {
      title: 'Giebel Premium',
      message: 'Alle Objekte, alle Nachrichten, alle Kennzahlen.',
    },
    properties: {
      feature: 'Objekte',
      title: 'Platz für jeden Lead',
      message: 'Sie haben alle {{propertyCount}} kostenlosen Objekte genutzt.',
    },
    assistant: {
      feature: 'KI-Anfragen',
      title: 'Fragen Sie weiter',
      message:
        'Kostenlos sind {{monthlyAssistantRequestCount}} Anfragen an den Assistenten pro Monat.',
    },
    history: {
      feature: 'Verlauf',
      title: 'Der ganze Verlauf',
      message:
        'Kostenlos sehen Sie die letzten {{visibleHistoryEntryCount}} Einträge.',
    },
    templates: {
      feature: 'Vorlagen',
      title: 'In Ihren Worten',
      message: 'Eigene Vorlagen gehören zu Premium.',
    },
    analytics: {
      feature: 'Auswertung',
      title: 'Sehen, wo es hakt',
      message: 'Die vollständige Auswertung gehört zu Premium.',
    },
  },
  values: {
    unlimited: 'Unbegrenzt',
    perMonth: '{{limit}}/Monat',
    latest: 'Letzte {{limit}}',
    full: 'Vollständig',
    builtIn: 'Standard',
    own: 'Eigene',
    counts: 'Anzahl',
  },
  comparisonLabel:
    '{{title}}. Gratis: {{freeValue}}. Premium: {{premiumValue}}.',
  inputKept:
    'Ihre Eingaben bleiben erhalten und werden nach dem Upgrade gespeichert.',
  upgrade: 'Premium freischalten',
  upgradeForPrice: 'Abo für {{displayPrice}} pro Monat',
  activate: 'Premium aktivieren',
  renewalTerms: {
    appStore: 'Verlängert sich monatlich. Jederzeit im App\u00a0Store kündbar.',
    googlePlay:
      'Verlängert sich monatlich. Jederzeit bei Google\u00a0Play kündbar.',
  },
  restore: 'Wiederherstellen',
  restoring: 'Wird geprüft …',
  terms: 'AGB',
  privacy: 'Datenschutz',
  stores: { appStore: 'App Store', googlePlay: 'Google Play' },
  notices: {
    activated: {
      title: 'Premium ist aktiv',
      message: 'Es gilt auf allen Ihren Geräten.',
    },
    cancelled: {
      title: 'Kauf abgebrochen',
      message: 'Es wurde nichts berechnet.',
    },
    refused: {
      title: 'Kauf abgelehnt',
      message: 'Prüfen Sie Zahlungsmethode und Kaufbeschränkungen.',
    },
    pending: {
      title: 'Zahlung ausstehend',
      message: 'Premium beginnt, sobald der Store sie bestätigt.',
    },
    unconfirmed: {
      title: 'Bezahlt, noch nicht aktiv',
      message: 'Giebel versucht es erneut. Sie zahlen nicht doppelt.',
    },
    invalid: {
      title: 'Kauf nicht bestätigt',
      message: 'Prüfen Sie das Abo in Ihrem Store-Konto.',
    },
    otherAccount: {
      title: 'Abo wird bereits genutzt',
      message:
        'Es gehört zu einem anderen Giebel-Konto. Melden Sie sich damit an.',
    },
    noSubscription: {
      title: 'Kein aktives Abo',
      message: 'Nutzen Sie das Store-Konto, mit dem Sie gekauft haben.',
    },
    storeUnreachable: {
      title: 'Store nicht erreichbar',
      message: 'Prüfen Sie Ihre Anmeldung dort und versuchen Sie es erneut.',
    },
    offline: {
      title: 'Sie sind offline',
      message: 'Kauf und Wiederherstellung brauchen eine Verbindung.',
    },
  },
  settings: {
    usage: '{{propertyCount}} von {{limit}} Objekten genutzt',
    restore: 'Kauf wiederherstellen',
    manage: 'Abo verwalten',
    renewsOn: 'Verlängert sich am {{date}} · {{store}}',
    endsOn: 'Endet am {{date}} · {{store}}',
  },
};
