import { buildSheet, readFirstRow, readSheet } from './readSheet';

describe('reading properties', () => {
  it.each(['04229', '4229', 'D-04229', '="04229"'])(
    'reads the ZIP %s and the area 61,5',
    async zip => {
      const { property } = await readFirstRow(
        'Objekt;PLZ;Wohnfläche',
        `Loft;${zip};61,5`,
      );

      expect(property).toMatchObject({
        zip: '04229',
        areaSqm: 61.5,
      });
    },
  );

  it('keeps the four digits of an Austrian ZIP', async () => {
    const { property } = await readFirstRow(
      'Objekt;PLZ;Land',
      'Loft;1010;Österreich',
    );

    expect(property).toMatchObject({
      zip: '1010',
      country: 'AT',
    });
  });

  it.each([
    'Lindenstraße 14, 04229 Leipzig',
    'Lindenstraße 14 04229 Leipzig',
    '04229 Leipzig, Lindenstraße 14',
    'Lindenstraße 14\nD-04229 Leipzig\nDeutschland',
  ])('splits the address %j', async address => {
    const { property } = await readFirstRow(
      'Objekt;Adresse',
      `Loft;${address}`,
    );

    expect(property).toMatchObject({
      street: 'Lindenstraße 14',
      zip: '04229',
      city: 'Leipzig',
      notes: '',
    });
  });

  it.each([
    ['Hauptstr. 5, 82110 Germering', 'Hauptstr. 5', 'Germering'],
    ['Neumarkt, 04109 Leipzig', 'Neumarkt', 'Leipzig'],
    ['Leipzig, Am Markt', 'Am Markt', 'Leipzig'],
    ['Leipzig, Südvorstadt', '', 'Leipzig, Südvorstadt'],
  ])('tells the street from the city in %s', async (address, street, city) => {
    const { property } = await readFirstRow(
      'Objekt;Adresse',
      `Loft;${address}`,
    );

    expect(property).toMatchObject({ street, city });
  });

  it('tells the house number from the running number', async () => {
    const { property } = await readFirstRow(
      'Nr.;Straße;Nr.;Ort',
      '7;Am Markt;3a;Halle',
    );

    expect(property).toMatchObject({
      title: 'Am Markt 3a, Halle',
      notes: 'Nr.: 7',
    });
  });

  it('puts unmapped columns into the notes with their headers', async () => {
    const { property } = await readFirstRow(
      'Objekt;Baujahr;Bemerkung;€/m²',
      'Loft;1908;Dach neu;3.400',
    );

    expect(property?.notes).toBe('Baujahr: 1908\nDach neu\n€/m²: 3.400');
  });

  it('applies the scale in a header', async () => {
    const { property } = await readFirstRow('Objekt;KP in T€', 'Loft;245,5');

    expect(property?.price).toBe(245500);
  });

  it('converts an annual rent to a monthly one', async () => {
    const { property } = await readFirstRow('Objekt;JNKM', 'Loft;11.400');

    expect(property?.monthlyRent).toBe(950);
  });

  it('reads 1.250 m² as thousands when another cell has a decimal comma', async () => {
    const { property } = await readFirstRow(
      'Objekt;qm',
      'MFH;1.250',
      'ETW;61,5',
    );

    expect(property?.areaSqm).toBe(1250);
  });

  it('reads 1.250 m² as thousands when a price has the same grouping', async () => {
    const { property } = await readFirstRow(
      'Objekt;qm;Preis',
      'MFH;1.250;890.000',
    );

    expect(property?.areaSqm).toBe(1250);
  });

  it('reads "verkauft" as sold to someone else', async () => {
    const { property } = await readFirstRow('Objekt;Stand', 'Loft;verkauft');

    expect(property).toMatchObject({
      status: 'rejected',
      rejectionReason: 'soldElsewhere',
    });
  });

  it('decides an ambiguous header by its values', async () => {
    const { property } = await readFirstRow(
      'Objekt;Stand;Exposé;Makler',
      'Loft;04.01.2027;ja;3,57%',
    );

    expect(property).toMatchObject({
      brokerPercent: 3.57,
      notes: 'Stand: 04.01.2027\nExposé: ja',
    });
  });

  it('takes the link behind a cell', async () => {
    const [row] = await readSheet({
      ...buildSheet('Objekt;Exposé', 'Loft;hier'),
      links: { '1:1': 'https://portal.example/1' },
    });

    expect(row?.records?.property.sourceUrl).toBe('https://portal.example/1');
  });

  it.each(['dito', 's. o.', '-"-'])(
    'reads %s as the cell above',
    async text => {
      const rows = await readSheet(
        buildSheet('Objekt;Ort', 'Loft;Halle', `Villa;${text}`),
      );

      expect(rows[1]?.records?.property.city).toBe('Halle');
    },
  );

  it('treats placeholders as empty', async () => {
    expect(
      await readFirstRow('Objekt;Preis;qm;Makler', 'Loft;k.A.;#NV;-'),
    ).toMatchObject({
      property: { price: null, areaSqm: null, notes: '' },
      contacts: [],
      problems: [],
    });
  });
});

describe('reporting problems', () => {
  it('does not take the decimal point of number cells for that of text cells', async () => {
    const [row] = await readSheet({
      name: 'Aktiv',
      ...buildSheet('Objekt;qm', 'MFH;1.250 m²', 'ETW;61.5'),
    });

    expect(row?.problems).toMatchObject([{ code: 'ambiguousNumber' }]);
  });

  it('reports a cell that contains a whole row', async () => {
    const [row] = await readSheet({
      rows: [
        ['Objekt', 'Notiz', 'Ort'],
        ['Loft', 'Dach;Halle\nVilla;Rohr 1/2', 'Jena'],
      ],
    });

    expect(row?.problems).toEqual([{ code: 'joinedRows' }]);
  });

  it('reports two addresses with different ZIPs', async () => {
    const { problems } = await readFirstRow(
      'Adresse;PLZ',
      'Uferweg 9, 04177 Leipzig;53111',
    );

    expect(problems).toMatchObject([{ code: 'conflictingAddress' }]);
  });

  it('reports an unreadable cell and keeps it in the notes', async () => {
    expect(
      await readFirstRow('Objekt;Preis', 'Loft;auf Anfrage'),
    ).toMatchObject({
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
  ])('warns with %s about %s', async (code, line) => {
    const { problems } = await readFirstRow('Objekt;Preis;Miete', line);

    expect(problems).toMatchObject([{ code }]);
  });

  it.each([
    ['missingTitle', ';189.000'],
    ['summaryRow', 'Summe:;1.189.000'],
    ['summaryRow', 'Summe Leipzig;1.189.000'],
    ['summaryRow', 'Gesamt (12 Objekte);1.189.000'],
    ['extraCells', 'Loft;Halle;189.000'],
  ])('skips a row with %s', async (code, line) => {
    expect(await readFirstRow('Objekt;Preis', line)).toEqual({
      problems: [{ code }],
    });
  });
});
