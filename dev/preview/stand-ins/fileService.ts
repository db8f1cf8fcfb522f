import type { FileService } from '../../../src/shared/ports';

/** Uses the browser's file dialog, and downloads a file in place of sharing it. */
export function createPreviewFileService(): FileService {
  return {
    async pickSpreadsheet() {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.txt,.xls,.xlsx';
      await new Promise(resolve => {
        input.addEventListener('change', resolve);
        input.addEventListener('cancel', resolve);
        input.click();
      });
      const file = input.files?.item(0);
      return file
        ? {
            name: file.name,
            mediaType: file.type || null,
            byteCount: file.size,
            readContent: async () => file,
          }
        : null;
    },

    async shareFile({ name, mediaType, text }) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([text], { type: mediaType }));
      link.download = name;
      link.click();
      URL.revokeObjectURL(link.href);
    },
  };
}
