import type { Pacing } from '@yamashiori/core/formats/pacing';
import { z } from 'zod';
import { hashFile, jsonBytes, parseBytes } from '../bytes';
import type { Keeper } from '../keeper';
import { checkBackup, type BackupFile } from './checkBackup';
import { requireRoom } from './longJob';

export const STAGE = 'restore';
export const staged = (path: string) => `${STAGE}/${path}`;

const CHECKSUMS_PATH = staged('checksums.json');
const isMedia = (path: string) => !path.endsWith('.json');

/** Checks a backup and unpacks it beside the hiker's data, which it leaves alone. Gives its paths. */
export async function stage(keeper: Keeper, file: BackupFile, pacing: Pacing): Promise<string[]> {
    const { files } = keeper.adapters;
    await requireRoom(files, file.sizeBytes);
    const checksums: Record<string, string> = {};
    let forDatabaseBytes = 0;
    await checkBackup(keeper, file, pacing, async (path, content, sha256) => {
        checksums[path] = sha256;
        if (!isMedia(path)) forDatabaseBytes += content.length;
        await files.write(staged(path), content);
    });
    await files.write(CHECKSUMS_PATH, jsonBytes(checksums));
    await requireRoom(files, forDatabaseBytes);
    return Object.keys(checksums);
}

/** Returns the paths that an earlier run staged, or null if a file is missing or corrupt. */
export async function reopenStage({ adapters }: Keeper): Promise<string[] | null> {
    const { files } = adapters;
    if ((await files.sizeOf(CHECKSUMS_PATH)) === null) return null;
    const checksums = parseBytes(
        await files.read(CHECKSUMS_PATH),
        z.record(z.string(), z.string())
    );
    if (!checksums) return null;
    for (const [path, expected] of Object.entries(checksums)) {
        // The merge moves a media file from `staged(path)` to `path`.
        const actual = (await hashFile(adapters, staged(path))) ?? (await hashFile(adapters, path));
        if (actual !== expected) return null;
    }
    return Object.keys(checksums);
}
