import type { nextStep as source } from '../en/nextStep';

export const nextStep: typeof source = {};
