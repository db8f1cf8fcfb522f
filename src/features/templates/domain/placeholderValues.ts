import {
  formatAddress,
  propertyFieldsSchema,
  type Contact,
  type Property,
} from '@giebel/core';
import { z } from 'zod';
import {
  createNumberInputSchema,
  optionalInputSchema,
} from '../../../shared/forms';
import type { Formatters } from '../../../shared/i18n';
import {
  PLACEHOLDER_NAMES,
  type PlaceholderName,
  type PlaceholderValues,
} from './placeholders';

const { price, rooms, offerPrice } = propertyFieldsSchema.shape;

const placeholderInputSchema = z.object({
  contact_name: optionalInputSchema,
  property_title: optionalInputSchema,
  address: optionalInputSchema,
  price: createNumberInputSchema('amount').pipe(price),
  rooms: createNumberInputSchema('measure').pipe(rooms),
  offer_price: createNumberInputSchema('amount').pipe(offerPrice),
  my_name: optionalInputSchema,
});

/** The values before formatting. */
export type PlaceholderData = Partial<z.output<typeof placeholderInputSchema>>;

export function readPlaceholderData(
  property: Property | undefined,
  contact: Contact | undefined,
  displayName: string,
): PlaceholderData {
  return {
    contact_name: contact?.name,
    property_title: property?.title,
    address: property && formatAddress(property),
    price: property?.price,
    rooms: property?.rooms,
    offer_price: property?.offerPrice,
    my_name: displayName,
  };
}

/** Parses each input on its own, so an invalid one does not hold back the others. */
export function parsePlaceholderInputs(
  inputs: PlaceholderValues,
  translateError: z.core.$ZodErrorMap,
) {
  const data: PlaceholderData = {};
  const errors: Partial<Record<PlaceholderName, string>> = {};
  for (const name of PLACEHOLDER_NAMES) {
    const result = placeholderInputSchema.shape[name].safeParse(
      inputs[name] ?? '',
      {
        error: translateError,
      },
    );
    if (result.success) {
      Object.assign(data, { [name]: result.data });
    } else {
      errors[name] = result.error.issues[0]?.message;
    }
  }
  return { data, errors };
}

/** Omits the placeholders without a value. 0 is a value. */
export function formatPlaceholderData(
  data: PlaceholderData,
  { formatNumber, formatPrice }: Formatters,
): PlaceholderValues {
  const values: PlaceholderValues = {};
  for (const name of PLACEHOLDER_NAMES) {
    const value = data[name];
    if (typeof value === 'number') {
      values[name] =
        name === 'rooms' ? formatNumber(value) : formatPrice(value);
    } else if (value) {
      values[name] = value;
    }
  }
  return values;
}
