import { Refusal } from '@yamashiori/core/refusal';
import { versionNamed } from '@yamashiori/core/sync/versionName';
import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import type { KeyValueStore } from '../../interfaces/keyValueStore';
import type { CloudFolder } from '../../interfaces/safekeeping/syncStore';

const URI_KEY = 'syncFolder';
const PHONE_STORAGE = 'content://com.android.externalstorage';

/** Listing a folder blocks the app for as long as it takes, so files go in small subfolders. */
const FILES_PER_SHELF = 50;

/**
 * A file's own `name` is cut from its address, which a cloud provider makes up. Only `info()` has
 * the real names, in the order of `list()`; the second listing shows that this order held.
 */
function namedFiles(shelf: Directory): [string, File][] {
    const addresses = (entries: { uri: string }[]) => entries.map((entry) => entry.uri).join();
    const entries = shelf.list();
    const names = shelf.info().files ?? [];
    if (names.length !== entries.length || addresses(shelf.list()) !== addresses(entries)) {
        throw new Refusal('safekeeping.errors.syncUnreadable');
    }
    return entries.flatMap((entry, index) =>
        entry instanceof File ? [[names[index], entry]] : []
    );
}

/** A folder that the hiker picks on Android, from any provider that offers one. */
export function pickedFolder(keyValues: KeyValueStore): CloudFolder {
    let filesByName = new Map<string, File>();
    let withRoom: { shelf: Directory; count: number } | null = null;

    async function openRoot(): Promise<Directory> {
        const uri = await keyValues.getItem(URI_KEY);
        const root = uri === null ? null : new Directory(uri);
        if (!root?.exists) throw new Refusal('safekeeping.errors.noFolder');
        return root;
    }

    async function remove(name: string) {
        filesByName.get(name)?.delete();
        filesByName.delete(name);
    }

    return {
        place: 'folder',
        remove,
        async connect() {
            const root = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
                if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
            });
            if (!root) return 'cancelled';
            await keyValues.setItem(URI_KEY, root.uri);
            return root.uri.startsWith(PHONE_STORAGE) ? 'phoneOnly' : 'connected';
        },
        async names() {
            const found = new Map<string, File>();
            withRoom = null;
            for (const shelf of (await openRoot()).list()) {
                if (!(shelf instanceof Directory)) continue;
                await new Promise((resolve) => setTimeout(resolve, 0));
                const files = namedFiles(shelf);
                for (const [name, file] of files) found.set(name, file);
                const ours = files.some(([name]) => versionNamed(name));
                if (ours && files.length < FILES_PER_SHELF) {
                    withRoom = { shelf, count: files.length };
                }
            }
            filesByName = found;
            return [...found.keys()];
        },
        // Unlike a handle, `bytes()` does not trust the size that the provider reports.
        read: async (name) => (await filesByName.get(name)?.bytes()) ?? null,
        async write(name, bytes) {
            // Writing over a file may leave the old tail.
            await remove(name);
            if (!withRoom || withRoom.count >= FILES_PER_SHELF) {
                const shelf = (await openRoot()).createDirectory(`yamashiori-${randomUUID()}`);
                withRoom = { shelf, count: 0 };
            }
            const file = withRoom.shelf.createFile(name, 'application/octet-stream');
            withRoom.count++;
            filesByName.set(name, file);
            await file.write(bytes);
        },
    };
}
