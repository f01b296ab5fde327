import { z } from 'zod';

/** What every item that syncs carries: its UUID, and when and where it was last changed. */
export const stampSchema = z.object({
    id: z.uuid(),
    updatedAt: z.number(),
    deviceId: z.string(),
});
export type Stamp = z.infer<typeof stampSchema>;

/** An item as its editor hands it to storage, which stamps it. */
export type Unstamped<Item extends Stamp> = Omit<Item, 'updatedAt' | 'deviceId'>;

/** An item's stamp, or that of its tombstone. */
export interface Version extends Stamp {
    deleted: boolean;
}

/** An edit always follows the version that it was made from, whatever the clock says. */
export function nextUpdatedAt(now: number, previous: number | undefined): number {
    return Math.floor(previous === undefined ? now : Math.max(now, previous + 1));
}

/** The later change wins, and the device id breaks a tie. */
export function isNewer(candidate: Stamp, current: Stamp | null | undefined): boolean {
    if (!current) return true;
    if (candidate.updatedAt !== current.updatedAt) return candidate.updatedAt > current.updatedAt;
    return candidate.deviceId > current.deviceId;
}

export function isSameVersion(one: Stamp, other: Stamp | null | undefined): boolean {
    return one.updatedAt === other?.updatedAt && one.deviceId === other.deviceId;
}
