import type { IdentityPorts } from '../../../server/src/features/identity';

export function createDevIdentityPorts(): IdentityPorts {
  return {};
}
