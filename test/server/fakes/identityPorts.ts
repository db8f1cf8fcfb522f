import type { IdentityPorts } from '../../../server/src/features/identity';

export function createFakeIdentityPorts() {
  return {} satisfies IdentityPorts;
}
