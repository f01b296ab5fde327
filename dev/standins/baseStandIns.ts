import type { BaseAdapters } from '@yamashiori/app/src/interfaces/adapters';
import { blobFiles, type BlobStore } from './blobFiles';
import {
    refuseIfDiskFull,
    simulatedClock,
    simulatedConnectivity,
    type Conditions,
} from './conditions';
import { scriptedDocuments } from './scriptedDocuments';

interface Backing extends Pick<
    BaseAdapters,
    'database' | 'catalogDatabase' | 'keyValues' | 'locale'
> {
    conditions: Conditions;
    blobs: BlobStore;
    realNow(): number;
}

/** A simulated phone over the storage that a browser or a test gives it. */
export function createBaseStandIns({
    conditions,
    blobs,
    realNow,
    database,
    keyValues,
    ...rest
}: Backing) {
    const files = blobFiles(blobs, conditions);
    const unlessDiskFull =
        <Args extends unknown[]>(write: (...args: Args) => Promise<void>) =>
        async (...args: Args) => {
            refuseIfDiskFull(conditions);
            await write(...args);
        };
    return {
        ...rest,
        conditions,
        files,
        clock: simulatedClock(conditions, realNow),
        connectivity: simulatedConnectivity(conditions),
        ids: { uuid: (): string => crypto.randomUUID() },
        database: { ...database, run: unlessDiskFull(database.run) },
        keyValues: { ...keyValues, setItem: unlessDiskFull(keyValues.setItem) },
        documents: scriptedDocuments(files),
    };
}

export type BaseStandIns = ReturnType<typeof createBaseStandIns>;
