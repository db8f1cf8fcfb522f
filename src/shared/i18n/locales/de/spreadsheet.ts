import type { spreadsheet as source } from '../en/spreadsheet';

export const spreadsheet: typeof source = {
  title: 'Excel-Import',
  reading: 'Ihre Datei wird gelesen',
  imported_one: '{{count, number}} Objekt importiert',
  imported_other: '{{count, number}} Objekte importiert',
  menu: {
    import: 'Import',
    importTitle: 'Liste übernehmen',
    importSubtitle: 'Aus Excel oder einer CSV-Datei, mit Vorschau',
    export: 'Export',
    csvTitle: 'Objekte für Excel',
    csvSubtitle_zero: 'CSV nur mit Überschriften, als Vorlage',
    csvSubtitle_one:
      'CSV mit {{count, number}} Objekt, Kontakten und nächsten Schritten',
    csvSubtitle_other:
      'CSV mit {{count, number}} Objekten, Kontakten und nächsten Schritten',
    jsonTitle: 'Alle Ihre Daten',
    jsonSubtitle: 'JSON, auch mit Verlauf, Vorlagen und Einstellungen',
    exportHint:
      'Der Export gehört zu jedem Tarif und funktioniert offline. Die Dateien enthalten Telefonnummern und E-Mail-Adressen Ihrer Kontakte.',
  },
  start: {
    title: 'Von der Liste zur Pipeline',
    message:
      'Giebel macht aus Ihren Zeilen Objekte, Kontakte und Wiedervorlagen.',
    columns: {
      title: 'Ihre Spalten bleiben',
      message:
        'Giebel erkennt deutsche und englische Überschriften. Der Rest wird zur Notiz.',
    },
    preview: {
      title: 'Erst prüfen',
      message: 'Sie sehen Dubletten und Probleme vor dem Speichern.',
    },
    privacy: {
      title: 'Ihre Datei bleibt Ihre',
      message: 'Unser Server liest sie einmal und behält keine Kopie.',
    },
    chooseFile: 'Datei auswählen',
    limits: 'XLSX oder CSV, bis {{megabytes}} MB und {{rowCount}} Zeilen',
    offline: 'Zum Einlesen brauchen Sie eine Verbindung.',
    failed: 'Datei nicht lesbar',
  },
  fileErrors: {
    payload_too_large:
      'Die Datei ist größer als {{megabytes}} MB. Entfernen Sie Bilder oder speichern Sie die Liste als CSV.',
    too_many_rows:
      'Ein Blatt hat mehr als {{rowCount}} Zeilen. Teilen Sie es auf mehrere Dateien auf.',
    workbook_too_large:
      'Die Datei enthält zu viele Daten. Kopieren Sie Ihre Liste in eine neue Arbeitsmappe.',
    unsupported_workbook:
      'Die Datei hat ein Kennwort oder ein anderes Format, etwa XLS, ODS oder Numbers. Speichern Sie sie als XLSX ohne Kennwort.',
    unreadable_file:
      'Die Datei ist beschädigt oder keine Tabelle. Speichern Sie sie erneut als XLSX oder CSV.',
    unsupported_encoding:
      'Als „CSV (Macintosh)“ oder „CSV (MS-DOS)“ gehen Umlaute verloren. Speichern Sie die Datei als XLSX oder „CSV UTF-8“.',
    no_rows: 'Unter den Überschriften stehen keine Zeilen.',
  },
  file: {
    change: 'Ändern',
    rowCount_one: '{{count, number}} Zeile',
    rowCount_other: '{{count, number}} Zeilen',
    sheets: 'Importiert wird jeweils ein Blatt',
    assignedCount_one: '{{count, number}} Spalte zugeordnet',
    assignedCount_other: '{{count, number}} Spalten zugeordnet',
    noteColumns: 'In die Notizen: {{headers}}',
  },
  columns: {
    title: 'Spalten',
    message:
      'Wählen Sie, was in jeder Spalte steht. Spalten unter „Notizen“ behalten ihre Überschrift.',
    unrecognizedTitle: 'Keine Überschriften erkannt',
    unrecognizedMessage:
      'Prüfen Sie die Spalten. Jede Zeile muss ein Objekt mit Titel oder Adresse sein.',
    hasHeader: 'Erste Zeile enthält Überschriften',
    unnamed: 'Spalte {{letters}}',
    statuses: 'Ihre Statuswerte',
    unknownStatus: 'Nicht erkannt',
    showPreview: 'Vorschau anzeigen',
  },
  preview: {
    title: 'Wird angelegt',
    properties: 'Objekte',
    contacts: 'Kontakte',
    tasks: 'Aufgaben',
    filters: { new: 'Neu', duplicates: 'Dubletten', problems: 'Probleme' },
    empty: {
      new: 'Es wird kein Objekt angelegt.',
      duplicates: 'Keine Zeile ist schon in Giebel.',
      problems: 'Alle Zeilen waren lesbar.',
    },
    planning: 'Giebel sucht nach Dubletten und Problemen',
    importPending: 'Objekte importieren',
    import_zero: 'Nichts zu importieren',
    import_one: '{{count, number}} Objekt importieren',
    import_other: '{{count, number}} Objekte importieren',
  },
  limit: {
    title: 'Gratis sind {{limit}} Objekte möglich',
    message_zero:
      'Es ist kein Platz mehr frei. Neu in dieser Datei: {{totalCount, number}}.',
    message_one:
      'Von den {{totalCount, number}} neuen Objekten hat noch {{count, number}} Platz.',
    message_other:
      'Von den {{totalCount, number}} neuen Objekten haben noch {{count, number}} Platz.',
    upgrade: 'Alle mit Premium importieren',
    importPart_one: 'Nur das erste importieren',
    importPart_other: 'Nur die ersten {{count, number}} importieren',
  },
  progress: {
    title: 'Ihre Pipeline füllt sich',
    message: '{{importedCount, number}} von {{totalCount, number}} gespeichert',
  },
  row: {
    number: 'Zeile {{rowNumber}}',
    skipped: 'Wird übersprungen',
    imported: 'Wird importiert',
    importedWithNotes: 'Wird importiert, Unlesbares als Notiz',
    repeatsRow: 'Wie Zeile {{rowNumber}}',
    repeatsProperty: 'Schon in Giebel als „{{propertyTitle}}“',
    cellProblem: '{{column}} „{{text}}“: {{cause}}',
    followup: 'Wiedervorlage {{date}}',
    viewing: 'Besichtigung {{date}}',
  },
  problems: {
    invalidNumber: 'Keine Zahl.',
    ambiguousNumber: 'Tausender oder Komma? Schreiben Sie 1250 oder 1,25.',
    shortenedNumber:
      'Excel hat womöglich Stellen gekürzt. Speichern Sie die Datei als XLSX.',
    outOfRange: 'Kein möglicher Wert für dieses Feld.',
    implausiblePrice:
      'Zu niedrig für einen Preis. Ergänzen Sie für Tausender „T€“ in der Überschrift.',
    implausibleRent:
      'Zu hoch für einen Monat. Ändern Sie bei einer Jahresmiete die Spalte.',
    invalidDate: 'Kein Datum. Schreiben Sie es wie 31.01.2027 14:00.',
    ambiguousDate: 'Tag oder Monat zuerst? Schreiben Sie es wie 31.01.2027.',
    missingYear: 'Das Jahr fehlt.',
    invalidZip: 'Eine deutsche PLZ hat 5 Ziffern.',
    conflictingAddress: 'Die PLZ in einer anderen Spalte weicht ab.',
    invalidUrl: 'Kein Weblink.',
    invalidEmail: 'Keine E-Mail-Adresse.',
    invalidPhone: 'Keine vollständige Telefonnummer.',
    unknownStatus: 'Gilt als „Neu“, bis Sie den Wert bei den Spalten zuordnen.',
    unknownValue: 'Nicht erkannt.',
    tooLong: 'Zu lang für dieses Feld.',
    missingTitle: 'Titel, Adresse und Link fehlen.',
    aboveHeader: 'Die Zeile steht über dem Anfang der Liste.',
    otherTable:
      'Gehört zu einer Tabelle mit anderen Spalten. Verschieben Sie diese auf ein eigenes Blatt.',
    joinedRows:
      'Eine Zelle enthält offenbar weitere Zeilen. Prüfen Sie die Anführungszeichen.',
    summaryRow: 'Das ist eine Summenzeile, kein Objekt.',
    extraCells:
      'Mehr Zellen als Überschriften. Die Werte könnten verrutscht sein.',
    titleOnly:
      'Nur eine Zelle ist gefüllt. Entfernen Sie Zwischenüberschriften aus der Datei.',
    notesTooLong:
      'Die Notizen sind länger als 5.000 Zeichen und werden gekürzt.',
  },
  fields: {
    title: 'Titel',
    address: 'Adresse',
    street: 'Straße',
    houseNumber: 'Hausnummer',
    zip: 'PLZ',
    city: 'Ort',
    country: 'Staat',
    price: 'Kaufpreis',
    areaSqm: 'Wohnfläche',
    rooms: 'Zimmer',
    status: 'Status',
    rejectionReason: 'Absagegrund',
    sourceUrl: 'Link zum Inserat',
    followUpAt: 'Wiedervorlage',
    viewingAt: 'Besichtigungstermin',
    dueTime: 'Uhrzeit',
    taskNote: 'Nächster Schritt',
    agentName: 'Makler',
    ownerName: 'Eigentümer',
    contactName: 'Kontakt',
    firstName: 'Vorname',
    contactType: 'Kontaktart',
    company: 'Firma',
    phone: 'Telefon',
    email: 'E-Mail',
    monthlyRent: 'Kaltmiete pro Monat',
    annualRent: 'Kaltmiete pro Jahr',
    monthlyCosts: 'Nicht umlagefähig/Monat',
    annualCosts: 'Nicht umlagefähig/Jahr',
    offerPrice: 'Mein Angebot',
    targetYieldPercent: 'Zielrendite',
    federalState: 'Bundesland',
    transferTaxPercent: 'Grunderwerbsteuersatz',
    notaryPercent: 'Notarsatz',
    brokerPercent: 'Provisionssatz',
    imageUrl: 'Bild-Link',
    createdAt: 'Angelegt am',
    statusChangedAt: 'Status seit',
    statusHistory: 'Statusverlauf',
    id: 'Giebel-ID',
    notes: 'Notizen',
    ignore: 'Nicht importieren',
  },
};
