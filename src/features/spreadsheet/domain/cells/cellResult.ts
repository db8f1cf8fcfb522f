import type { DecimalSeparator } from '@giebel/core';

export type CellProblem =
  | 'invalidNumber'
  | 'ambiguousNumber'
  | 'shortenedNumber'
  | 'outOfRange'
  | 'implausiblePrice'
  | 'implausibleRent'
  | 'invalidDate'
  | 'ambiguousDate'
  | 'missingYear'
  | 'invalidZip'
  | 'conflictingAddress'
  | 'invalidUrl'
  | 'invalidEmail'
  | 'invalidPhone'
  | 'unknownStatus'
  | 'unknownValue'
  | 'tooLong';

/** isPartial means that the cell says more than value, so its text also goes into the notes. */
export type CellResult<Value> =
  { value: Value; isPartial?: boolean } | { error: CellProblem };

export type DateOrder = 'dayFirst' | 'monthFirst';

/** How a sheet spells its values. An entry is undefined if no cell decides it, or if cells disagree. */
export interface SheetConventions {
  decimalSeparator?: DecimalSeparator;
  dateOrder?: DateOrder;
}

/** Returns the value that all defined elements of values share. */
export function getUnanimousValue<Value>(
  values: readonly (Value | undefined)[],
): Value | undefined {
  const [first, ...others] = new Set(
    values.filter(value => value !== undefined),
  );
  return others.length === 0 ? first : undefined;
}
