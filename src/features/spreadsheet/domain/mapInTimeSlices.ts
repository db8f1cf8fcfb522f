const TIME_SLICE_MS = 24;

/** Like Array.map, but lets the app render and handle touches in between. Rejects once signal aborts. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartMs = Date.now();
  for (const item of items) {
    if (Date.now() - sliceStartMs > TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) {
        throw new Error(`signal aborted after ${results.length} items`);
      }
      sliceStartMs = Date.now();
    }
    results.push(mapItem(item));
  }
  return results;
}
