import type { z } from 'zod';
import type { Files } from '../../interfaces/files';
import type { Hashing } from '../../interfaces/safekeeping/hashing';
import { parseStored } from '../../storage/parseStored';

export const bytesOfText = (text: string): Uint8Array => new TextEncoder().encode(text);
export const textOfBytes = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const jsonBytes = (value: unknown) => bytesOfText(JSON.stringify(value));

/** Undefined when the bytes are not JSON of that shape. */
export const parseBytes = <Value>(bytes: Uint8Array, schema: z.ZodType<Value>) =>
    parseStored(textOfBytes(bytes), schema);

export async function sha256Hex(hashing: Hashing, bytes: Uint8Array): Promise<string> {
    const digest = new Uint8Array(await hashing.sha256(bytes));
    return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the SHA-256 of the file at `path`, or null if it does not exist. */
export async function hashFile(
    { files, hashing }: { files: Files; hashing: Hashing },
    path: string
): Promise<string | null> {
    if ((await files.sizeOf(path)) === null) return null;
    return sha256Hex(hashing, await files.read(path));
}
