import type { agenda as source } from '../en/agenda';

export const agenda: typeof source = {};
