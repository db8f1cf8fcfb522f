import type { FileService } from '../../ports';

export function createNativeFileService(): FileService {
  return {};
}
