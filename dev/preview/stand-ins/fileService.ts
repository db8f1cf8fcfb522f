import type { FileService } from '../../../src/shared/ports';

export function createPreviewFileService(): FileService {
  return {};
}
