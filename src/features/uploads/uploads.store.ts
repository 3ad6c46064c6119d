import { create } from 'zustand';
import type { UploadQueue } from './uploadQueue';
import { IDLE_QUEUE_STATUS, type UploadQueueStatus } from './uploadState';

interface UploadStoreState extends Pick<UploadQueue, 'uploadNow'> {
  status: UploadQueueStatus;
}

export const useUploadStore = create<UploadStoreState>(() => ({
  status: IDLE_QUEUE_STATUS,
  uploadNow: async () => {},
}));
