import type { SpreadsheetPorts } from '../../../server/src/features/spreadsheet';

export function createDevSpreadsheetPorts(): SpreadsheetPorts {
  return {};
}
