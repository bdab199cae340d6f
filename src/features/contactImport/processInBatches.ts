const BATCH_SIZE = 200;

/** Yields to the event loop between batches, so that the screen renders and responds during a long run. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[], startIndex: number) => void | Promise<void>,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
