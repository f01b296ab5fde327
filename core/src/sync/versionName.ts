import type { Version } from './stamp';

const NAME = /^([\w-]+)\.(-?\d+)\.([\w-]+)\.(item|deleted)$/;

/** The name of a version's file in the cloud. A tombstone is known by its name alone. */
export function versionName({ id, updatedAt, deviceId, deleted }: Version): string {
    return `${id}.${updatedAt}.${deviceId}.${deleted ? 'deleted' : 'item'}`;
}

/** Null for any other file in the folder. */
export function versionNamed(name: string): Version | null {
    const [, id, updatedAt, deviceId, ending] = NAME.exec(name) ?? [];
    if (!id) return null;
    return { id, updatedAt: Number(updatedAt), deviceId, deleted: ending === 'deleted' };
}
