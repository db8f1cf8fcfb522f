import path from 'node:path/posix';
import { getCellKey, httpUrlSchema } from '@giebel/core';
import { HttpError } from '../../http/HttpError';
import { listAttributes } from './listAttributes';
import {
  listStyleScales,
  type NumberScale,
  type StyleScales,
} from './numberScales';
import type { WorkbookParts } from './unpackWorkbook';

const WORKBOOK_PATH = 'xl/workbook.xml';
const STYLES_PATH = 'xl/styles.xml';
const LETTER_COUNT = 26;
// Captures a cell's address and style index, or the target of a HYPERLINK formula, or nothing for a value.
const CELL_TOKEN_PATTERN =
  /<(?:\w+:)?(?:c\s[^<>]*?\br=["']([A-Z]+\d+)(?:[^<>]*?\bs=["'](\d+))?|f\b[^<>]*>HYPERLINK\((?:"|&quot;)(https?:[^"<]+?)(?:"|&quot;)[,)]|v>[^<]|is>)/g;

export interface CellRange {
  rowIndex: number;
  lastRowIndex: number;
  columnIndex: number;
}

/** What read-excel-file does not report about a sheet. */
interface SheetLayout {
  name: string | undefined;
  nonEmptyRowCount: number;
  /** The area from A1 to the last filled row and column. */
  cellCount: number;
  links: Record<string, string>;
  /** By getCellKey, as are links. */
  scales: Map<string, NumberScale>;
  mergedRanges: CellRange[];
}

/** Takes "B2" or "B2:C4". columnIndex is the first column. */
function parseRange(reference = ''): CellRange {
  const [, letters = '', firstRow, lastRow = firstRow] =
    /^([A-Z]+)(\d+)(?::[A-Z]+(\d+))?/.exec(reference) ?? [];
  const columnNumber = Array.from(letters).reduce(
    (sum, letter) =>
      sum * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return {
    rowIndex: Number(firstRow) - 1,
    lastRowIndex: Number(lastRow) - 1,
    columnIndex: columnNumber - 1,
  };
}

function readRelationships(parts: WorkbookParts, partPath: string) {
  const { dir, base } = path.parse(partPath);
  const xml = parts.get(`${dir}/_rels/${base}.rels`);
  return new Map(
    listAttributes(xml, 'Relationship').map(({ Id, Target }) => [Id, Target]),
  );
}

function scanCells(sheetXml: string, styleScales: StyleScales) {
  const rowIndexes = new Set<number>();
  const formulaLinks: [string, string][] = [];
  const scales = new Map<string, NumberScale>();
  let address = '';
  let scale: NumberScale | undefined;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, cellAddress, styleIndex, url] of sheetXml.matchAll(
    CELL_TOKEN_PATTERN,
  )) {
    if (cellAddress) {
      address = cellAddress;
      scale = styleScales[Number(styleIndex ?? 0)];
    } else if (url) {
      formulaLinks.push([address, url.replaceAll('&amp;', '&')]);
    } else {
      const { rowIndex, columnIndex } = parseRange(address);
      if (scale) {
        scales.set(getCellKey(rowIndex, columnIndex), scale);
      }
      rowIndexes.add(rowIndex);
      rowCount = Math.max(rowCount, rowIndex + 1);
      columnCount = Math.max(columnCount, columnIndex + 1);
    }
  }
  return {
    nonEmptyRowCount: rowIndexes.size,
    cellCount: rowCount * columnCount,
    formulaLinks,
    scales,
  };
}

function readSheetLayout(
  parts: WorkbookParts,
  sheetPath: string,
  styleScales: StyleScales,
) {
  const xml = parts.get(sheetPath) ?? '';
  const targets = readRelationships(parts, sheetPath);
  const { formulaLinks, ...cellLayout } = scanCells(xml, styleScales);
  const insertedLinks = listAttributes(xml, 'hyperlink').map(link => [
    link.ref,
    targets.get(link['r:id']),
  ]);
  const links: Record<string, string> = {};
  for (const [reference, target] of [...formulaLinks, ...insertedLinks]) {
    const url = httpUrlSchema.safeParse(target).data;
    if (url) {
      const { rowIndex, columnIndex } = parseRange(reference);
      links[getCellKey(rowIndex, columnIndex)] = url;
    }
  }
  const mergedRanges = listAttributes(xml, 'mergeCell').map(({ ref }) =>
    parseRange(ref),
  );
  return { ...cellLayout, links, mergedRanges };
}

export function readSheetLayouts(parts: WorkbookParts): SheetLayout[] {
  if (!parts.has(WORKBOOK_PATH)) {
    throw new HttpError(
      'unsupported_workbook',
      `The archive has no ${WORKBOOK_PATH}; save the file as XLSX`,
    );
  }
  const targets = readRelationships(parts, WORKBOOK_PATH);
  const styleScales = listStyleScales(parts.get(STYLES_PATH));
  return listAttributes(parts.get(WORKBOOK_PATH), 'sheet').map(sheet => {
    const sheetPath = path.resolve('/xl', targets.get(sheet['r:id']) ?? '');
    return {
      name: sheet.name,
      ...readSheetLayout(parts, sheetPath.slice(1), styleScales),
    };
  });
}
