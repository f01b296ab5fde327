/** The default `batchSize` is small enough to format a batch of rows between two frames. */
export function* splitIntoBatches<Item>(
    items: readonly Item[],
    batchSize = 500
): Generator<Item[]> {
    for (let start = 0; start < items.length; start += batchSize) {
        yield items.slice(start, start + batchSize);
    }
}
