import type { analytics as source } from '../en/analytics';

export const analytics: typeof source = {};
