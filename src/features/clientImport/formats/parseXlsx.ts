import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { yieldToEventLoop } from '../../../core/async/forEachBatch';
import type { SourceRow } from '../clientImport.types';
import { ImportError } from '../ImportError';
import { MAX_WORKBOOK_XML_BYTES } from '../importLimits';
import { hasText } from '../values/cellText';

const XML_ENTRY_PATTERN = /^xl\/.*\.(xml|rels)$/;

function extractXmlEntries(bytes: Uint8Array): Record<string, Uint8Array> {
  let xmlByteCount = 0;
  const entries = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!XML_ENTRY_PATTERN.test(name)) return false;
      xmlByteCount += originalSize;
      if (xmlByteCount > MAX_WORKBOOK_XML_BYTES) throw new ImportError('workbookTooLarge');
      return true;
    },
  });
  if (!entries['xl/workbook.xml']) throw new ImportError('unsupportedFormat');
  return entries;
}

/** A date cell has no zone, and read-excel-file returns it in UTC. */
function formatCell(value: unknown): string {
  return value instanceof Date ? value.toISOString().slice(0, 10) : String(value ?? '');
}

async function readSheets(bytes: Uint8Array) {
  const entries = extractXmlEntries(bytes);
  await yieldToEventLoop();
  // read-excel-file inflates an entry of 512 KB or more in a Worker, which Hermes lacks.
  // An archive of uncompressed entries never takes that path.
  const uncompressedArchive = zipSync(entries, { level: 0 });
  await yieldToEventLoop();
  return readXlsxFile(uncompressedArchive);
}

/** Blank rows are omitted. */
export async function parseXlsx(bytes: Uint8Array): Promise<{ name: string; rows: SourceRow[] }[]> {
  const sheets = await readSheets(bytes).catch((error: unknown) => {
    throw error instanceof ImportError ? error : new ImportError('damagedWorkbook');
  });
  await yieldToEventLoop();
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    rows: data
      .map((values, index) => ({ rowNumber: index + 1, cells: values.map(formatCell) }))
      .filter(({ cells }) => cells.some(hasText)),
  }));
}
