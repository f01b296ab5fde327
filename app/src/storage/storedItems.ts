import type { z } from 'zod';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

/** Items of one shape, each under a key of its own. Callers queue and announce their writes. */
export function storedItems<Item>(
    context: StorageContext,
    folder: string,
    schema: z.ZodType<Item>
) {
    const { keyValues } = context;
    const keyOf = (id: string) => `${folder}/${id}`;
    const read = (key: string) => storedValue(context, { key, schema }).read();
    return {
        get: (id: string) => read(keyOf(id)),
        async all(): Promise<Item[]> {
            const keys = (await keyValues.getAllKeys()).filter((key) => key.startsWith(keyOf('')));
            return (await Promise.all(keys.map(read))).filter((item) => item !== null);
        },
        set: (id: string, item: Item) => keyValues.setItem(keyOf(id), JSON.stringify(item)),
        remove: (id: string) => keyValues.removeItem(keyOf(id)),
    };
}
