import { listAttributes } from './listAttributes';

/** A suffix of a number format without which the stored number means something else. */
export type NumberScale = '%' | ' T€' | ' Mio.';
/** By style index. */
export type StyleScales = (NumberScale | undefined)[];

const BUILT_IN_PERCENT_FORMAT_IDS = ['9', '10'];
const LITERAL_PATTERN = /"[^"]*"|\\./g;
/** A comma after the last digit divides by 1,000 for display only, as in `#,##0, "T€"`. */
const DISPLAY_DIVISOR_PATTERN = /[0#],(?![0#])/;

function findFormatScale(formatCode: string): NumberScale | undefined {
  if (formatCode.replace(LITERAL_PATTERN, '').includes('%')) {
    return '%';
  }
  if (DISPLAY_DIVISOR_PATTERN.test(formatCode)) {
    return undefined;
  }
  const text = formatCode.replace(/["\\]/g, '');
  if (/\bmio\b/i.test(text)) {
    return ' Mio.';
  }
  return /(?<![a-z])([tk] ?(€|eur)|tsd)/i.test(text) ? ' T€' : undefined;
}

export function listStyleScales(stylesXml = ''): StyleScales {
  const [formatsXml, cellStylesXml] = stylesXml.split(/<\/?(?:\w+:)?cellXfs\b/);
  const codeById = new Map(
    listAttributes(formatsXml, 'numFmt').map(format => [
      format.numFmtId,
      format.formatCode,
    ]),
  );
  return listAttributes(cellStylesXml, 'xf').map(({ numFmtId = '' }) =>
    BUILT_IN_PERCENT_FORMAT_IDS.includes(numFmtId)
      ? '%'
      : findFormatScale(codeById.get(numFmtId) ?? ''),
  );
}
