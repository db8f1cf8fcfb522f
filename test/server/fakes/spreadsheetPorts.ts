import type { SpreadsheetPorts } from '../../../server/src/features/spreadsheet';

export function createFakeSpreadsheetPorts() {
  return {} satisfies SpreadsheetPorts;
}
