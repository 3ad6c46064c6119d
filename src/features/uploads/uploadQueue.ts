import { getRetryDelayMs } from '@foilio/domain/sync/backoff';
import { ApiError, getApiErrorCode } from '../../core/api/apiClient';
import type { DeviceServices } from '../../core/device/DeviceServices';
import type { AccountSession } from '../../core/session/AccountSession';
import { listPendingUploads, uploadPhoto, type PhotoUpload } from './photoUploads';
import type { UploadQueueStatus } from './uploadState';

interface UploadQueueOptions {
  session: AccountSession;
  device: Pick<DeviceServices, 'files' | 'connectivity' | 'appLifecycle' | 'backgroundSync'>;
  onStatusChange(status: UploadQueueStatus): void;
}

export interface UploadQueue {
  /** Skips the backoff and retries refused photos. Resolves when the run ends, and never rejects. */
  uploadNow(): Promise<void>;
  stop(): void;
}

function isRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient;
}

/**
 * Uploads one photo at a time. The queue is derived from the records on every run, so it needs no
 * storage of its own and resumes after a crash.
 */
export function startUploadQueue({
  session,
  device,
  onStatusChange,
}: UploadQueueOptions): UploadQueue {
  const abortController = new AbortController();
  const { signal } = abortController;
  const errorByPhotoId = new Map<string, unknown>();
  let isOnline = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let activeRun: Promise<void> | undefined;
  let isRerunRequested = false;

  function reportStatus(activeUploads: PhotoUpload[]): void {
    if (signal.aborted) return;
    onStatusChange({
      uploadingPhotoIds: activeUploads.map(upload => upload.photoId),
      errorCodeByPhotoId: Object.fromEntries(
        [...errorByPhotoId].map(([photoId, error]) => [
          photoId,
          getApiErrorCode(error) ?? 'unknown',
        ]),
      ),
    });
  }

  /** Returns false when an upload has to be retried. */
  async function uploadPendingPhotos(): Promise<boolean> {
    const uploads = (await listPendingUploads(session, device)).filter(
      ({ photoId }) => !isRefusal(errorByPhotoId.get(photoId)),
    );
    if (uploads.length === 0) return true;
    uploads.forEach(({ photoId }) => errorByPhotoId.delete(photoId));
    reportStatus(uploads);

    try {
      // Another device can have made a post private while this one was offline.
      await session.synchronize();
      for (const upload of uploads) {
        await uploadPhoto(session, device, upload, signal).catch((error: unknown) =>
          errorByPhotoId.set(upload.photoId, error),
        );
      }
    } catch (syncError) {
      uploads.forEach(({ photoId }) => errorByPhotoId.set(photoId, syncError));
    }
    reportStatus([]);
    return uploads.every(
      ({ photoId }) => !errorByPhotoId.has(photoId) || isRefusal(errorByPhotoId.get(photoId)),
    );
  }

  async function runUntilIdle(): Promise<void> {
    clearTimeout(retryTimer);
    do {
      isRerunRequested = false;
      const isComplete = await uploadPendingPhotos().catch(() => false);
      failureCount = isComplete ? 0 : failureCount + 1;
    } while (isRerunRequested && failureCount === 0 && !signal.aborted);
    activeRun = undefined;
    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(requestRunIfOnline, getRetryDelayMs(failureCount));
    }
  }

  async function requestRun(): Promise<void> {
    if (signal.aborted) return;
    isRerunRequested = true;
    activeRun ??= runUntilIdle();
    await activeRun;
  }

  function requestRunIfOnline(): void {
    if (isOnline) void requestRun();
  }

  const unsubscribers = [
    session.subscribeToChanges(({ tables }) => {
      const canAffectQueue = tables.includes('post') || tables.includes('localValue');
      if (canAffectQueue && failureCount === 0) requestRunIfOnline();
    }),
    device.connectivity.subscribe(isNowOnline => {
      const hasReconnected = isNowOnline && !isOnline;
      isOnline = isNowOnline;
      if (!hasReconnected) return;
      failureCount = 0;
      void requestRun();
    }),
    device.appLifecycle.subscribe(status => {
      if (status === 'active') requestRunIfOnline();
    }),
    device.backgroundSync.registerTask(requestRun),
  ];

  function uploadNow(): Promise<void> {
    errorByPhotoId.clear();
    return requestRun();
  }

  function stop(): void {
    abortController.abort();
    clearTimeout(retryTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  }
  return { uploadNow, stop };
}
