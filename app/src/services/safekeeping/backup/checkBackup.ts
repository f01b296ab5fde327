import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { Refusal } from '@yamashiori/core/refusal';
import type { OutsideFile } from '../../../interfaces/documents';
import { sha256Hex } from '../bytes';
import type { Keeper } from '../keeper';
import { contentCheckFor } from './layout';
import { damaged, readManifest } from './manifest';
import { END_OF_ARCHIVE, readMember, sameBytes, spanOf } from './tar';

export type BackupFile = Omit<OutsideFile, 'read'>;

/**
 * Reads a backup from its first byte to its last, one member in memory at a time, and refuses it
 * unless all of it is right. `stage` gets each member until a bad one is found.
 */
export async function checkBackup(
    { adapters: { hashing }, collections }: Keeper,
    file: BackupFile,
    pacing: Pacing,
    stage?: (path: string, content: Uint8Array, sha256: string) => Promise<void>
): Promise<void> {
    const pace = pacer(pacing);
    const reader = await file.openReader();
    try {
        const { entries, span } = await readManifest(reader, hashing, file);
        const paths = new Set(entries.map((entry) => entry.path));
        let end = span;
        const members = entries.map((entry) => {
            const check = contentCheckFor(entry.path, paths, collections);
            end += spanOf(entry);
            if (end > file.sizeBytes) {
                throw new Refusal('safekeeping.errors.cutShort', { path: entry.path });
            }
            return { entry, check, fraction: end / file.sizeBytes };
        });

        const mismatches: string[] = [];
        for (const { entry, check, fraction } of members) {
            const body = await readMember(reader, entry);
            const matches = body && (await sha256Hex(hashing, body)) === entry.sha256;
            const content = matches ? check(body) : null;
            if (!content) {
                mismatches.push(entry.path);
            } else if (stage && mismatches.length === 0) {
                // A track is staged in binary form, so the manifest's checksum does not apply.
                const sha256 = content === body ? entry.sha256 : await sha256Hex(hashing, content);
                await stage(entry.path, content, sha256);
            }
            await pace(fraction);
        }
        if (mismatches.length > 0) throw damaged(mismatches);

        const endsRight =
            file.sizeBytes - end === END_OF_ARCHIVE.length &&
            sameBytes(await reader.read(END_OF_ARCHIVE.length), END_OF_ARCHIVE);
        if (!endsRight) throw new Refusal('safekeeping.errors.damagedEnd', { file: file.name });
    } finally {
        await reader.close();
    }
}
