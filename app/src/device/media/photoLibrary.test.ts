import { getPermissionsAsync, Query, requestPermissionsAsync } from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library/legacy', () => ({
    getAssetInfoAsync: jest.fn(async () => ({ location: { latitude: 36, longitude: 138 } })),
}));
jest.mock('expo-media-library', () => {
    class Query {
        static calls = [];
        exeForMetadata = async () => [{ id: 'ph://a', creationTime: 5, filename: 'a.heic' }];
    }
    for (const method of ['eq', 'gte', 'lt', 'orderBy', 'limit', 'offset']) {
        Query.prototype[method] = function (...values) {
            Query.calls.push([method, ...values].join(' '));
            return this;
        };
    }
    return {
        Query,
        Asset: class {
            getLocation = async () => ({ latitude: 35, longitude: 139 });
        },
        AssetField: { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' },
        MediaType: { IMAGE: 'image' },
        getPermissionsAsync: jest.fn(),
        requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    };
});

test.each([
    ['all', { granted: true, accessPrivileges: 'all' }],
    ['limited', { granted: true, accessPrivileges: 'limited' }],
    ['unasked', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
])('reads access as %s', async (access, response) => {
    getPermissionsAsync.mockResolvedValue(response);
    expect(await photoLibrary.access()).toBe(access);
});

test('asks to read photos and nothing else, and not again once some are allowed', async () => {
    getPermissionsAsync.mockResolvedValue({ granted: true, accessPrivileges: 'limited' });
    expect(await photoLibrary.requestAccess()).toBe('limited');
    expect(requestPermissionsAsync).not.toHaveBeenCalled();

    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
    await photoLibrary.requestAccess();
    expect(requestPermissionsAsync).toHaveBeenCalledWith(false, ['photo']);
});

test('pages through the metadata of images, oldest first', async () => {
    const page = await photoLibrary.page({ offset: 2000, limit: 1000, taken: [1, 9] });
    expect(page).toEqual([{ id: 'ph://a', takenAt: 5 }]);
    expect(Query.calls).toEqual([
        'eq mediaType image',
        'gte creationTime 1',
        'lt creationTime 9',
        'orderBy creationTime',
        'limit 1000',
        'offset 2000',
    ]);
});

test('opens the unredacted file only on Android, where it downloads nothing', async () => {
    const android = 'content://media/external/images/media/42';
    expect(await photoLibrary.positionOf(android, false)).toEqual({ lat: 35, lon: 139 });
    expect(await photoLibrary.positionOf('ph://a/L0/001', true)).toEqual({ lat: 35, lon: 139 });
    expect(await photoLibrary.positionOf(android, true)).toEqual({ lat: 36, lon: 138 });
    expect(getAssetInfoAsync.mock.calls).toEqual([['42']]);
});
