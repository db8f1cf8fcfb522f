import type {
  ContactType,
  HistoryEntry,
  PropertyStatus,
  RejectionReason,
  TaskKind,
} from '@giebel/core';

/** English, then German. */
export type BilingualText = readonly [string, string];

// The numbers are from ranges that the Bundesnetzagentur reserves for fiction.
export const CONTACTS: [
  type: ContactType,
  name: string,
  company: string | null,
  phone: string | null,
  email: string | null,
][] = [
  [
    'agent',
    'Jana Brandt',
    'Brandt Immobilien',
    '0171 3920012',
    'brandt@example.org',
  ],
  [
    'agent',
    'Deniz Aydin',
    'Aydin & Partner',
    '030 23125101',
    'aydin@example.org',
  ],
  ['owner', 'Helga Voigt', null, '0171 3920034', 'h.voigt@example.org'],
  [
    'agent',
    'Miriam Keller',
    'Stadtkontor',
    '030 23125144',
    'keller@example.org',
  ],
  ['agent', 'Tobias Berger', 'Elsterhaus', '0171 3920056', null],
  ['owner', 'Jürgen Öhler', null, '030 23125178', 'oehler@example.org'],
  ['agent', 'Paul Krüger', null, '0171 3920078', 'krueger@example.org'],
  [
    'owner',
    'Sabine Lorenz',
    'Erbengemeinschaft Lorenz',
    null,
    'lorenz@example.org',
  ],
  [
    'agent',
    'Nora Winter',
    'Auwald Wohnen',
    '030 23125190',
    'winter@example.org',
  ],
];

export const DISTRICTS = [
  {
    name: 'Plagwitz',
    zip: '04229',
    streets: ['Lindenstraße', 'Weißenfelser Straße'],
  },
  { name: 'Gohlis', zip: '04155', streets: ['Mühlenweg', 'Menckestraße'] },
  { name: 'Mölkau', zip: '04316', streets: ['Gartenallee', 'Schulstraße'] },
  {
    name: 'Schleußig',
    zip: '04229',
    streets: ['Brockhausstraße', 'Möwenstraße'],
  },
  {
    name: 'Südvorstadt',
    zip: '04275',
    streets: ['Kochstraße', 'Fichtestraße'],
  },
  {
    name: 'Lindenau',
    zip: '04177',
    streets: ['Demmeringstraße', 'Josephstraße'],
  },
  {
    name: 'Connewitz',
    zip: '04277',
    streets: ['Biedermannstraße', 'Simildenstraße'],
  },
  { name: 'Reudnitz', zip: '04317', streets: ['Oststraße', 'Täubchenweg'] },
  {
    name: 'Stötteritz',
    zip: '04299',
    streets: ['Arnoldstraße', 'Weißestraße'],
  },
  {
    name: 'Eutritzsch',
    zip: '04129',
    streets: ['Magdalenenstraße', 'Schiebestraße'],
  },
  {
    name: 'Leutzsch',
    zip: '04179',
    streets: ['Rathenaustraße', 'Am Wasserschloß'],
  },
];

export const PROPERTY_TYPES: {
  name: BilingualText;
  rooms: number;
  areaSqm: number;
  pricePerSqm: number;
  rentPerSqm: number;
}[] = [
  {
    name: ['Period flat', 'Altbauwohnung'],
    rooms: 3,
    areaSqm: 84,
    pricePerSqm: 3440,
    rentPerSqm: 12.5,
  },
  {
    name: ['Apartment block', 'Mehrfamilienhaus'],
    rooms: 18,
    areaSqm: 505,
    pricePerSqm: 1840,
    rentPerSqm: 8.4,
  },
  {
    name: ['Semi-detached house', 'Doppelhaushälfte'],
    rooms: 5,
    areaSqm: 127,
    pricePerSqm: 3010,
    rentPerSqm: 11.2,
  },
  {
    name: ['Attic flat', 'Dachgeschosswohnung'],
    rooms: 2.5,
    areaSqm: 60,
    pricePerSqm: 3150,
    rentPerSqm: 12,
  },
  {
    name: ['Two-room flat', 'Zweiraumwohnung'],
    rooms: 2,
    areaSqm: 52,
    pricePerSqm: 2760,
    rentPerSqm: 10.8,
  },
  {
    name: ['Townhouse', 'Stadthaus'],
    rooms: 6,
    areaSqm: 148,
    pricePerSqm: 3300,
    rentPerSqm: 11,
  },
  {
    name: ['Studio', 'Apartment'],
    rooms: 1,
    areaSqm: 29,
    pricePerSqm: 2480,
    rentPerSqm: 12.2,
  },
];

export const NOTES: BilingualText[] = [
  [
    'Balcony faces south. Reserve fund is well stocked.',
    'Balkon nach Süden. Die Rücklage ist gut gefüllt.',
  ],
  [
    'Two units are vacant. Gas heating from 2004.',
    'Zwei Einheiten stehen leer. Gasheizung von 2004.',
  ],
  ['', ''],
  [
    'Tram stop within five minutes. Check the cellar for damp.',
    'Straßenbahn in fünf Minuten. Keller auf Feuchtigkeit prüfen.',
  ],
];

