import { Refusal } from '@yamashiori/core/refusal';
import { z } from 'zod';
import type { ByteReader, ByteWriter } from '../../../interfaces/files';
import type { Hashing } from '../../../interfaces/safekeeping/hashing';
import { bytesOfText, jsonBytes, parseBytes, sha256Hex, textOfBytes } from '../bytes';
import {
    BLOCK_BYTES,
    isHeaderOf,
    parseHeader,
    readBody,
    readMember,
    sameBytes,
    spanOf,
    writeMember,
} from './tar';

const FORMAT = 'yamashiori-backup';
const VERSION = 1;
const MANIFEST = 'manifest.json';
const CHECKSUM = 'manifest.sha256';

/** A member is held in memory whole. The longest track that can be imported is well under this. */
const MAX_MEMBER_MB = 256;

const entrySchema = z.object({ path: z.string(), size: z.int().nonnegative(), sha256: z.string() });
export type Entry = z.infer<typeof entrySchema>;

const labelSchema = z.object({ format: z.literal(FORMAT), version: z.int().positive() });
const manifestSchema = labelSchema.extend({ files: z.array(entrySchema) });

export const damaged = (paths: string[]) =>
    new Refusal('safekeeping.errors.damaged', { files: paths.join('\n') });

export function refuseIfTooLarge({ path, size }: Pick<Entry, 'path' | 'size'>): void {
    if (size > MAX_MEMBER_MB * 1e6) {
        throw new Refusal('safekeeping.errors.memberTooLarge', { path, megabytes: MAX_MEMBER_MB });
    }
}

const checksumOf = async (hashing: Hashing, manifest: Uint8Array) =>
    bytesOfText(`${await sha256Hex(hashing, manifest)}  ${MANIFEST}\n`);

/** Opens an archive with the list of its files, and that list's own checksum. */
export async function writeManifest(
    writer: ByteWriter,
    hashing: Hashing,
    contents: { createdAt: string; files: Entry[] }
): Promise<void> {
    const manifest = jsonBytes({ format: FORMAT, version: VERSION, ...contents });
    await writeMember(writer, MANIFEST, manifest);
    await writeMember(writer, CHECKSUM, await checksumOf(hashing, manifest));
}

/** Reads the first two members of an archive. `span` is how many bytes they took. */
export async function readManifest(
    reader: ByteReader,
    hashing: Hashing,
    file: { name: string; sizeBytes: number }
): Promise<{ entries: Entry[]; span: number }> {
    const notABackup = new Refusal('safekeeping.errors.notABackup', { file: file.name });
    if (file.sizeBytes < 2 * BLOCK_BYTES) throw notABackup;

    const block = await reader.read(BLOCK_BYTES);
    const first = await parseHeader(block);
    if (first?.path !== MANIFEST || !(await isHeaderOf(block, first))) {
        const isOurs = textOfBytes(await reader.read(BLOCK_BYTES)).includes(FORMAT);
        throw isOurs ? damaged([MANIFEST]) : notABackup;
    }
    refuseIfTooLarge(first);
    const span = spanOf(first) + 2 * BLOCK_BYTES;
    if (span > file.sizeBytes) throw new Refusal('safekeeping.errors.cutShort', { path: MANIFEST });

    const body = await readBody(reader, first.size);
    if (!body) throw damaged([MANIFEST]);
    const expected = await checksumOf(hashing, body);
    const checksum = await readMember(reader, { path: CHECKSUM, size: expected.length });
    if (!checksum) throw damaged([CHECKSUM]);
    if (!sameBytes(checksum, expected)) throw damaged([MANIFEST, CHECKSUM]);

    const manifest = parseBytes(body, manifestSchema);
    const label = manifest ?? parseBytes(body, labelSchema);
    if (!label) throw notABackup;
    if (label.version > VERSION) throw new Refusal('safekeeping.errors.newerBackup');
    if (!manifest) throw damaged([MANIFEST]);
    manifest.files.forEach(refuseIfTooLarge);
    return { entries: manifest.files, span };
}
