import { text } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { checkUnpackedSize } from './limits';

/** The XML parts of a workbook, by their path in the archive. */
export type WorkbookParts = Map<string, string>;

/** yauzl aborts an entry that exceeds its declared size, so the declared sizes bound the memory. */
export async function unpackWorkbook(bytes: Buffer): Promise<WorkbookParts> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const parts: WorkbookParts = new Map();
  let unpackedByteCount = 0;
  for await (const entry of archive.eachEntry()) {
    unpackedByteCount += entry.uncompressedSize;
    checkUnpackedSize(unpackedByteCount);
    if (/\.(xml|rels)$/.test(entry.fileName)) {
      const stream = await archive.openReadStreamPromise(entry);
      parts.set(entry.fileName, await text(stream));
    }
  }
  return parts;
}
