import {
  MAX_NOTES_LENGTH,
  normalizeSearchText,
  type Contact,
} from '@giebel/core';
import { getSignificantDigits, type NewContact } from '../../contacts';

const SALUTATION_PATTERN = /^(herrn?|frau|hr|fr|mrs?|ms|dr|prof)$/;
const DETAIL_NAMES = ['company', 'phone', 'email'] as const;

export interface PlannedContact {
  /** The contact's record, if the account has it already. */
  storedContact?: Contact;
  /** The details of the stored contact, completed by those of the rows. */
  fields: NewContact;
}

type Identity = ReturnType<typeof getIdentity>;

function getIdentity({ name, company, phone, email }: NewContact) {
  const words = normalizeSearchText(name)
    .split(/[\s.,]+/)
    .filter(Boolean);
  return {
    nameWords: words.filter(word => !SALUTATION_PATTERN.test(word)).sort(),
    salutation: words.find(word => word === 'herr' || word === 'frau'),
    isNameMissing: name === phone || name === email,
    company: normalizeSearchText(company ?? ''),
    phone: getSignificantDigits(phone ?? ''),
    email: email?.toLowerCase() ?? '',
  };
}

function listIndexKeys({ nameWords, phone, email }: Identity): string[] {
  return [email, phone, `name:${nameWords.join(' ')}`].filter(Boolean);
}

/** "Frau Brandt" and "J. Brandt" both abbreviate "Jana Brandt". */
function isAbbreviation(short: Identity, full: Identity): boolean {
  return (
    short.isNameMissing ||
    short.nameWords.every(word =>
      full.nameWords.some(other => word === other || word === other[0]),
    )
  );
}

/** Colleagues share an office number, and strangers share a name, so neither is enough alone. */
function isSamePerson(left: Identity, right: Identity): boolean {
  if (
    left.salutation &&
    right.salutation &&
    left.salutation !== right.salutation
  ) {
    return false;
  }
  const hasSharedDetail =
    (left.phone !== '' && left.phone === right.phone) ||
    (left.email !== '' && left.email === right.email);
  if (hasSharedDetail) {
    return isAbbreviation(left, right) || isAbbreviation(right, left);
  }
  const hasSameCompany = left.company !== '' && left.company === right.company;
  const hasConflict = DETAIL_NAMES.some(
    name => left[name] && right[name] && left[name] !== right[name],
  );
  return (
    (hasSameCompany || !hasConflict) &&
    left.nameWords.join() === right.nameWords.join()
  );
}

/** Fills the empty details of contact. A second phone number or address goes into its notes. */
function mergeDetails(
  contact: NewContact,
  known: Identity,
  addition: NewContact,
  added: Identity,
): NewContact {
  const merged = { ...contact };
  for (const name of DETAIL_NAMES) {
    const detail = addition[name];
    if (!merged[name]) {
      merged[name] = detail;
    } else if (
      detail &&
      known[name] !== added[name] &&
      !merged.notes.includes(detail)
    ) {
      merged.notes = `${merged.notes}\n${detail}`
        .trim()
        .slice(0, MAX_NOTES_LENGTH);
    }
  }
  return merged;
}

interface IndexEntry {
  contact: PlannedContact;
  identity: Identity;
}

/** Gives every mention of one person, in the account or in any row, the same PlannedContact. */
export class ContactMatcher {
  private readonly entriesByKey = new Map<string, IndexEntry[]>();

  constructor(storedContacts: readonly Contact[]) {
    for (const storedContact of storedContacts) {
      this.indexEntry({
        contact: { storedContact, fields: storedContact },
        identity: getIdentity(storedContact),
      });
    }
  }

  resolveContact(fields: NewContact): PlannedContact {
    const identity = getIdentity(fields);
    const match = listIndexKeys(identity)
      .flatMap(key => this.entriesByKey.get(key) ?? [])
      .find(entry => isSamePerson(entry.identity, identity));
    if (match) {
      match.contact.fields = mergeDetails(
        match.contact.fields,
        match.identity,
        fields,
        identity,
      );
      match.identity = getIdentity(match.contact.fields);
    }
    const entry = match ?? { contact: { fields }, identity };
    this.indexEntry(entry);
    return entry.contact;
  }

  private indexEntry(entry: IndexEntry): void {
    for (const key of listIndexKeys(entry.identity)) {
      const entries = this.entriesByKey.get(key) ?? [];
      if (!entries.includes(entry)) {
        this.entriesByKey.set(key, [...entries, entry]);
      }
    }
  }
}
