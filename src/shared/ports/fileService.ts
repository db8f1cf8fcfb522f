export interface PickedFile {
  name: string;
  /** Null if the file's provider does not report it, as is byteCount. */
  mediaType: string | null;
  byteCount: number | null;
  readContent(): Promise<Blob>;
}

export interface TextFile {
  /** With its extension. */
  name: string;
  mediaType: string;
  text: string;
}

export interface FileService {
  /** Opens the file picker for CSV and Excel files. Resolves with null if the user cancels. */
  pickSpreadsheet(): Promise<PickedFile | null>;
  /** Offers file as UTF-8 in the share sheet. Also resolves if the user cancels. */
  shareFile(file: TextFile): Promise<void>;
}
