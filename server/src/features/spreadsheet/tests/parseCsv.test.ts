import iconv from 'iconv-lite';
import { parseCsv } from '../parseCsv';

function parseText(text: string, encoding = 'utf-8') {
  return parseCsv(iconv.encode(text, encoding));
}

describe('parseCsv encodings', () => {
  it('reads a short Windows-1252 file that resembles another code page', () => {
    expect(parseText('Objekt;m²\nMFH Zwickau;640', 'windows-1252')[0]).toEqual([
      'Objekt',
      'm²',
    ]);
  });

  it.each(['utf-8', 'windows-1252'])(
    'reads %s whose first umlaut comes after 100 kB',
    encoding => {
      const text = `${'Loft;Chemnitz\n'.repeat(8000)}Loft;Köln`;

      expect(parseText(text, encoding).at(-1)).toEqual(['Loft', 'Köln']);
    },
  );

  it.each(['„Am Park“ – 189.000 €', 'Dušan Šimek', 'Adrián Sánchez', '§ 7b'])(
    'reads %s in Windows-1252',
    text => {
      expect(parseText(text, 'windows-1252')).toEqual([[text]]);
    },
  );

  describe.each(['macintosh', 'cp850'])('in %s', encoding => {
    it.each(['Köln', 'München', 'Gießen', 'Straße', 'Wohnfläche', 'Bäder'])(
      'refuses %s',
      text => {
        expect(() => parseText(`Loft;${text}`, encoding)).toThrow(
          'Macintosh or MS-DOS encoding',
        );
      },
    );
  });
});

describe('parseCsv delimiters', () => {
  it.each([
    ['below a title', 'Leipzig, Halle, Jena\nWas;Platz;Räume\nA;61,5;2,5'],
    ['without a header', 'B;70,5;3,5\nA;61,5;2,5'],
    ['in rows of unequal length', 'a;b;c;d;e;f;g\nB;70,5;3,5;;\nA;61,5;2,5'],
  ])('does not split at decimal commas %s', (_name, text) => {
    expect(parseText(text).at(-1)).toEqual(['A', '61,5', '2,5']);
  });

  it('does not split at the commas of a sentence', () => {
    expect(parseText('Haus, Garten, Garage;Halle')).toEqual([
      ['Haus, Garten, Garage', 'Halle'],
    ]);
  });

  it('does not split a comma-separated file at semicolons', () => {
    expect(parseText('Title,Price,Tags\nLoft,189000,a;b;c;d')[1]).toEqual([
      'Loft',
      '189000',
      'a;b;c;d',
    ]);
  });

  it("omits Excel's separator line", () => {
    expect(parseText('sep=,\r\nTitle,City')).toEqual([['Title', 'City']]);
  });

  it('reads mixed line breaks', () => {
    expect(parseText('a\r\nb\nc\rd')).toEqual([['a'], ['b'], ['c'], ['d']]);
  });

  it('keeps empty rows, so that row numbers match the file', () => {
    expect(parseText('Objekt;Ort\n\nLoft;Halle\n;\n')).toEqual([
      ['Objekt', 'Ort'],
      [],
      ['Loft', 'Halle'],
    ]);
  });
});

describe('parseCsv quotation marks', () => {
  it('reads quoted commas, quotation marks and line breaks', () => {
    expect(
      parseText('Title,Notes\n"Loft, top","A ""gem""\r\nCall"')[1],
    ).toEqual(['Loft, top', 'A "gem"\r\nCall']);
  });

  it.each([
    'Rohr 3/4" Kupfer',
    'Anschluss 1/2"',
    'Haus "Sonneneck"',
    '"Alte Mühle" Grimma',
    '"Dach undicht',
  ])('keeps the unquoted cell %s', cell => {
    expect(parseText(`${cell};Halle\r\n"ruhig; hell";Jena\r\n`)).toEqual([
      [cell, 'Halle'],
      ['ruhig; hell', 'Jena'],
    ]);
  });
});
