import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { documents } from './documents';
import { files } from './files';
import { disk } from './testing/fileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./testing/fileSystem').fileSystem);
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({}));
jest.mock('react-native', () => ({ Platform: {}, Linking: {} }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('../../assets/catalog.db', () => 1);
jest.mock('expo-asset', () => {
    const downloadAsync = async () => ({ localUri: 'file:///unpacked.db' });
    return { Asset: { fromModule: () => ({ hash: 'new', downloadAsync }) } };
});
jest.mock('expo-sqlite', () => ({
    openDatabaseAsync: async (name, _options, folder) => ({
        getAllAsync: async () => [`${folder}/${name}`],
    }),
}));

beforeEach(() => {
    disk.clear();
    disk.set('file://', 'folder').set('file:///documents', 'folder');
});

describe('the app’s folder', () => {
    test('makes missing parents, and a shorter file leaves no old tail', async () => {
        await files.write('a/b/file', Uint8Array.of(1, 2, 3));
        const writer = await files.openWriter('a/b/file');
        await writer.write(Uint8Array.of(9));
        await writer.close();
        expect(await (await files.openReader('a/b/file')).read(8)).toEqual(Uint8Array.of(9));
    });

    test('moves a file into a new folder, and over another', async () => {
        for (const byte of [1, 2]) {
            await files.write('partial', Uint8Array.of(byte));
            await files.move('partial', 'memos/one');
        }
        expect(await files.read('memos/one')).toEqual(Uint8Array.of(2));
        expect(await files.sizeOf('partial')).toBeNull();
    });

    test('removes a file, a folder or nothing', async () => {
        for (const path of ['maps/1/tile', 'maps/2/tile', 'maps/note']) {
            await files.write(path, Uint8Array.of(1));
        }
        for (const path of ['maps/1', 'maps/note', 'maps/missing']) await files.remove(path);
        expect(await files.list('maps')).toEqual(['2']);
        expect(await files.list('maps/1')).toEqual([]);
    });
});

describe('a file from outside', () => {
    test('keeps the name that the picker gives, and a cancel is no file', async () => {
        disk.set('file:///cache/3f2a', [1, 2]);
        getDocumentAsync
            .mockResolvedValueOnce({ assets: [{ uri: 'file:///cache/3f2a', name: '槍.gpx' }] })
            .mockResolvedValueOnce({ assets: null });
        expect(await documents.pick()).toMatchObject({ name: '槍.gpx', sizeBytes: 2 });
        expect(await documents.pick()).toBeNull();
    });

    test('is reported at launch and later, and other links are not', async () => {
        Linking.getInitialURL = async () => 'content://mail/first.gpx';
        Linking.addEventListener = jest.fn();
        const names = [];
        documents.onOpened(({ name }) => names.push(name));
        await Promise.resolve();
        const [, open] = Linking.addEventListener.mock.lastCall;
        for (const url of ['app.yamashiori://', 'file:///inbox/second.gpx']) open({ url });
        expect(names).toEqual(['first.gpx', 'second.gpx']);
    });
});

describe('the catalog', () => {
    async function launchOn(os) {
        Platform.OS = os;
        let catalog;
        jest.isolateModules(
            () => (catalog = jest.requireActual('./bundledCatalog').bundledCatalog)
        );
        return catalog.all('SELECT 1');
    }

    test.each(['ios', 'android'])('replaces an old or half-made copy on %s, once', async (os) => {
        disk.set('file:///unpacked.db', [7]);
        await files.write('catalog/old.db', Uint8Array.of(1));
        await files.write('catalog/partial', Uint8Array.of(1));
        expect(await launchOn(os)).toEqual(['file:///documents/catalog/new.db']);
        expect(await files.list('catalog')).toEqual(['new.db']);
        expect(disk.has('file:///unpacked.db')).toBe(os === 'ios');

        disk.set('file:///unpacked.db', [8]);
        await launchOn(os);
        expect(await files.read('catalog/new.db')).toEqual(Uint8Array.of(7));
    });

    test('stays out of an iPhone’s backup', async () => {
        disk.set('file:///unpacked.db', [7]);
        await launchOn('ios');
        expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenLastCalledWith('/documents/catalog');
    });
});
