import { Refusal } from '@yamashiori/core/refusal';
import type { Files } from '../../../interfaces/files';

/** Left free, so that a hike under way can still be recorded. */
const SPARE_BYTES = 20e6;

export async function requireRoom(files: Files, bytes: number): Promise<void> {
    const needed = bytes + SPARE_BYTES;
    if ((await files.freeBytes()) < needed) {
        throw new Refusal('safekeeping.errors.noRoom', { megabytes: Math.ceil(needed / 1e6) });
    }
}

export async function closing<Handle extends { close(): Promise<void> }, Result>(
    opening: Promise<Handle>,
    work: (handle: Handle) => Promise<Result>
): Promise<Result> {
    const handle = await opening;
    try {
        return await work(handle);
    } finally {
        await handle.close();
    }
}
