const BATCH_SIZE = 200;

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

/** Awaiting a resolved promise is not enough: touches and rendering run only between tasks. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Yields to the event loop after each batch, so that a long loop does not block the UI. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => unknown,
  onProgress?: ProgressListener,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE));
    onProgress?.(Math.min(1, (startIndex + BATCH_SIZE) / items.length));
    await yieldToEventLoop();
  }
}
