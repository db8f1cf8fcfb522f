import type { AppleAuth } from '../../ports';

export function createNativeAppleAuth(): AppleAuth {
  return {};
}