/** A property has the messages of every stage that it has reached. */
export const MESSAGES: [
  stage: PropertyStatus,
  HistoryEntry['direction'],
  HistoryEntry['channel'],
  BilingualText,
][] = [
  [
    'contacted',
    'out',
    'email',
    [
      'Is the property still available? I would like to see the documents.',
      'Ist das Objekt noch verfügbar? Ich würde gern die Unterlagen sehen.',
    ],
  ],
  [
    'viewing',
    'in',
    'email',
    [
      'The floor plan and the land register extract are attached.',
      'Anbei erhalten Sie den Grundriss und den Grundbuchauszug.',
    ],
  ],
  [
    'viewing',
    'out',
    'phone',
    [
      'Roof renewed in 2019. No special levy planned.',
      'Dach 2019 erneuert. Keine Sonderumlage geplant.',
    ],
  ],
  [
    'negotiating',
    'out',
    'email',
    [
      'Thank you for the viewing. My written offer is attached.',
      'Vielen Dank für die Besichtigung. Mein Kaufangebot finden Sie anbei.',
    ],
  ],
  [
    'negotiating',
    'in',
    'email',
    [
      'The owner would meet you halfway, with a notary date next month.',
      'Der Eigentümer käme Ihnen entgegen, wenn der Notartermin im nächsten Monat liegt.',
    ],
  ],
];

/** The open task of the property at the same index. The remaining active properties have none. */
export const OPEN_TASKS: [
  kind: TaskKind,
  dayOffset: number,
  time: string,
  note: BilingualText,
][] = [
  [
    'followup',
    -1,
    '10:00',
    ['Send financing letter', 'Finanzierungsbestätigung senden'],
  ],
  ['followup', -2, '09:00', ['Ask for the rent roll', 'Mieterliste anfordern']],
  ['followup', 0, '16:30', ['Call back about the price', 'Rückruf zum Preis']],
  ['viewing', 0, '18:00', ['', '']],
  [
    'followup',
    3,
    '09:00',
    ['Read the owners’ minutes', 'WEG-Protokolle lesen'],
  ],
  ['viewing', 1, '11:00', ['', '']],
  [
    'viewing',
    4,
    '17:30',
    ['Second viewing with a surveyor', 'Zweitbesichtigung mit Gutachter'],
  ],
  [
    'followup',
    3,
    '14:00',
    ['Ask for the energy certificate', 'Energieausweis anfordern'],
  ],
  ['followup', 4, '09:00', ['Arrange a viewing', 'Besichtigung vereinbaren']],
  ['followup', 5, '09:00', ['Chase the documents', 'Unterlagen nachfassen']],
  [
    'followup',
    5,
    '15:00',
    ['Ask about the service charge', 'Nach dem Hausgeld fragen'],
  ],
  ['followup', 6, '09:00', ['', '']],
  ['followup', 7, '09:00', ['Compare local rents', 'Mietspiegel vergleichen']],
  ['followup', 7, '11:00', ['Arrange a viewing', 'Besichtigung vereinbaren']],
  ['followup', 10, '09:00', ['Check for a price cut', 'Preissenkung prüfen']],
  ['followup', 11, '09:00', ['Chase the documents', 'Unterlagen nachfassen']],
  ['followup', 1, '09:00', ['Send a first enquiry', 'Erste Anfrage senden']],
  ['followup', 2, '10:00', ['Work out the yield', 'Rendite rechnen']],
  ['followup', 6, '16:00', ['Look at the street', 'Straße ansehen']],
  ['followup', 14, '09:00', ['Check for a price cut', 'Preissenkung prüfen']],
];

/** How many properties went through each sequence of statuses. */
export const STATUS_PATHS: [propertyCount: number, PropertyStatus[]][] = [
  [3, ['new', 'contacted', 'viewing', 'negotiating']],
  [4, ['new', 'contacted', 'viewing']],
  [9, ['new', 'contacted']],
  [6, ['new']],
  [1, ['new', 'contacted']],
  [3, ['new', 'contacted', 'viewing', 'negotiating', 'won']],
  [3, ['new', 'contacted', 'viewing', 'negotiating', 'rejected']],
  [8, ['new', 'contacted', 'viewing', 'rejected']],
  [16, ['new', 'contacted', 'rejected']],
  [9, ['new', 'rejected']],
];

/** Days since the last status change of the active property at the same index. */
export const DAYS_IN_CURRENT_STATUS = [
  6, 21, 4, 3, 8, 5, 12, 2, 19, 7, 26, 4, 10, 1, 17, 9, 1, 2, 5, 16, 3, 1, 33,
];

/** The reasons for rejecting a property, by the last stage that it reached. */
export const REJECTION_REASONS_BY_STAGE: Partial<
  Record<PropertyStatus, (RejectionReason | null)[]>
> = {
  new: ['price', 'yield', 'location', 'price', null],
  contacted: [
    'price',
    'noResponse',
    'yield',
    'soldElsewhere',
    'price',
    'noResponse',
    'yield',
    null,
  ],
  viewing: ['condition', 'price', 'condition', 'location'],
  negotiating: ['price', 'soldElsewhere', 'financing'],
};
