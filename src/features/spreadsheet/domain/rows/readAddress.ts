import { propertyFieldsSchema, type PropertyFields } from '@giebel/core';
import {
  parseGermanZipCell,
  splitAddress,
  splitZipAndCity,
  type Address,
} from '../cells/addressCell';
import type { RowReader } from './RowReader';

const ADDRESS_PARTS = ['street', 'zip', 'city'] as const;

function readZip(reader: RowReader, country: string): string {
  const text = reader.readValue('zip') ?? '';
  if (text === '' || country !== 'DE') {
    return text;
  }
  const result = parseGermanZipCell(text);
  if ('error' in result) {
    reader.rejectCell(reader.findColumn('zip'), result.error);
    return '';
  }
  return result.value;
}

function readSeparateColumns(reader: RowReader, country: string): Address {
  const street = [reader.readValue('street'), reader.readValue('houseNumber')]
    .filter(Boolean)
    .join(' ');
  const zip = readZip(reader, country);
  const city = reader.readValue('city') ?? '';
  return zip || reader.isExport
    ? { street, zip, city }
    : { street, ...splitZipAndCity(city) };
}

/** Fills the parts that address lacks from the column that holds a whole address. */
function completeAddress(reader: RowReader, address: Address): Address {
  const text = reader.readValue('address');
  if (text === undefined) {
    return address;
  }
  const hasStreetCell = reader.getText(reader.findColumn('street')) !== '';
  const parts = splitAddress(text);
  // Beside a city column, "Am Markt" is a street.
  if (
    !parts.street &&
    !parts.zip &&
    address.city &&
    address.city !== parts.city
  ) {
    parts.street = parts.city;
    parts.city = '';
  }
  const completedAddress = {
    street: hasStreetCell
      ? address.street
      : `${parts.street} ${address.street}`.trim(),
    zip: address.zip || parts.zip,
    city: address.city || parts.city,
  };
  if (parts.zip && parts.zip !== completedAddress.zip) {
    reader.rejectCell(reader.findColumn('address'), 'conflictingAddress');
  } else if (
    ADDRESS_PARTS.some(part => !completedAddress[part].includes(parts[part]))
  ) {
    reader.keepCellInNotes(reader.findColumn('address'));
  }
  return completedAddress;
}

export function readAddress(
  reader: RowReader,
): Pick<PropertyFields, keyof Address | 'country'> {
  const country = reader.readValue('country') ?? 'DE';
  const address = completeAddress(reader, readSeparateColumns(reader, country));
  for (const part of ADDRESS_PARTS) {
    if (!propertyFieldsSchema.shape[part].safeParse(address[part]).success) {
      reader.rejectCell(
        reader.findColumn(part) ?? reader.findColumn('address'),
        'tooLong',
      );
      address[part] = '';
    }
  }
  return { ...address, country };
}
