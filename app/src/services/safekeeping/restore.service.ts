import { scalePacing, type Pacing } from '@yamashiori/core/formats/pacing';
import { Refusal } from '@yamashiori/core/refusal';
import type { BackupFile } from './backup/checkBackup';
import { rollBackMerge } from './backup/journal';
import { mergeStaged } from './backup/mergeStaged';
import { reopenStage, stage, STAGE } from './backup/stage';
import { KINDS, type Counts } from './collections/collection';
import type { Keeper } from './keeper';

/** The one write that decides a restore: before it nothing has changed, after it all will. */
const MARKER = 'restoreCommitted';

/** How far a restore's progress has come when it can no longer be cancelled. */
export const COMMITTED_AT = 0.6;

export async function createRestoreService(keeper: Keeper) {
    const { adapters, events, exclusively, records, restoreJournal } = keeper;
    const { files, keyValues } = adapters;
    const isCommitted = async () => (await keyValues.getItem(MARKER)) !== null;

    async function finish(paths: string[], pacing: Pacing = {}): Promise<Counts> {
        try {
            const counts = await mergeStaged(keeper, paths, pacing);
            await restoreJournal.clearRows();
            await records.promoteDrafts();
            await keyValues.removeItem(MARKER);
            await files.remove(STAGE);
            return counts;
        } catch {
            throw new Refusal('safekeeping.errors.restoreUnfinished');
        } finally {
            for (const kind of KINDS) events.emit('changed', kind);
        }
    }

    /** Completes an interrupted merge if its staged files are intact, and rolls it back otherwise. */
    async function recoverInterruptedMerge(): Promise<void> {
        const paths = (await isCommitted()) && (await reopenStage(keeper));
        if (paths) await finish(paths);
        else await rollBackMerge(keeper);
    }

    /** Leaves no restore half done and nothing staged. */
    async function settle(): Promise<void> {
        await recoverInterruptedMerge();
        if (await isCommitted()) {
            await keyValues.removeItem(MARKER);
            events.emit('problem', new Refusal('safekeeping.errors.restoreAgain'));
        }
        await files.remove(STAGE);
    }

    // Before any screen can show half a restore. A failure is reported once there is a screen.
    await recoverInterruptedMerge().catch(() => undefined);
    events.on('foreground', () => {
        exclusively(settle).catch((problem: unknown) => events.emit('problem', problem));
    });

    return {
        /** Gives how many items of each kind were added or updated. */
        from: (file: BackupFile, pacing: Pacing = {}) =>
            exclusively(async () => {
                await settle();
                let paths: string[];
                try {
                    paths = await stage(keeper, file, scalePacing(pacing, 0, COMMITTED_AT));
                    await keyValues.setItem(MARKER, 'true');
                } catch (error) {
                    await files.remove(STAGE);
                    throw error;
                }
                pacing.onProgress?.(COMMITTED_AT);
                return finish(paths, scalePacing(pacing, COMMITTED_AT, 1));
            }),
    };
}
