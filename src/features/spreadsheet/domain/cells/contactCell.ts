import { emailSchema, type ContactType } from '@giebel/core';
import type { CellResult } from './cellResult';
import { EXPONENT_PATTERN } from './numberCell';

const MAX_TEXT_LENGTH = 500;
const MIN_PHONE_DIGIT_COUNT = 6;
const EMAIL_PATTERN = /[^\s<>(),;:/]+@[^\s<>(),;:/]+/;
const PHONE_PATTERN = /\(?\+?\d[\d\s()/.–-]{4,40}\d/;
const PHONE_LIST_SEPARATOR_PATTERN = /(\d{5})(?: ?\/ ?|\n)(?=[0+][\d\s/-]{9})/;
const LABEL_PATTERN = /\b(tel(efon)?|mobil|handy|e-?mail|mailto)\b[.:]*/gi;
const OWNER_PATTERN =
  /^((von )?privat(e|person|verkauf)?|eigent(ü|ue)mer(in)?|verk(ä|ae)ufer(in)?|owner|seller)$/i;
const AGENT_PATTERN = /^(makler(in)?|gewerblich|agent|broker)$/i;

export function parseContactTypeCell(text: string): CellResult<ContactType> {
  if (OWNER_PATTERN.test(text)) {
    return { value: 'owner' };
  }
  return AGENT_PATTERN.test(text)
    ? { value: 'agent' }
    : { error: 'unknownValue' };
}

function findEmail(text: string): string | undefined {
  const [match] = EMAIL_PATTERN.exec(text.slice(0, MAX_TEXT_LENGTH)) ?? [];
  return match && emailSchema.safeParse(match).data;
}

/** Takes the first of several addresses. */
export function parseEmailCell(text: string): CellResult<string> {
  const email = findEmail(text);
  return email
    ? { value: email, isPartial: email !== text.replace(/^mailto:/i, '') }
    : { error: 'invalidEmail' };
}

/** A number cell drops the plus of +49171… and the zero of 0171…. */
function restorePhonePrefix(phone: string): string {
  if (/^49\d{10,}$/.test(phone)) {
    return `+${phone}`;
  }
  return /^[1-9]\d{8,10}$/.test(phone) ? `0${phone}` : phone;
}

/** Takes the first of several numbers. */
export function parsePhoneCell(text: string): CellResult<string> {
  const [phone = ''] =
    PHONE_PATTERN.exec(text.replace(PHONE_LIST_SEPARATOR_PATTERN, '$1,')) ?? [];
  if (
    phone.replace(/\D/g, '').length < MIN_PHONE_DIGIT_COUNT ||
    EXPONENT_PATTERN.test(text)
  ) {
    return { error: 'invalidPhone' };
  }
  return {
    value: restorePhonePrefix(phone.replace(/\s+/g, ' ')),
    isPartial: phone !== text,
  };
}

/** Splits "Frau Brandt, Tel. 0171 3920012, brandt@example.org". */
export function splitContactText(text: string): {
  name: string;
  phone?: string;
  email?: string;
} {
  const email = findEmail(text);
  const textWithoutEmail = text.replace(email ?? '', '');
  const [digits = ''] = PHONE_PATTERN.exec(textWithoutEmail) ?? [];
  const phone = /^\(?[0+]/.test(digits) ? digits : undefined;
  if (!email && !phone) {
    return { name: text.replace(/\s+/g, ' ') };
  }
  const name = textWithoutEmail
    .replace(phone ?? '', '')
    .replace(LABEL_PATTERN, '')
    .split(/[\s<>(),;:/|]+/)
    .filter(word => /[^-–]/.test(word))
    .join(' ');
  return { name, phone, email };
}
