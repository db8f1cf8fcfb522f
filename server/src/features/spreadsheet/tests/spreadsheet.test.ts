import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { registerTestUser } from '../../../../../test/server/registerTestUser';
import { setUpTestServer } from '../../../../../test/server/setUpTestServer';
import { readSheetLayouts } from '../sheetLayout';

const XLSX_MEDIA_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ROWS = [
  ['Objekt', 'PLZ', 'Wfl. m²', 'Kaufpreis'],
  ['Möwenstraße 4', '04229', '61,5', '189.000 €'],
];

const testServer = setUpTestServer();
let user: Awaited<ReturnType<typeof registerTestUser>>;

beforeAll(async () => {
  user = await registerTestUser(testServer, 'free');
});

function uploadFile(body: Buffer | string, mediaType = 'text/csv') {
  return user.sendRequest('POST', '/import/spreadsheet', body, {
    'content-type': mediaType,
  });
}

async function uploadWorkbook(content: Parameters<typeof writeExcelFile>[0]) {
  return uploadFile(await writeExcelFile(content).toBuffer(), XLSX_MEDIA_TYPE);
}

function joinRows(delimiter: string): string {
  return ROWS.map(row => `${row.join(delimiter)}\r\n`).join('');
}

describe('POST /import/spreadsheet with CSV', () => {
  it.each([
    ['windows-1252', ';', false],
    ['utf-8', ';', false],
    ['utf-8', ';', true],
    ['utf-16le', '\t', true],
  ])(
    'reads %s with %j, byte order mark: %s',
    async (encoding, delimiter, addBOM) => {
      const response = await uploadFile(
        iconv.encode(joinRows(delimiter), encoding, { addBOM }),
      );

      expect(response.json()).toEqual({ rows: ROWS });
    },
  );

  it("reads a CSV file that is labelled with Excel's media type", async () => {
    const response = await uploadFile(
      joinRows(';'),
      'application/vnd.ms-excel',
    );

    expect(response.json().rows).toEqual(ROWS);
  });

  it('accepts 10,000 rows below the header', async () => {
    const response = await uploadFile(
      `Objekt;Ort\n${'Loft;Halle\n'.repeat(10_000)}`,
    );

    expect(response.json().rows).toHaveLength(10_001);
  });
});

describe('POST /import/spreadsheet with XLSX', () => {
  it('writes numbers unambiguously', async () => {
    const response = await uploadWorkbook([
      [4229, 61.5, 61.125, 0.1 + 0.2, null, 'x'],
    ]);

    expect(response.json().rows).toEqual([
      ['4229', '61.5', '61.1250', '0.3', '', 'x'],
    ]);
  });

  it('writes dates as their wall-clock time', async () => {
    const cells = ['2027-07-01T00:00Z', '2027-07-01T14:20Z'].map(timestamp => ({
      value: new Date(timestamp),
      format: 'dd.mm.yyyy hh:mm',
    }));

    expect((await uploadWorkbook([cells])).json().rows).toEqual([
      ['2027-07-01', '2027-07-01 14:20'],
    ]);
  });

  it.each(['0.0 "m²"', '0\\ \\m\\²', '#,##0.00\\ [$€-407]', '0 "qm"'])(
    'does not take the number format %s for a date',
    async format => {
      expect(
        (await uploadWorkbook([[{ value: 68, format }]])).json().rows,
      ).toEqual([['68']]);
    },
  );

  it.each([
    [0.0357, '0.00%', '3.57%'],
    [3.57, '0.00 "%"', '3.57'],
    [1250, '#,##0 "T€"', '1250 T€'],
    [1250000, '#,##0, "T€"', '1250000'],
    [1.2, '0.0 "Mio. €"', '1.2 Mio.'],
  ])('writes %d with the format %s as %s', async (value, format, expected) => {
    expect((await uploadWorkbook([[{ value, format }]])).json().rows).toEqual([
      [expected],
    ]);
  });

  it('repeats a merged cell in each of its rows', async () => {
    const response = await uploadWorkbook([
      [{ value: 'Leipzig', rowSpan: 2 }, 'Loft'],
      [null, 'Villa'],
    ]);

    expect(response.json().rows[1]).toEqual(['Leipzig', 'Villa']);
  });

  it('returns every sheet that has content', async () => {
    const response = await uploadWorkbook([
      { sheet: 'Leer', data: [] },
      { sheet: 'Aktiv', data: ROWS },
      { sheet: 'Archiv', data: [['Objekt']] },
    ]);

    expect(response.json()).toMatchObject({
      name: 'Aktiv',
      rows: ROWS,
      otherSheets: [{ name: 'Archiv', rows: [['Objekt']] }],
    });
  });

  it('refuses more than 10,000 rows', async () => {
    const response = await uploadWorkbook(
      Array.from({ length: 10_002 }, () => [1]),
    );

    expect(response.json().code).toBe('too_many_rows');
  });

  it('refuses a sheet that spans more than two million cells', async () => {
    const rows = Array.from({ length: 1001 }, (): (number | null)[] => [1]);
    rows[0] = [...Array<null>(2000).fill(null), 1];

    expect((await uploadWorkbook(rows)).json().code).toBe('workbook_too_large');
  });

  it.each([
    [60 * 1024 * 1024, 'workbook_too_large'],
    [1, 'unreadable_file'],
  ])(
    'refuses an entry that declares %d unpacked bytes with %s',
    async (byteCount, expected) => {
      const workbook = await writeExcelFile(ROWS).toBuffer();
      const sizeOffset = workbook.indexOf('PK\x01\x02') + 24;
      workbook.writeUInt32LE(byteCount, sizeOffset);

      expect((await uploadFile(workbook, XLSX_MEDIA_TYPE)).json().code).toBe(
        expected,
      );
    },
  );
});

