import type { FileService } from '../../src/shared/ports';

export function createFakeFileService() {
  return {} satisfies FileService;
}
