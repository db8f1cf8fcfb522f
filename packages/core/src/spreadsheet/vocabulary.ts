/**
 * The headers that name each field, comma-separated. Among several columns for one field, the
 * earlier header wins. parseHeader removes units and periods first, so none is listed here.
 */
export const FIELD_HEADERS = {
  title:
    'Titel, Title, Objekttitel, Bezeichnung, Objektbezeichnung, Objektname, Property name, Objekt, Immobilie, Liegenschaft, Property, Projekt, Projektname, Deal, Deal name, Überschrift, Kurzbeschreibung, Objekt/Lage, Anzeigentitel, Listing title',
  address: 'Adresse, Anschrift, Address, Full address',
  street:
    'Straße, Str., Straße Nr., Straße Hausnr., Straße Hausnummer, Str. Nr., Str. Hausnr., Street, Street address, Street name',
  houseNumber: 'Hausnummer, Hausnr., HNr., Hs.-Nr., House number, House no.',
  zip: 'PLZ, Postleitzahl, ZIP, ZIP code, Postcode, Postal code',
  city: 'Ort, Stadt, PLZ Ort, PLZ Stadt, Ort Stadtteil, Stadt Stadtteil, Gemeinde, City, Town',
  // Precedes country, so that "BY" under "Land" is Bavaria.
  federalState: 'Bundesland, Federal state',
  country: 'Country, Staat, Ländercode',
  price:
    'Angebotspreis, Asking price, Kaufpreis, KP, Preis, Price, Purchase price, List price, Verkaufspreis, Preisvorstellung, Kaufpreisvorstellung, Kaufpreisforderung, Asking, Verkehrswert',
  areaSqm:
    'Wohnfläche, Wfl., Wohnfl., WF, Living area, Living space, Floor area, Wohn-/Nutzfläche, Mietfläche, Gesamtfläche, Fläche, Größe, Size',
  rooms:
    'Zimmer, Zi., Zimmeranzahl, Zimmerzahl, Anzahl Zimmer, Anz. Zimmer, Räume, Rooms, Number of rooms, No. of rooms',
  status:
    'Status, Phase, Stage, Bearbeitungsstand, Bearbeitungsstatus, Akquisestatus, Deal stage, Pipeline',
  rejectionReason:
    'Absagegrund, Ablehnungsgrund, Grund Absage, Rejection reason, Lost reason',
  sourceUrl:
    'Link, URL, Link Inserat, Link Exposé, Link Anzeige, Link Objekt, Exposé-Link, Exposé-URL, Inserat-Link, Inseratslink, Weblink, Source link, Source URL, Listing link, Listing URL',
  followUpAt:
    'Wiedervorlage, WV, WVL, Wiedervorlagedatum, WV-Datum, Nachfassen, Nächster Kontakt, Follow-up, Follow-up date, Next follow-up, Fällig, Due date',
  viewingAt:
    'Besichtigungstermin, Besichtigungsdatum, Termin Besichtigung, Datum Besichtigung, Viewing date',
  dueTime: 'Uhrzeit, Time',
  taskNote:
    'Nächster Schritt, Nächste Schritte, Nächste Aktion, To-do, Aufgabe, Next step, Next action, Task',
  agentName: 'Makler, Maklerin, Maklername, Agent, Estate agent, Broker',
  ownerName: 'Eigentümer, Eigentümerin, Verkäufer, Besitzer, Owner, Seller',
  contactName:
    'Ansprechpartner, Ansprechpartnerin, Ansprechperson, AP, Kontakt, Kontaktperson, Kontaktname, Kontaktdaten, Nachname, Contact, Contact name, Contact person, Last name',
  firstName: 'Vorname, First name',
  contactType: 'Kontaktart, Kontakttyp, Anbieterart, Anbietertyp, Contact type',
  company: 'Firma, Maklerbüro, Maklerfirma, Unternehmen, Company, Agency',
  phone:
    'Telefon, Tel., Telefonnummer, Telefonnr., Tel.-Nr., Rufnummer, Festnetz, Handy, Handynummer, Mobil, Mobilnummer, Mobiltelefon, Phone, Phone number, Telephone, Mobile',
  email: 'E-Mail, Mail, E-Mail-Adresse, Mailadresse, E-mail address',
  monthlyRent:
    'Ist-Miete, Miete Ist, Kaltmiete Ist, Ist-Kaltmiete, NKM Ist, Ist-NKM, Nettokaltmiete Ist, Kaltmiete, Nettokaltmiete, NKM, Miete kalt, Nettomiete, Monatsmiete, Monatskaltmiete, Miete, Mieteinnahmen, Cold rent, Rent, Rental income',
  annualRent:
    'JNKM Ist, Ist-JNKM, Jahresmiete Ist, JNKM, JKM, Jahresnettokaltmiete, Jahreskaltmiete, Jahresnettomiete, Jahresmiete',
  monthlyCosts:
    'Nicht umlagefähige Kosten, Nicht umlagefähig, Nicht umlegbare Kosten, Hausgeld nicht umlagefähig, Nicht umlagefähiges Hausgeld, Non-recoverable costs',
  annualCosts: 'Nicht umlagefähige Jahreskosten',
  offerPrice:
    'Mein Angebot, Mein Gebot, Gebot, Eigenes Angebot, Unser Angebot, Kaufangebot, My offer, Your offer, Offer price, Bid',
  targetYieldPercent: 'Zielrendite, Wunschrendite, Target yield',
  transferTaxPercent: 'Grunderwerbsteuersatz, Transfer tax rate',
  notaryPercent: 'Notarsatz, Notary rate',
  brokerPercent: 'Provisionssatz, Commission rate',
  imageUrl: 'Bild-Link, Bild-URL, Image link, Image URL',
  createdAt:
    'Angelegt, Erfasst, Erstellt, Erfassungsdatum, Created, Date added',
  statusChangedAt: 'Status seit, Status since',
  statusHistory: 'Statusverlauf, Status history',
  id: 'Giebel-ID',
  notes:
    'Notizen, Notiz, Bemerkung, Bemerkungen, Anmerkung, Anmerkungen, Kommentar, Kommentare, Notes, Note, Comment, Comments, Remarks',
};

export type SpreadsheetField = keyof typeof FIELD_HEADERS;
export const SPREADSHEET_FIELDS = Object.keys(
  FIELD_HEADERS,
) as SpreadsheetField[];

/**
 * Headers that name a field only if the column's values fit it: "Stand" holds a status or a date,
 * "Exposé" a link or "ja", and "Makler" a name or a commission.
 */
export const AMBIGUOUS_FIELD_HEADERS: Partial<
  Record<SpreadsheetField, string>
> = {
  title: 'Name, Wohnung, Lead',
  address: 'Standort, Location',
  country: 'Land',
  areaSqm: 'Area',
  status: 'Stand',
  rejectionReason: 'Grund, Reason',
  sourceUrl:
    'Exposé, Inserat, Anzeige, Angebot, Quelle, Portal, Listing, Source',
  followUpAt: 'Erinnerung, Frist, Nächster Termin, Termin, Reminder, Due',
  viewingAt: 'Besichtigung, Viewing',
  agentName: 'Anbieter, Vermittler',
  offerPrice: 'Angebot, Offer',
  federalState: 'Land, BL, State',
  transferTaxPercent: 'Grunderwerbsteuer, GrESt, Transfer tax',
  notaryPercent: 'Notar Grundbuch, Notary land registry',
  brokerPercent:
    'Maklerprovision, Provision, Käuferprovision, Courtage, Maklercourtage, Makler, Commission, Broker fee, Broker',
};
