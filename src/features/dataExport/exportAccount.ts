import { toInstant } from '@foilio/domain/time/instant';
import { toLocalDate } from '@foilio/domain/time/timeZone';
import { yieldToEventLoop, type ProgressListener } from '../../core/async/forEachBatch';
import { getRecord } from '../../core/database/readRecords';
import type { SharedFile } from '../../core/device/communication.types';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import type { PhotoDevice } from '../photos/photoFiles';
import { countAllRecords } from './dataExport.repository';
import { createPhotoReader, listExportPhotos, type MissingPhotoReason } from './exportPhotos';
import { createRecordEntries } from './recordEntries';
import { streamZip, type ZipEntry } from './streamZip';

/** Progress counts records. A photo takes about as long as this many. */
const PHOTO_WEIGHT = 500;
/** Bounds the time between two yields, and the base64 copy that each write makes. */
const PHOTO_CHUNK_BYTES = 128 * 1024;

export interface ExportResult {
  file: SharedFile;
  recordCount: number;
  includedPhotoCount: number;
  missingPhotoCounts: Record<MissingPhotoReason, number>;
}

interface ExportOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

function* splitIntoChunks(bytes: Uint8Array): Generator<Uint8Array> {
  for (let offset = 0; offset < bytes.length; offset += PHOTO_CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + PHOTO_CHUNK_BYTES);
  }
}

/** Writes the account's ZIP to the cache. Rejects soon after `signal` aborts. */
export async function exportAccount(
  session: AccountSession,
  device: PhotoDevice & Pick<DeviceServices, 'clock'>,
  { signal, onProgress }: ExportOptions = {},
): Promise<ExportResult> {
  const { database } = session;
  const exportedAt = toInstant(device.clock.getNowMs());
  const { handle, timeZone } = await getRecord(database, 'stylist', session.stylistId);
  const recordCounts = Object.values(await countAllRecords(database));
  const recordCount = recordCounts.reduce((sum, count) => sum + count, 0);
  const photos = await listExportPhotos(session);
  const readPhoto = createPhotoReader(session, device);

  const totalWeight = 2 * recordCount + PHOTO_WEIGHT * photos.length;
  let completedWeight = 0;
  let includedPhotoCount = 0;
  const missingPhotoCounts = { onAnotherPhone: 0, needsConnection: 0 };

  async function advanceProgress(weight: number): Promise<void> {
    completedWeight += weight;
    onProgress?.(Math.min(1, completedWeight / totalWeight));
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('The export was aborted');
  }

  async function* generateEntries(): AsyncGenerator<ZipEntry> {
    yield* createRecordEntries(database, exportedAt, timeZone, advanceProgress);
    for (const { path, photo } of photos) {
      const bytesOrReason = await readPhoto(photo);
      if (typeof bytesOrReason === 'string') {
        missingPhotoCounts[bytesOrReason] += 1;
      } else {
        includedPhotoCount += 1;
        yield { path, shouldCompress: false, chunks: splitIntoChunks(bytesOrReason) };
      }
      await advanceProgress(PHOTO_WEIGHT);
    }
  }

  const fileName = `foilio-${handle}-${toLocalDate(exportedAt, timeZone)}.zip`;
  const uri = await device.files.writeCacheFile(fileName, streamZip(generateEntries()));
  const file = { uri, fileName, mimeType: 'application/zip' };
  return { file, recordCount, includedPhotoCount, missingPhotoCounts };
}
