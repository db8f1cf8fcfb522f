import type { assistant as source } from '../en/assistant';

export const assistant: typeof source = {};
