import type { listingImport as source } from '../en/listingImport';

export const listingImport: typeof source = {
  title: 'Import',
  paste: 'Einfügen',
  reading: 'Inserat wird gelesen …',
  otherWays: 'Ohne Link',
  link: {
    heading: 'Vom Link zum Objekt',
    message:
      'Giebel liest Inserate von ImmoScout24, Kleinanzeigen, Immowelt und vielen anderen.',
    label: 'Inserat-Link',
    clear: 'Link entfernen',
    submit: 'Inserat importieren',
    emptyClipboard:
      'In der Zwischenablage ist kein Link. Kopieren Sie zuerst den Link des Inserats.',
    offline:
      'Links brauchen eine Verbindung. Text und manuelle Eingabe funktionieren auch jetzt.',
  },
  manual: { open: 'Manuell eingeben', hint: 'Ein Titel genügt' },
  text: {
    open: 'Text einfügen',
    hint: 'Aus Inserat oder E-Mail',
    title: 'Text importieren',
    label: 'Inserat oder E-Mail',
    placeholder:
      'Kopieren Sie den ganzen Text mit Preis, Zimmern, Wohnfläche und Adresse und fügen Sie ihn hier ein.',
    privacy:
      'Der Text wird auf diesem Gerät gelesen, auch offline, und nicht gespeichert.',
    submit: 'Text übernehmen',
    nothingFound:
      'Weder Preis noch Zimmer, Wohnfläche oder Adresse gefunden. Kopieren Sie mehr vom Inserat.',
  },
  webPage: {
    open: 'Seite öffnen',
    hint: 'Ansehen und übernehmen',
    loading: 'Seite wird geladen …',
    privacy:
      'Die Seite wird zum Auslesen an Giebel gesendet und nicht gespeichert.',
    submit: 'Inserat übernehmen',
    unreadable: 'Versuchen Sie es erneut, sobald das Inserat zu sehen ist.',
    loadFailed: 'Seite nicht erreichbar',
    loadFailedMessage:
      'Prüfen Sie Verbindung und Link und versuchen Sie es erneut.',
  },
  summary: {
    title: '{{readCount}} von {{fieldCount}} Feldern gelesen',
    complete: 'Bitte vor dem Speichern prüfen.',
    incomplete_one: 'Prüfen Sie das markierte Feld.',
    incomplete_other: 'Prüfen Sie die markierten Felder.',
  },
  rental: {
    title: 'Dies ist ein Mietangebot',
    message: '{{rent}} werden als Monatsmiete gespeichert, nicht als Preis.',
    noPrice: 'Es nennt keinen Kaufpreis.',
  },
  warnings: {
    notFound: 'Im Inserat nicht gefunden',
    notFoundShort: 'Fehlt',
    rent: 'Zur Miete: kein Kaufpreis',
  },
  failure: {
    title: 'Inserat nicht lesbar',
    message:
      'Manche Portale sperren den Abruf. Wählen Sie einen anderen Weg oder füllen Sie das Formular aus.',
  },
  duplicate: {
    inPipeline: 'Schon in Ihrer Pipeline',
    inArchive: 'Schon in Ihrem Archiv',
    message: 'Dieses Inserat haben Sie bereits gespeichert.',
    rejected: 'Ihr Absagegrund: {{reason}}.',
    checkPrice: 'Öffnen Sie die Seite, um den aktuellen Preis zu prüfen.',
    updatePrice: 'Preis aktualisieren',
    priceUpdated: 'Preis aktualisiert',
    reopened: 'Zurück in Ihrer Pipeline',
    open: 'Objekt öffnen',
    addAnyway: 'Trotzdem als neues Objekt anlegen',
  },
  price: {
    reduced: 'Preis um {{difference}} gesenkt',
    raised: 'Preis um {{difference}} erhöht',
    change: 'Von {{previousPrice}} auf {{price}}',
    unchanged: 'Der Preis liegt weiter bei {{price}}',
    stated: 'Das Inserat nennt jetzt {{price}}',
  },
  similar: {
    title: 'Mögliches Duplikat',
    message: 'PLZ, Wohnfläche und Zimmer stimmen überein',
    dismiss: 'Hinweis ausblenden',
  },
};
