import { Refusal } from '@yamashiori/core/refusal';
import { File, Paths } from 'expo-file-system';
import { CloudStorage, CloudStorageScope } from 'react-native-cloud-storage';
import type { CloudFolder } from '../../interfaces/safekeeping/syncStore';

const FOLDER = 'Sync';
const SCOPE = CloudStorageScope.Documents;

/** How iCloud lists a file that it has not downloaded yet. */
const PLACEHOLDER = /^\.(.+)\.icloud$/;

const pathOf = (name: string) => `${FOLDER}/${name}`;

async function requireICloud() {
    if (!(await CloudStorage.isCloudAvailable())) throw new Refusal('safekeeping.errors.iCloudOff');
}

/** The library moves bytes only between files, by a plain path, and never onto an existing one. */
async function throughCache<Result>(
    name: string,
    work: (file: File, plainPath: string) => Promise<Result>
): Promise<Result> {
    const file = new File(Paths.cache, name);
    const clear = () => file.exists && file.delete();
    clear();
    try {
        return await work(file, decodeURIComponent(file.uri.replace('file://', '')));
    } finally {
        clear();
    }
}

export const iCloudFolder: CloudFolder = {
    place: 'iCloud',
    async connect() {
        await requireICloud();
        return 'connected';
    },
    async names() {
        await requireICloud();
        await CloudStorage.mkdir(FOLDER, SCOPE);
        const entries = await CloudStorage.readdir(FOLDER, SCOPE);
        return entries.map((entry) => entry.replace(PLACEHOLDER, '$1'));
    },
    async read(name) {
        if (!(await CloudStorage.exists(pathOf(name), SCOPE))) {
            await CloudStorage.triggerSync(pathOf(name), SCOPE);
            return null;
        }
        return throughCache(name, async (file, plainPath) => {
            await CloudStorage.downloadFile(pathOf(name), plainPath, SCOPE);
            return file.bytes();
        });
    },
    write: (name, bytes) =>
        throughCache(name, async (file, plainPath) => {
            file.create();
            await file.write(bytes);
            const options = { mimeType: 'application/octet-stream' };
            await CloudStorage.uploadFile(pathOf(name), plainPath, options, SCOPE);
        }),
    remove: (name) => CloudStorage.unlink(pathOf(name), SCOPE),
};
