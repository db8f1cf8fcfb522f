import type { FileService, PickedFile, TextFile } from '../../src/shared/ports';

export function createFakeFileService() {
  const sharedFiles: TextFile[] = [];
  let pickedFile: PickedFile | null = null;
  const fileService: FileService = {
    pickSpreadsheet: async () => pickedFile,
    shareFile: async file => void sharedFiles.push(file),
  };
  return {
    ...fileService,
    sharedFiles,
    /** Until this is called, the user cancels the picker. */
    setPickedFile(overrides: Partial<PickedFile> = {}) {
      pickedFile = {
        name: 'Ankauf.csv',
        mediaType: 'text/csv',
        byteCount: 0,
        readContent: async () => new Blob(),
        ...overrides,
      };
    },
  };
}
