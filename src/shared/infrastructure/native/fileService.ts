import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { FileService } from '../../ports';

// Hermes has btoa, but React Native's types do not declare it.
declare function btoa(binaryText: string): string;

// Excel saves "Unicode Text" as .txt. An .xls file is accepted so that the app can explain the refusal.
const SPREADSHEET_TYPES = [
  types.xlsx,
  types.xls,
  types.csv,
  types.plainText,
].flat();

function encodeUtf8AsBase64(text: string): string {
  return btoa(unescape(encodeURIComponent(text)));
}

export function createNativeFileService(): FileService {
  return {
    async pickSpreadsheet() {
      try {
        const [{ uri, name, type, size }] = await pick({
          type: SPREADSHEET_TYPES,
        });
        return {
          name: name ?? '',
          mediaType: type,
          byteCount: size,
          readContent: async () => (await fetch(uri)).blob(),
        };
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return null;
        }
        throw error;
      }
    },

    async shareFile({ name, mediaType, text }) {
      await Share.open({
        // With url and filename instead, Android appends a second extension.
        urls: [`data:${mediaType};base64,${encodeUtf8AsBase64(text)}`],
        filenames: [name],
        type: mediaType,
        // The library's FileProvider exposes the internal cache, but not the external one.
        useInternalStorage: true,
        failOnCancel: false,
      });
    },
  };
}
