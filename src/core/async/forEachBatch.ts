const BATCH_SIZE = 200;
/** A yield can wait for the next frame, so cheap work yields less often. */
const ITEMS_PER_YIELD = 2000;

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

/** For work of a few microseconds an item, such as building an index. */
export async function forEachItem<Item>(
  items: readonly Item[],
  processItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_YIELD) {
    items.slice(startIndex, startIndex + ITEMS_PER_YIELD).forEach(item => processItem(item));
    await yieldToEventLoop();
  }
}
