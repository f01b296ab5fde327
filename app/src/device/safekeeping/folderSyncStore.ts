import { isNewer, type Version } from '@yamashiori/core/sync/stamp';
import { versionName, versionNamed } from '@yamashiori/core/sync/versionName';
import type { CloudFolder, SyncStore } from '../../interfaces/safekeeping/syncStore';

/** Some providers do not carry an empty file. */
const TOMBSTONE = new Uint8Array([0x0a]);

const newestOf = (versions: Version[]) =>
    versions.reduce((newest, version) => (isNewer(version, newest) ? version : newest));

/** Each version is a file of its own, so two devices never write different bytes to one name. */
export function folderSyncStore(folder: CloudFolder): SyncStore {
    let listed = new Map<string, Version[]>();

    async function write(version: Version, bytes: Uint8Array) {
        await folder.write(versionName(version), bytes);
        const others = listed.get(version.id) ?? [];
        listed.set(version.id, [version, ...others.filter((other) => isNewer(other, version))]);
        for (const older of others.filter((other) => isNewer(version, other))) {
            // One left behind only takes room, and goes with the item's next change.
            await folder.remove(versionName(older)).catch(() => undefined);
        }
    }

    return {
        place: folder.place,
        connect: () => folder.connect(),
        async list() {
            const names = await folder.names();
            listed = new Map();
            for (const version of names.map(versionNamed)) {
                if (version) listed.set(version.id, [...(listed.get(version.id) ?? []), version]);
            }
            return [...listed.values()].map(newestOf);
        },
        async get(id) {
            const versions = listed.get(id);
            return versions ? folder.read(versionName(newestOf(versions))) : null;
        },
        put: (id, blob, updatedAt, deviceId) =>
            write({ id, updatedAt, deviceId, deleted: false }, blob),
        delete: (id, updatedAt, deviceId) =>
            write({ id, updatedAt, deviceId, deleted: true }, TOMBSTONE),
    };
}
