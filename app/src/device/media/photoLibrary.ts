import {
    addListener,
    Asset,
    AssetField,
    getPermissionsAsync,
    MediaType,
    presentPermissionsPicker,
    Query,
    requestPermissionsAsync,
    type PermissionResponse,
} from 'expo-media-library';
import { getAssetInfoAsync } from 'expo-media-library/legacy';
import type { PhotoAccess, PhotoLibrary } from '../../interfaces/media/photos';

function accessOf({ granted, canAskAgain, accessPrivileges }: PermissionResponse): PhotoAccess {
    if (accessPrivileges === 'limited') return 'limited';
    if (granted) return 'all';
    return canAskAgain ? 'unasked' : 'denied';
}

async function locationOf(id: string, unredacted: boolean) {
    // Only Android redacts, and only the older call, which takes the bare row id, asks it not to.
    const rowId = unredacted && /^content:.*\/(\d+)$/.exec(id)?.[1];
    return rowId ? (await getAssetInfoAsync(rowId)).location : new Asset(id).getLocation();
}

const access = async () => accessOf(await getPermissionsAsync(false, ['photo']));

export const photoLibrary: PhotoLibrary = {
    access,
    // Under limited access, Android would ask for a new selection on every request.
    requestAccess: async () =>
        (await access()) === 'limited'
            ? 'limited'
            : accessOf(await requestPermissionsAsync(false, ['photo'])),
    chooseMore: () => presentPermissionsPicker(['photo']),
    onChange: (listener) => void addListener(listener),
    async page({ offset, limit, taken }) {
        const images = new Query().eq(AssetField.MEDIA_TYPE, MediaType.IMAGE);
        const wanted = taken
            ? images.gte(AssetField.CREATION_TIME, taken[0]).lt(AssetField.CREATION_TIME, taken[1])
            : images;
        const rows = await wanted
            .orderBy(AssetField.CREATION_TIME)
            .limit(limit)
            .offset(offset)
            .exeForMetadata();
        return rows.map(({ id, creationTime }) => ({ id, takenAt: creationTime }));
    },
    async positionOf(id, unredacted) {
        const location = await locationOf(id, unredacted);
        return location ? { lat: location.latitude, lon: location.longitude } : null;
    },
    // An id is a ph:// or content:// address already, and asking for a file would download it.
    uriOf: async (id) => id,
};
