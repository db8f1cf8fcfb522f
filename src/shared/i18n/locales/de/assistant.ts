import type { assistant as source } from '../en/assistant';

export const assistant: typeof source = {
  question: 'Ihre Frage',
  questionPlaceholder: 'Frage zu Ihrer Pipeline',
  ask: 'Frage senden',
  waiting: 'Ihre Daten werden gelesen …',
  withheldData:
    'Der Assistent sieht keine Telefonnummern und E-Mail-Adressen. Bitte ergänzen Sie diese selbst.',
  welcome: {
    title: 'Wie kann ich helfen?',
    message: 'Die Antworten stammen aus Ihren eigenen Daten, mit Quellen.',
    dictation:
      'Diktieren Sie mit dem Mikrofon Ihrer Tastatur. Giebel nimmt keinen Ton auf und empfängt keinen.',
  },
  suggestions: {
    today: 'Was ist heute fällig?',
    overdue: 'Was ist überfällig?',
    pipeline: 'Wie steht meine Pipeline?',
    lastMessage: 'Was wurde zuletzt zu {{property}} besprochen?',
    draft: 'Entwirf eine Nachricht zu {{property}}',
  },
  newChat: {
    label: 'Neuer Chat',
    title: 'Neuen Chat beginnen?',
    message: 'Dieser Chat und seine Entwürfe werden von diesem Gerät gelöscht.',
    confirm: 'Chat löschen',
  },
  quota: {
    cardTitle: 'Assistent fragen',
    remaining: 'Noch {{remainingCount}} von {{limit}} Anfragen',
    exhausted: 'Monatslimit erreicht',
    reset: 'Ab {{date}} gibt es neue Anfragen.',
    upgrade: 'Ab {{date}} geht es weiter. Premium bietet {{limit}} im Monat.',
  },
  errors: {
    offline: 'Schreiben Sie weiter und senden Sie, sobald Sie online sind.',
    retry: 'Erneut versuchen',
    unavailable:
      'Der Assistent konnte nicht antworten. Die Anfrage zählt nicht.',
  },
  disabled: {
    title: 'Der Assistent ist aus',
    message:
      'Er beantwortet Fragen zu Ihrer Pipeline und entwirft Nachrichten. Ohne Ihre Zustimmung wird nichts gesendet.',
    enable: 'Assistent einschalten',
  },
  consent: {
    title: 'Bevor Sie starten',
    message:
      'Ein KI-Modell erhält Ihre Frage, Ihren Namen und eine Auswahl Ihrer Objekte, Aufgaben, Verläufe, Vorlagen und Kontaktnamen.',
    provider: 'Betreiber ist {{providerName}}.',
    contactData: {
      title: 'Keine Kontaktdaten',
      message: 'Telefonnummern und E-Mail-Adressen werden entfernt.',
    },
    region: {
      title: 'Verarbeitung in der EU',
      message: 'Kein Training mit Ihren Daten.',
    },
    control: {
      title: 'Sie entscheiden',
      message: 'Nichts ändert sich ohne Ihre Bestätigung.',
    },
    footnote:
      'Der Chat wird nur auf diesem Gerät gespeichert. Ihre Zustimmung können Sie in den Einstellungen widerrufen.',
    agree: 'Zustimmen und weiter',
    refuse: 'Nicht jetzt',
  },
  settings: {
    consent: 'Assistent nutzen',
    write: 'Änderungen erlauben',
    hint: 'Sie bestätigen jede Änderung. Löschen kann der Assistent nie.',
    offlineHint: 'Diese Einstellungen lassen sich nur online ändern.',
  },
  sources: {
    showAll: 'Alle {{count}} Quellen',
  },
  draft: {
    title: 'Entwurf',
    titleFor: 'Entwurf für {{name}}',
    copy: 'Kopieren',
    copied: 'Entwurf kopiert',
    send: 'Senden',
    shorter: 'Kürzer',
    morePersonal: 'Persönlicher',
    revision: 'Änderung beschreiben',
    revise: 'Entwurf überarbeiten',
  },
  action: {
    titles: {
      createProperty: 'Objekt anlegen',
      setStatus: 'Status ändern',
      addNote: 'Notiz hinzufügen',
      moveFollowup: '„{{task}}“ verschieben',
    },
    confirm: 'Bestätigen',
    reject: 'Verwerfen',
    openProperty: 'Objekt öffnen',
    states: { confirmed: 'Bestätigt', rejected: 'Verworfen' },
    failures: {
      notAllowed:
        'Nicht übernommen. Schalten Sie in den Einstellungen „Änderungen erlauben“ ein.',
      propertyLimit:
        'Nicht übernommen. Ihr Tarif erlaubt kein weiteres Objekt.',
      targetMissing:
        'Nicht übernommen. Das Objekt oder die Aufgabe wurde gelöscht.',
      taskDone: 'Nicht übernommen. Die Wiedervorlage ist schon erledigt.',
      archived: 'Nicht übernommen. Holen Sie das Objekt zuerst aus dem Archiv.',
      notesTooLong: 'Nicht übernommen. Die Notizen dieses Objekts sind voll.',
      storage: 'Nicht übernommen. Geben Sie Speicher auf diesem Gerät frei.',
    },
  },
};
