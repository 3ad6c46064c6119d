import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

export interface ZipEntry {
  path: string;
  /** False for content that is already compressed. */
  shouldCompress: boolean;
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Hermes interprets the compressor, so the fastest level is used. */
const COMPRESSION_LEVEL = 1;

/** Yields the archive as it is built, holding one input chunk in memory at a time. */
export async function* streamZip(entries: AsyncIterable<ZipEntry>): AsyncGenerator<Uint8Array> {
  const outputChunks: Uint8Array[] = [];
  // With these two entry types, fflate calls back synchronously.
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    outputChunks.push(chunk);
  });

  for await (const { path, shouldCompress, chunks } of entries) {
    const file = shouldCompress
      ? new ZipDeflate(path, { level: COMPRESSION_LEVEL })
      : new ZipPassThrough(path);
    zip.add(file);
    for await (const chunk of chunks) {
      file.push(chunk);
      yield* outputChunks.splice(0);
    }
    file.push(new Uint8Array(0), true);
  }
  zip.end();
  yield* outputChunks;
}
