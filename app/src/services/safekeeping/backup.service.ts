import { scalePacing, type Pacing } from '@yamashiori/core/formats/pacing';
import { Refusal } from '@yamashiori/core/refusal';
import { inJapan } from '@yamashiori/core/time/japanTime';
import { z } from 'zod';
import { storedValue } from '../../storage/storedValue';
import { checkBackup } from './backup/checkBackup';
import { closing } from './backup/longJob';
import { takeInventory } from './backup/takeInventory';
import { writeArchive } from './backup/writeArchive';
import type { Counts } from './collections/collection';
import type { Keeper } from './keeper';

export interface Backup {
    path: string;
    sizeBytes: number;
    counts: Counts;
    /** Items that are damaged on this phone, and are left out or lack their track. */
    unreadable: number;
}

export function createBackupService(keeper: Keeper) {
    const { adapters, storage, outbox, exclusively } = keeper;
    const { files, documents, clock } = adapters;
    const lastOffered = storedValue(storage, {
        key: 'lastBackupAt',
        schema: z.number(),
        topic: 'settings',
    });
    const spoolPath = outbox.pathOf('backup.spool');
    const partialPath = outbox.pathOf('backup.partial');
    let previousPath: string | null = null;

    /** Makes the same checks that a restore would, on the file as it lies in storage. */
    async function verify(pacing: Pacing): Promise<number> {
        const sizeBytes = (await files.sizeOf(partialPath)) ?? 0;
        const openReader = () => files.openReader(partialPath);
        try {
            await checkBackup(keeper, { name: partialPath, sizeBytes, openReader }, pacing);
        } catch (error) {
            throw error instanceof Refusal ? new Refusal('safekeeping.errors.notVerified') : error;
        }
        return sizeBytes;
    }

    async function make(pacing: Pacing): Promise<Backup> {
        if (previousPath) await files.remove(previousPath);
        const { listed, ...contents } = await closing(files.openWriter(spoolPath), (spool) =>
            takeInventory(keeper, spool, scalePacing(pacing, 0, 0.35))
        );
        await closing(files.openReader(spoolPath), (spool) =>
            closing(files.openWriter(partialPath), (archive) =>
                writeArchive(keeper, { listed, spool, archive }, scalePacing(pacing, 0.35, 0.65))
            )
        );
        const sizeBytes = await verify(scalePacing(pacing, 0.65, 1));

        const time = inJapan(clock.now()).format('YYYY-MM-DD-HHmm');
        const path = outbox.pathOf(`yamashiori-${time}.tar`);
        await files.move(partialPath, path);
        previousPath = path;
        return { path, sizeBytes, ...contents };
    }

    return {
        /** The file gets a backup's name only once it has been verified. */
        make: (pacing: Pacing = {}) =>
            exclusively(async () => {
                try {
                    return await make(pacing);
                } finally {
                    await files.remove(spoolPath);
                    await files.remove(partialPath);
                }
            }),
        async offer({ path }: Backup): Promise<void> {
            await documents.share(path, 'application/x-tar');
            await lastOffered.update(() => clock.now());
        },
        lastOfferedAt: lastOffered.read,
    };
}
