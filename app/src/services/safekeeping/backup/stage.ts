import type { Pacing } from '@yamashiori/core/formats/pacing';
import { z } from 'zod';
import { jsonBytes, parseBytes } from '../bytes';
import type { Keeper } from '../keeper';
import { checkBackup, type BackupFile } from './checkBackup';
import { requireRoom } from './longJob';

export const STAGE = 'restore';
export const staged = (path: string) => `${STAGE}/${path}`;

const SIZES = staged('sizes.json');
const isMedia = (path: string) => !path.endsWith('.json');

/** Checks a backup and unpacks it beside the hiker's data, which it leaves alone. Gives its paths. */
export async function stage(keeper: Keeper, file: BackupFile, pacing: Pacing): Promise<string[]> {
    const { files } = keeper.adapters;
    await requireRoom(files, file.sizeBytes);
    const sizes: Record<string, number> = {};
    let forDatabaseBytes = 0;
    await checkBackup(keeper, file, pacing, (path, content) => {
        sizes[path] = content.length;
        if (!isMedia(path)) forDatabaseBytes += content.length;
        return files.write(staged(path), content);
    });
    await files.write(SIZES, jsonBytes(sizes));
    await requireRoom(files, forDatabaseBytes);
    return Object.keys(sizes);
}

/** The paths that an earlier run staged. Null if files are lost or short, as after a power cut. */
export async function reopenStage({ adapters: { files } }: Keeper): Promise<string[] | null> {
    if ((await files.sizeOf(SIZES)) === null) return null;
    const sizes = parseBytes(await files.read(SIZES), z.record(z.string(), z.number()));
    if (!sizes) return null;
    for (const [path, size] of Object.entries(sizes)) {
        // Media that has been merged already is in its own place, under the same path.
        const found = (await files.sizeOf(staged(path))) ?? (await files.sizeOf(path));
        if (found !== size) return null;
    }
    return Object.keys(sizes);
}
