import type { PhotoAccess, PhotoLibrary } from '@yamashiori/app/src/interfaces/media/photos';
import type { Conditions } from '../conditions';
import { observable } from '../observable';
import { geotag } from './geotag';
import { landscapeSvg } from './landscape';
import { SAMPLE_PHOTOS, type SamplePhoto } from './samplePhotos';

/** Under limited access, the hiker allows this many of the latest photos each time. */
const SELECTION = 12;

/** A photo library whose pictures are drawn when asked for, by `rasterise` from SVG to JPEG. */
export function simulatedLibrary(
    conditions: Conditions,
    rasterise: (svg: string) => Promise<Uint8Array>
) {
    const state = observable({
        asked: false,
        limited: false,
        allowedCount: SELECTION,
        /** Originals are in the cloud, out of reach while offline. */
        inCloud: false,
        /** Positions read as 0, 0 unless the unredacted file is asked for. */
        redacted: false,
    });
    let photos: SamplePhoto[] = [];
    let indexOf = new Map<string, number>();
    const uris = new Map<string, string>();

    function fillWith(contents: SamplePhoto[]) {
        photos = [...contents].sort((a, b) => a.takenAt - b.takenAt);
        indexOf = new Map(photos.map(({ id }, index) => [id, index]));
        uris.clear();
    }
    fillWith(SAMPLE_PHOTOS);

    function find(id: string) {
        const index = indexOf.get(id);
        if (index === undefined || conditions.get().photosDenied) throw new Error(`No photo ${id}`);
        return { ...photos[index], index };
    }

    async function access(): Promise<PhotoAccess> {
        const { asked, limited } = state.get();
        if (!asked) return 'unasked';
        return conditions.get().photosDenied ? 'denied' : limited ? 'limited' : 'all';
    }

    async function draw(id: string): Promise<string> {
        const { index, takenAt, position } = find(id);
        const jpeg = await rasterise(landscapeSvg(index));
        const file = position ? geotag(jpeg, takenAt, position) : new Uint8Array(jpeg);
        return URL.createObjectURL(new Blob([file], { type: 'image/jpeg' }));
    }

    const library: PhotoLibrary = {
        access,
        requestAccess() {
            state.set({ asked: true });
            return access();
        },
        chooseMore: async () => state.set({ allowedCount: state.get().allowedCount + SELECTION }),
        onChange: (listener) => void state.subscribe(listener),
        async page({ offset, limit, taken }) {
            if (conditions.get().photosDenied) throw new Error('No permission to read photos');
            const { limited, allowedCount } = state.get();
            const allowed = limited ? photos.slice(-allowedCount) : photos;
            const wanted = taken
                ? allowed.filter(({ takenAt }) => takenAt >= taken[0] && takenAt < taken[1])
                : allowed;
            return wanted.slice(offset, offset + limit).map(({ id, takenAt }) => ({ id, takenAt }));
        },
        positionOf: async (id, unredacted) =>
            state.get().redacted && !unredacted ? { lat: 0, lon: 0 } : find(id).position,
        async uriOf(id) {
            if (state.get().inCloud && conditions.get().offline) {
                throw new Error('The original is in the cloud');
            }
            const uri = uris.get(id) ?? (await draw(id));
            uris.set(id, uri);
            return uri;
        },
    };
    return { ...library, state, fillWith };
}