describe('POST /import/spreadsheet', () => {
  it.each([
    [
      'a file above 10 MB',
      413,
      'payload_too_large',
      Buffer.alloc(10 * 1024 * 1024 + 1, 'a'),
    ],
    ['10,001 rows', 413, 'too_many_rows', 'Loft;Halle\n'.repeat(10_002)],
    [
      'an MS-DOS file',
      422,
      'unsupported_encoding',
      iconv.encode(joinRows(';'), 'cp850'),
    ],
    [
      'an XLS file',
      422,
      'unsupported_workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
    ],
    [
      'a truncated workbook',
      422,
      'unreadable_file',
      Buffer.from('504b03041400', 'hex'),
    ],
    [
      'an image',
      422,
      'unreadable_file',
      Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'),
    ],
  ])('refuses %s with %d %s', async (_name, status, code, body) => {
    const response = await uploadFile(body);

    expect([response.statusCode, response.json().code]).toEqual([status, code]);
  });

  it('refuses another media type', async () => {
    expect((await uploadFile('{}', 'application/json')).statusCode).toBe(415);
  });

  it('requires an access token', async () => {
    const response = await testServer.server.inject({
      method: 'POST',
      url: '/import/spreadsheet',
    });

    expect(response.statusCode).toBe(401);
  });
});

describe('readSheetLayouts', () => {
  it('reads the targets of inserted hyperlinks and HYPERLINK formulas', () => {
    const parts = new Map([
      ['xl/workbook.xml', '<sheet name="Aktiv" r:id="rId1"/>'],
      [
        'xl/_rels/workbook.xml.rels',
        '<Relationship Id="rId1" Target="worksheets/sheet1.xml"/>',
      ],
      [
        'xl/worksheets/sheet1.xml',
        '<c r="B3" t="str"><f aca="false">HYPERLINK("https://portal.example/2","Exposé")</f><v>Exposé</v></c><hyperlink ref="B2" r:id="rId1"/>',
      ],
      [
        'xl/worksheets/_rels/sheet1.xml.rels',
        '<Relationship Id="rId1" Target="https://portal.example/1?a=1&amp;b=2"/>',
      ],
    ]);

    expect(readSheetLayouts(parts)[0]?.links).toEqual({
      '1:1': 'https://portal.example/1?a=1&b=2',
      '2:1': 'https://portal.example/2',
    });
  });
});
