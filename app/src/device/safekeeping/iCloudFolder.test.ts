import { CloudStorage } from 'react-native-cloud-storage';
import { folderSyncStore } from './folderSyncStore';
import { iCloudFolder } from './iCloudFolder';

/** Files of the phone by plain path, and of the iCloud container by their path in it. */
const mockLocal = new Map();
const mockCloud = new Map();

jest.mock('expo-file-system', () => ({
    Paths: { cache: '/App Data/Caches' },
    File: class {
        constructor(folder, name) {
            this.path = `${folder}/${name}`;
            this.uri = `file://${encodeURI(this.path)}`;
        }
        get exists() {
            return mockLocal.has(this.path);
        }
        create = () => mockLocal.set(this.path, new Uint8Array());
        write = (bytes) => mockLocal.set(this.path, bytes);
        bytes = async () => mockLocal.get(this.path);
        delete = () => mockLocal.delete(this.path);
    },
}));

jest.mock('react-native-cloud-storage', () => ({
    CloudStorageScope: { Documents: 'documents' },
    CloudStorage: {
        isCloudAvailable: jest.fn(async () => true),
        mkdir: async () => undefined,
        readdir: async (folder) =>
            [...mockCloud.keys()].map((path) => path.slice(folder.length + 1)),
        exists: async (path) => mockCloud.has(path),
        unlink: async (path) => mockCloud.delete(path),
        async triggerSync(path) {
            const placeholder = path.replace(/[^/]+$/, '.$&.icloud');
            mockCloud.set(path, mockCloud.get(placeholder)).delete(placeholder);
        },
        async uploadFile(path, localPath) {
            if (!mockLocal.has(localPath)) throw new Error('ERR_FILE_NOT_FOUND');
            mockCloud.set(path, mockLocal.get(localPath));
        },
        async downloadFile(path, localPath) {
            if (mockLocal.has(localPath)) throw new Error('ERR_FILE_EXISTS');
            mockLocal.set(localPath, mockCloud.get(path));
        },
    },
}));

const store = folderSyncStore(iCloudFolder);
const BYTES = new Uint8Array([0, 255, 10]);

beforeEach(() => mockCloud.clear());

test('keeps one file for an item’s newest version, and nothing in the cache', async () => {
    await store.list();
    await store.put('a', new Uint8Array(1), 1, 'phone');
    await store.put('a', BYTES, 2, 'phone');
    mockLocal.set('/App Data/Caches/a.2.phone.item', 'left by a kill');
    expect(await store.get('a')).toEqual(BYTES);
    expect([...mockCloud.keys(), ...mockLocal.keys()]).toEqual(['Sync/a.2.phone.item']);

    await store.delete('a', 3, 'phone');
    expect(await store.list()).toEqual([
        { id: 'a', updatedAt: 3, deviceId: 'phone', deleted: true },
    ]);
});

test('lists a file that is not downloaded yet, asks for it, and reads it later', async () => {
    mockCloud.set('Sync/a.4.phone.item', new Uint8Array(1)).set('Sync/.DS_Store', BYTES);
    mockCloud.set('Sync/.a.5.tablet.item.icloud', BYTES);
    expect(await store.list()).toEqual([
        { id: 'a', updatedAt: 5, deviceId: 'tablet', deleted: false },
    ]);
    expect(await store.get('a')).toBeNull();
    expect(await store.get('a')).toEqual(BYTES);
});

test.each(['connect', 'list'])('%s says when iCloud is off', async (method) => {
    CloudStorage.isCloudAvailable.mockResolvedValueOnce(false);
    await expect(store[method]()).rejects.toThrow('iCloudOff');
});
