import type { DeepLinks } from '../../ports';

export function createNativeDeepLinks(): DeepLinks {
  return {};
}
