import type { billing as source } from '../en/billing';

export const billing: typeof source = {};
