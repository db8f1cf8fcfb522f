import chardet from 'chardet';
import iconv from 'iconv-lite';
import { HttpError } from '../../http/HttpError';

const SAMPLE_BYTE_COUNT = 4096;
const GERMAN_LETTER_PATTERN = /[äöß]|ü[a-z]/i;
/** The umlauts and ß of Mac OS Roman and code page 850, as Windows-1252 shows them: "Kšln", "Straáe". */
const GARBLED_LETTER_PATTERN =
  /[a-z][ŠŸ„”\x81\uFFFD][a-z]|[A-Z][ŠŸ”\x81\uFFFD][a-z]|\b[A-Z]„[a-z]|(?<![aeiou])š[a-z]|([aou]|ie|ei)[§á]|[…™]l\w*heiz|†ber/;

export function decodeText(bytes: Buffer): string {
  // chardet takes seconds for megabytes, so it gets the part where encodings start to differ.
  const index = Math.max(0, bytes.toString('latin1').search(/[\x80-\xff]/));
  const matches = chardet.analyse(
    bytes.subarray(index, index + SAMPLE_BYTE_COUNT),
  );
  // Excel writes Unicode or Windows-1252, which chardet takes for ISO-8859-2 in short lists.
  const unicodeMatch = matches.find(({ name }) => name.startsWith('UTF'));
  const text = iconv.decode(bytes, unicodeMatch?.name ?? 'windows-1252');
  if (text.includes('\0')) {
    throw new HttpError(
      'unreadable_file',
      'The body is neither text nor an XLSX workbook',
    );
  }
  if (
    !unicodeMatch &&
    !GERMAN_LETTER_PATTERN.test(text) &&
    GARBLED_LETTER_PATTERN.test(text)
  ) {
    throw new HttpError(
      'unsupported_encoding',
      'The body has a Macintosh or MS-DOS encoding; save it as UTF-8 or XLSX',
    );
  }
  return text;
}
