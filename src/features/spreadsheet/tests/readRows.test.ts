import { buildSheet, readSheet } from './readSheet';

function readFirstRow(...lines: string[]) {
  const [row] = readSheet(buildSheet(...lines));
  return { ...row?.records, problems: row?.problems };
}

describe('reading properties', () => {
  it.each(['04229', '4229', 'D-04229', '="04229"'])(
    'reads the ZIP %s and the area 61,5',
    zip => {
      expect(
        readFirstRow('Objekt;PLZ;Wohnfläche', `Loft;${zip};61,5`).property,
      ).toMatchObject({
        zip: '04229',
        areaSqm: 61.5,
      });
    },
  );

  it('keeps the four digits of an Austrian ZIP', () => {
    expect(
      readFirstRow('Objekt;PLZ;Land', 'Loft;1010;Österreich').property,
    ).toMatchObject({
      zip: '1010',
      country: 'AT',
    });
  });

  it.each([
    'Lindenstraße 14, 04229 Leipzig',
    'Lindenstraße 14 04229 Leipzig',
    '04229 Leipzig, Lindenstraße 14',
    'Lindenstraße 14\nD-04229 Leipzig\nDeutschland',
  ])('splits the address %j', address => {
    expect(
      readFirstRow('Objekt;Adresse', `Loft;${address}`).property,
    ).toMatchObject({
      street: 'Lindenstraße 14',
      zip: '04229',
      city: 'Leipzig',
      notes: '',
    });
  });

  it('tells the house number from the running number', () => {
    expect(
      readFirstRow('Nr.;Straße;Nr.;Ort', '7;Am Markt;3a;Halle').property,
    ).toMatchObject({
      title: 'Am Markt 3a, Halle',
      notes: 'Nr.: 7',
    });
  });

  it('puts unmapped columns into the notes with their headers', () => {
    const { property } = readFirstRow(
      'Objekt;Baujahr;Bemerkung;€/m²',
      'Loft;1908;Dach neu;3.400',
    );

    expect(property?.notes).toBe('Baujahr: 1908\nDach neu\n€/m²: 3.400');
  });

  it('applies the scale in a header', () => {
    expect(readFirstRow('Objekt;KP in T€', 'Loft;245,5').property?.price).toBe(
      245500,
    );
  });

  it('converts an annual rent to a monthly one', () => {
    expect(
      readFirstRow('Objekt;JNKM', 'Loft;11.400').property?.monthlyRent,
    ).toBe(950);
  });

  it('reads 1.250 m² as thousands when another cell has a decimal comma', () => {
    expect(
      readFirstRow('Objekt;qm', 'MFH;1.250', 'ETW;61,5').property?.areaSqm,
    ).toBe(1250);
  });

  it('reads "verkauft" as sold to someone else', () => {
    expect(
      readFirstRow('Objekt;Stand', 'Loft;verkauft').property,
    ).toMatchObject({
      status: 'rejected',
      rejectionReason: 'soldElsewhere',
    });
  });

  it('decides an ambiguous header by its values', () => {
    const { property } = readFirstRow(
      'Objekt;Stand;Exposé;Makler',
      'Loft;04.01.2027;ja;3,57%',
    );

    expect(property).toMatchObject({
      brokerPercent: 3.57,
      notes: 'Stand: 04.01.2027\nExposé: ja',
    });
  });

  it('takes the link behind a cell', () => {
    const [row] = readSheet({
      ...buildSheet('Objekt;Exposé', 'Loft;hier'),
      links: { '1:1': 'https://portal.example/1' },
    });

    expect(row?.records?.property.sourceUrl).toBe('https://portal.example/1');
  });

  it('treats placeholders as empty', () => {
    expect(
      readFirstRow('Objekt;Preis;qm;Makler', 'Loft;k.A.;#NV;-'),
    ).toMatchObject({
      property: { price: null, areaSqm: null, notes: '' },
      contacts: [],
      problems: [],
    });
  });

  it('numbers rows as Excel does, below a title and around a repeated header', () => {
    const rows = readSheet(
      buildSheet(
        'Ankauf',
        '',
        'Objekt;Ort',
        'Loft;Halle',
        'Objekt;Ort',
        'Villa;Jena',
      ),
    );

    expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });
});

