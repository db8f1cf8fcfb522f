import type { dealFigures as source } from '../en/dealFigures';

export const dealFigures: typeof source = {};
