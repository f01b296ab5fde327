/** A stand-in's state, which tests and the preview's panel read and change. */
export function observable<State extends object>(initial: State) {
    let state = initial;
    const listeners = new Set<(state: State, previous: State) => void>();
    return {
        get: () => state,
        set(change: Partial<State>): void {
            const previous = state;
            state = { ...state, ...change };
            for (const listener of listeners) listener(state, previous);
        },
        subscribe(listener: (state: State, previous: State) => void): () => void {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
    };
}

export type Observable<State extends object> = ReturnType<typeof observable<State>>;
