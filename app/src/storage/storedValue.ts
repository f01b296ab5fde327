import type { z } from 'zod';
import type { StorageContext } from './context';
import type { Topic } from './events';
import { parseStored } from './parseStored';
import { setAside } from './unreadable.storage';

export interface StoredValue<Value> {
    /** Null when nothing is stored, or when what is stored is unreadable and has been set aside. */
    read(): Promise<Value | null>;
    /** Reads, changes and writes in one turn of the write queue. */
    update(change: (current: Value | null) => Value): Promise<Value>;
    clear(): Promise<void>;
}

/** One typed key of the key-value store. */
export function storedValue<Value>(
    context: Omit<StorageContext, 'deviceId'>,
    { key, schema, topic }: { key: string; schema: z.ZodType<Value>; topic?: Topic }
): StoredValue<Value> {
    const { keyValues, database, events } = context;
    const announce = () => topic && events.emit('changed', topic);

    async function read() {
        const text = await keyValues.getItem(key);
        if (text === null) return null;
        const value = parseStored(text, schema);
        if (value === undefined) await setAside(context, key, text);
        return value ?? null;
    }

    return {
        read,
        async update(change) {
            const value = await database.inTurn(async () => {
                const changed = change(await read());
                await keyValues.setItem(key, JSON.stringify(schema.encode(changed)));
                return changed;
            });
            announce();
            return value;
        },
        async clear() {
            await database.inTurn(() => keyValues.removeItem(key));
            announce();
        },
    };
}
