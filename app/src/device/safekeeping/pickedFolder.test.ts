import { Directory } from 'expo-file-system';
import { folderSyncStore } from './folderSyncStore';
import { pickedFolder } from './pickedFolder';

jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

// A provider as Android has them: addresses say nothing of names, a name in use gets a suffix, and
// writing does not shorten a file.
jest.mock('expo-file-system', () => {
    const nodes = new Map();
    let made = 0;
    class File {
        constructor(uri) {
            this.uri = uri;
        }
        bytes = async () => nodes.get(this.uri).bytes;
        delete = () => nodes.delete(this.uri);
        write(bytes) {
            const node = nodes.get(this.uri);
            node.bytes = Uint8Array.from([...bytes, ...node.bytes.slice(bytes.length)]);
        }
    }
    class Directory {
        static pickDirectoryAsync = jest.fn();
        static on(provider) {
            return new Directory(`content://${provider}/tree`).createDirectory('Hikes');
        }
        constructor(uri) {
            this.uri = uri;
        }
        get exists() {
            return nodes.has(this.uri);
        }
        children = () => [...nodes.values()].filter((node) => node.parent === this.uri);
        list = () => this.children().map(({ Type, uri }) => new Type(uri));
        info() {
            return { files: this.children().map((node) => node.name) };
        }
        add(Type, wanted) {
            const name = this.info().files.includes(wanted) ? `${wanted} (1)` : wanted;
            const uri = `${this.uri}/${made++}`;
            nodes.set(uri, { Type, uri, name, parent: this.uri, bytes: [] });
            return new Type(uri);
        }
        createFile = (name) => this.add(File, name);
        createDirectory = (name) => this.add(Directory, name);
        delete = () => nodes.delete(this.uri);
    }
    return { File, Directory };
});

let root, keyValues;
const open = () => folderSyncStore(pickedFolder(keyValues));

beforeEach(async () => {
    const values = new Map();
    keyValues = {
        getItem: async (key) => values.get(key) ?? null,
        setItem: async (key, value) => values.set(key, value),
    };
    root = Directory.on('org.nextcloud.documents');
    Directory.pickDirectoryAsync.mockResolvedValue(root);
    expect(await open().connect()).toBe('connected');
});

test('finds its files by name after a restart, and writes a version again without a tail', async () => {
    await open().put('a', new Uint8Array([1, 2, 3]), 1, 'phone');
    const store = open();
    expect(await store.list()).toEqual([
        { id: 'a', updatedAt: 1, deviceId: 'phone', deleted: false },
    ]);
    await store.put('a', new Uint8Array([9]), 1, 'phone');
    await store.list();
    expect(await store.get('a')).toEqual(new Uint8Array([9]));
});

test('spreads files over small subfolders, and leaves the hiker’s own alone', async () => {
    root.createDirectory('Receipts').createFile('hut.pdf');
    const store = open();
    await store.list();
    for (let id = 0; id < 120; id++) await store.put(`${id}`, new Uint8Array(1), 1, 'phone');
    expect(root.list().map((shelf) => shelf.list().length)).toEqual([1, 50, 50, 20]);
    expect(await open().list()).toHaveLength(120);
});

test('does not trust a listing that changed while it was read', async () => {
    const store = open();
    for (const id of ['a', 'b']) await store.put(id, new Uint8Array(1), 1, 'phone');
    jest.spyOn(Directory.prototype, 'info').mockImplementationOnce(function () {
        this.list()[0].delete();
        this.createFile('a.2.tablet.item');
        return this.info();
    });
    await expect(store.list()).rejects.toThrow('syncUnreadable');
});

test('tells a cancelled choice and the phone’s own storage from a cloud folder', async () => {
    Directory.pickDirectoryAsync.mockRejectedValueOnce({ code: 'ERR_PICKER_CANCELLED' });
    expect(await open().connect()).toBe('cancelled');
    Directory.pickDirectoryAsync.mockResolvedValue(
        Directory.on('com.android.externalstorage.documents')
    );
    expect(await open().connect()).toBe('phoneOnly');
});

test('a folder that is gone is an error, not an empty cloud', async () => {
    root.delete();
    await expect(open().list()).rejects.toThrow('noFolder');
});
