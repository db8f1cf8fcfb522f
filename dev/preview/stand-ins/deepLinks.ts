import type { DeepLinks } from '../../../src/shared/ports';

export function createPreviewDeepLinks(): DeepLinks {
  return {};
}
