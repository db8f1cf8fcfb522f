export const spreadsheet = {};
