export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key) {
    const groups = new Map<Key, Item[]>();
    for (const item of items) addTo(groups, keyOf(item), item);
    return groups;
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
}

export function sumOf<Item>(items: Iterable<Item>, valueOf: (item: Item) => number): number {
    let sum = 0;
    for (const item of items) sum += valueOf(item);
    return sum;
}

/** Ascending, and stable. */
export function sortedBy<Item>(items: Iterable<Item>, valueOf: (item: Item) => number): Item[] {
    return Array.from(items, (item) => ({ item, value: valueOf(item) }))
        .sort((a, b) => a.value - b.value)
        .map(({ item }) => item);
}

export function leastBy<Item>(
    items: Iterable<Item>,
    valueOf: (item: Item) => number
): Item | undefined {
    return sortedBy(items, valueOf)[0];
}

export function median(values: readonly number[]): number {
    return sortedBy(values, (value) => value)[values.length >> 1];
}

/** Computes the value for each key once. */
export function remembered<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
    const values = new Map<Key, Value>();
    return (key) => {
        if (!values.has(key)) values.set(key, compute(key));
        return values.get(key)!;
    };
}
