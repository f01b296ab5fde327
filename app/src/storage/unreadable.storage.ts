import { Refusal } from '@yamashiori/core/refusal';
import type { StorageContext } from './context';

const PREFIX = 'unreadable/';

/** Keeps a copy of text that could not be read, so that no later save destroys it, and says so. */
export async function setAside(
    { keyValues, events, clock }: Pick<StorageContext, 'keyValues' | 'events' | 'clock'>,
    origin: string,
    text: string
): Promise<void> {
    const copies = (await keyValues.getAllKeys()).filter((key) =>
        key.startsWith(`${PREFIX}${origin}/`)
    );
    for (const key of copies) if ((await keyValues.getItem(key)) === text) return;
    await keyValues.setItem(`${PREFIX}${origin}/${clock.now()}-${copies.length}`, text);
    events.emit('changed', 'unreadable');
    events.emit('problem', new Refusal('common.errors.unreadable'));
}

/** Every text that has been set aside, under the place it came from and the time. */
export async function allSetAside({
    keyValues,
}: Pick<StorageContext, 'keyValues'>): Promise<Record<string, string | null>> {
    const texts: Record<string, string | null> = {};
    for (const key of await keyValues.getAllKeys()) {
        if (key.startsWith(PREFIX)) texts[key.slice(PREFIX.length)] = await keyValues.getItem(key);
    }
    return texts;
}