describe('reporting problems', () => {
  it('reports the rows of an earlier table above the header', () => {
    const rows = readSheet(
      buildSheet(
        'Loft;Halle;189.000',
        'Objekt;Ort;Preis',
        'Villa;Jena;420.000',
      ),
    );

    expect(rows[0]).toMatchObject({
      rowNumber: 1,
      problems: [{ code: 'aboveHeader' }],
    });
  });

  it('reports an unreadable cell and keeps it in the notes', () => {
    expect(readFirstRow('Objekt;Preis', 'Loft;auf Anfrage')).toMatchObject({
      property: { price: null, notes: 'Preis: auf Anfrage' },
      problems: [
        { code: 'invalidNumber', columnName: 'Preis', text: 'auf Anfrage' },
      ],
    });
  });

  it.each([
    ['implausiblePrice', 'Loft;245;'],
    ['implausibleRent', 'Loft;240.000;11.400'],
    ['titleOnly', 'Leipzig Süd;;'],
  ])('warns with %s about %s', (code, line) => {
    expect(readFirstRow('Objekt;Preis;Miete', line).problems).toMatchObject([
      { code },
    ]);
  });

  it.each([
    ['missingTitle', ';189.000'],
    ['summaryRow', 'Summe:;1.189.000'],
    ['extraCells', 'Loft;Halle;189.000'],
  ])('skips a row with %s', (code, line) => {
    expect(readFirstRow('Objekt;Preis', line)).toEqual({
      problems: [{ code }],
    });
  });
});

describe('reading tasks', () => {
  it('creates a follow-up with the next step as its note', () => {
    expect(
      readFirstRow('Objekt;WV;To-do', 'Loft;12.01.2027;Anrufen').tasks,
    ).toEqual([
      { kind: 'followup', dueAt: '2027-01-12T08:00:00.000Z', note: 'Anrufen' },
    ]);
  });

  it('takes the order of day and month from another row', () => {
    const { tasks } = readFirstRow(
      'Title;Follow-up',
      'Loft;02/03/2027',
      'Villa;02/15/2027',
    );

    expect(tasks?.[0]?.dueAt).toBe('2027-02-03T08:00:00.000Z');
  });

  it('combines a date with the time in the next column', () => {
    expect(
      readFirstRow('Objekt;Besichtigung;Uhrzeit', 'Loft;12.01.2027;17:30')
        .tasks,
    ).toEqual([
      { kind: 'viewing', dueAt: '2027-01-12T16:30:00.000Z', note: '' },
    ]);
  });

  it('keeps a past viewing as a note', () => {
    expect(
      readFirstRow('Objekt;Besichtigung', 'Loft;02.12.2026'),
    ).toMatchObject({
      property: { notes: 'Besichtigung: 02.12.2026' },
      tasks: [],
    });
  });

  it.each(['abgesagt', 'gekauft'])(
    'creates no task for the status %s',
    status => {
      expect(
        readFirstRow('Objekt;Status;WV', `Loft;${status};12.01.2027`).tasks,
      ).toEqual([]);
    },
  );
});

describe('reading contacts', () => {
  it('gives each detail to the name on its left or the role in its header', () => {
    const { contacts } = readFirstRow(
      'Objekt;Makler;Telefon;Eigentümer;Telefon;E-Mail Makler',
      'Loft;Jana Brandt;030 23125001;Uwe Lenz;030 23125002;jana@example.org',
    );

    expect(contacts).toMatchObject([
      {
        type: 'agent',
        name: 'Jana Brandt',
        phone: '030 23125001',
        email: 'jana@example.org',
      },
      { type: 'owner', name: 'Uwe Lenz', phone: '030 23125002', email: null },
    ]);
  });

  it('reads "Makler" beside "Ansprechpartner" as the company', () => {
    const { contacts } = readFirstRow(
      'Objekt;Makler;Ansprechpartner',
      'Loft;Kranich & Partner;Jana Brandt',
    );

    expect(contacts).toMatchObject([
      { name: 'Jana Brandt', company: 'Kranich & Partner' },
    ]);
  });

  it('reads "Name" in a list of addresses and phone numbers as the contact', () => {
    expect(
      readFirstRow('Name;Straße;Telefon', 'Uwe Lenz;Am Markt 3;030 23125002'),
    ).toMatchObject({
      property: { title: 'Am Markt 3' },
      contacts: [{ name: 'Uwe Lenz' }],
    });
  });

  it('splits a cell that holds name, phone and e-mail', () => {
    const { contacts } = readFirstRow(
      'Objekt;Kontakt',
      'Loft;Frau Brandt, Tel. 0171 3920012, jana@example.org',
    );

    expect(contacts).toMatchObject([
      { name: 'Frau Brandt', phone: '0171 3920012', email: 'jana@example.org' },
    ]);
  });

  it.each(['ja', 'privat'])('creates no contact named "%s"', text => {
    expect(readFirstRow('Objekt;Makler', `Loft;${text}`)).toMatchObject({
      property: { notes: `Makler: ${text}` },
      contacts: [],
    });
  });
});
