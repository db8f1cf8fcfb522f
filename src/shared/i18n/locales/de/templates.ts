import type { templates as source } from '../en/templates';

export const templates: typeof source = {};
