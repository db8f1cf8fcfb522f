import { detectMapping } from '../domain/mapping';
import { createTable } from '../domain/table';
import { buildSheet, readSheet } from './readSheet';

function buildTable(...lines: string[]) {
  return createTable(buildSheet(...lines));
}

describe('finding the header', () => {
  it('finds unknown headers below a title', () => {
    const table = buildTable(
      'Hausjagd;;',
      'Bude;Ecke;Soll kosten',
      'Loft;Herne;159000',
    );

    expect(table.headers).toEqual(['Bude', 'Ecke', 'Soll kosten']);
  });

  it.each([
    'Altbau;Uferweg 9, 04177 Leipzig',
    'Wohnung;120.000 €;Makler;Besichtigung',
    'https://portal.example/1',
  ])('reads the first row %s as data', line => {
    expect(buildTable(line).rows).toMatchObject([{ rowNumber: 1 }]);
  });

  it('reads a recognized header as data if the user says so', () => {
    expect(createTable(buildSheet('Wohnung;Makler'), false).rows).toHaveLength(
      1,
    );
  });

  it('joins group headings with the headers below them', () => {
    const table = buildTable(
      'Eckdaten;;Miete;;Makler;',
      'Stadt;Straße;Monat;Jahr;Name;Ort',
    );

    expect(table.headers).toEqual([
      'Stadt',
      'Straße',
      'Miete Monat',
      'Miete Jahr',
      'Makler Name',
      'Makler Ort',
    ]);
  });

  it('joins headers with the units below them', () => {
    expect(buildTable('Objekt;KP;Grundstück', ';in T€;m²').headers).toEqual([
      'Objekt',
      'KP in T€',
      'Grundstück m²',
    ]);
  });

  it('numbers rows as Excel does, below a title and around a repeated header', () => {
    const table = buildTable(
      'Ankauf',
      '',
      'Objekt;Ort',
      'Loft;Halle',
      'Objekt;Ort',
      'Villa;Jena',
    );

    expect(table.rows.map(row => row.rowNumber)).toEqual([4, 6]);
  });
});

describe('a sheet with several tables', () => {
  it('reports the rows above the header', async () => {
    const rows = await readSheet(
      buildSheet(
        'Loft;Halle;189.000',
        'Objekt;Ort;Preis',
        'Villa;Jena;420.000',
      ),
    );

    expect(rows[0]?.problems).toEqual([{ code: 'aboveHeader' }]);
  });

  it('reports the rows below a different header', async () => {
    const rows = await readSheet(
      buildSheet(
        'Objekt;Ort;Preis',
        'Villa;Jena;420.000',
        'Ort;Objekt;Gebot',
        'Halle;Loft;170.000',
      ),
    );

    expect(rows.at(-1)?.problems).toEqual([{ code: 'otherTable' }]);
  });
});

describe('detectMapping', () => {
  it('proposes fields from the values of a sheet without headers', () => {
    const table = buildTable(
      'Altbau;Amselweg 2;06116;Halle;89000;78;0172 3920044;jana@example.org;angefragt',
    );

    expect(detectMapping(table).targets).toEqual([
      'title',
      'street',
      'zip',
      'city',
      'price',
      'notes',
      'phone',
      'email',
      'status',
    ]);
  });

  it("prefers the property's address to its owner's", () => {
    const table = buildTable('Straße;Ort;Objekt Straße;Ort (Objekt)');

    expect(detectMapping(table).targets).toEqual([
      'notes',
      'notes',
      'street',
      'city',
    ]);
  });

  it('reads BY under "Land" as the federal state', () => {
    expect(detectMapping(buildTable('Objekt;Land', 'Loft;BY')).targets[1]).toBe(
      'federalState',
    );
  });
});
