import type { AppleAuth } from '../../src/shared/ports';

export function createFakeAppleAuth() {
  return {} satisfies AppleAuth;
}
