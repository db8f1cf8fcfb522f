import type { DeepLinks } from '../../src/shared/ports';

export function createFakeDeepLinks() {
  return {} satisfies DeepLinks;
}
