import type { spreadsheet as source } from '../en/spreadsheet';

export const spreadsheet: typeof source = {};
