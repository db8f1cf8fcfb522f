import type { history as source } from '../en/history';

export const history: typeof source = {};
