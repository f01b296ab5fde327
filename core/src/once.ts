/** Loads at most once, and again only after a failure. */
export function once<Value>(load: () => Promise<Value>): () => Promise<Value> {
    let loading: Promise<Value> | null = null;
    return () =>
        (loading ??= load().catch((error: unknown) => {
            loading = null;
            throw error;
        }));
}
