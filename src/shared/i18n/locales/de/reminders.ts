import type { reminders as source } from '../en/reminders';

export const reminders: typeof source = {};
