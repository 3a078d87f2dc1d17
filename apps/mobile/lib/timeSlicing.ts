/** Short enough that a slice and its last step stay below the 50 ms at which taps start to lag. */
const SLICE_DURATION_MS = 12;

export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Calls `processItem` for each item, and yields to the event loop between time slices. */
export async function processInSlices<Item>(items: Iterable<Item>, processItem: (item: Item) => void): Promise<void> {
  let sliceEnd = performance.now() + SLICE_DURATION_MS;
  for (const item of items) {
    processItem(item);
    if (performance.now() > sliceEnd) {
      await yieldToEventLoop();
      sliceEnd = performance.now() + SLICE_DURATION_MS;
    }
  }
}
