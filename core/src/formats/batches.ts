const BATCH_SIZE = 500;

/** Splits `items` into batches that are small enough to format between two frames. */
export function* splitIntoBatches<Item>(items: readonly Item[]): Generator<Item[]> {
    for (let start = 0; start < items.length; start += BATCH_SIZE) {
        yield items.slice(start, start + BATCH_SIZE);
    }
}
