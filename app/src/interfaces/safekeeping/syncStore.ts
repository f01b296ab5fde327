import type { Version } from '@yamashiori/core/sync/stamp';

/** `phoneOnly` is a folder that reaches no other device unless another app carries it. */
export type Connection = 'connected' | 'phoneOnly' | 'cancelled';

/** The hiker's own cloud storage. For each id it holds the newest version that any device put. */
export interface SyncStore {
    place: 'iCloud' | 'folder';
    /** Called when the hiker turns sync on. It may ask them where to sync to. */
    connect(): Promise<Connection>;
    list(): Promise<Version[]>;
    /** The version last listed. Null when its content has not reached this device yet. */
    get(id: string): Promise<Uint8Array | null>;
    put(id: string, blob: Uint8Array, updatedAt: number, deviceId: string): Promise<void>;
    /** Leaves a tombstone. */
    delete(id: string, updatedAt: number, deviceId: string): Promise<void>;
}

/** A folder that the system carries between the hiker's devices, in its own time and order. */
export interface CloudFolder extends Pick<SyncStore, 'place' | 'connect'> {
    names(): Promise<string[]>;
    read(name: string): Promise<Uint8Array | null>;
    /** Replaces any file of that name. */
    write(name: string, bytes: Uint8Array): Promise<void>;
    remove(name: string): Promise<void>;
}
