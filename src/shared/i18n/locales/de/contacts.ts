import type { contacts as source } from '../en/contacts';

export const contacts: typeof source = {};
