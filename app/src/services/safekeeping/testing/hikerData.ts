import type { Checkpoint, Course } from '@yamashiori/core/course/model';
import { newItinerary } from '@yamashiori/core/plan/itinerary';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import type { Track } from '@yamashiori/core/track/model';
import type { Services } from '../../createServices';

const START = Date.parse('2025-07-20T08:00:00+09:00');

export const TRACK: Track = [
    [
        { t: START, lat: 35.632471234567, lon: 139.269912345678, ele: 190.25 },
        { t: START + 60_000, lat: 35.632, lon: 139.269, ele: null },
    ],
    [{ t: null, lat: 35.6251, lon: 139.2436, ele: 599 }],
];

const waypoint = (lineIndex: number): Checkpoint => ({
    id: `point-${lineIndex}`,
    name: null,
    kind: 'waypoint',
    mountainId: null,
    lat: 35.625,
    lon: 139.25 + lineIndex / 64,
    eleM: null,
    lineIndex,
    segMinutes: 30 * lineIndex,
});

const COURSE: Course = {
    id: 'short-walk',
    source: 'gpx',
    shape: 'traverse',
    mountainId: null,
    title: 'A short walk',
    titleRomaji: null,
    startTrailheadId: null,
    endTrailheadId: null,
    startName: null,
    endName: null,
    via: null,
    distanceM: 1400,
    gainM: null,
    lossM: null,
    courseTimeMin: 30,
    constant: null,
    difficulty: null,
    expert: false,
    publisher: null,
    line: [0, 1].map(waypoint).map(({ lon, lat }) => [lon, lat, null]),
    checkpoints: [0, 1].map(waypoint),
    stretches: [],
};

export function addHike({ records, adapters }: Services, { ignoreLimit = false } = {}) {
    const summit = { mountainId: null, name: '高尾山', romaji: 'Takao-san', elevationM: 599 };
    const hike = {
        ...UNKNOWN_FACTS,
        id: adapters.ids.uuid(),
        source: 'gpx' as const,
        date: '2025-07-20',
        name: '高尾山 🗻',
        note: 'Two lines,\n"quoted"',
        distanceM: 3800,
        mountains: [{ ...summit, summited: true, summitAt: null }],
    };
    return records.add(hike, TRACK, { ignoreLimit });
}

/** Different for each id, and with every byte value in it, newlines and zeros included. */
const contentOf = (id: string, length: number) =>
    Uint8Array.from({ length }, (_, index) => index + id.charCodeAt((index >> 8) % id.length));

export async function addPhoto({ storage, adapters }: Services, recordId: string, size = 700) {
    const id = adapters.ids.uuid();
    await adapters.files.write(storage.photos.pathOf(id), contentOf(id, size));
    return storage.photos.save({ id, recordId, takenAt: START });
}

async function addMemo({ storage, adapters }: Services, recordId: string) {
    const id = adapters.ids.uuid();
    await adapters.files.write(storage.memos.pathOf(id), contentOf(id, 512));
    const place = { lat: 35.63, lon: 139.26 };
    return storage.memos.save({
        id,
        recordId,
        at: START,
        durationMs: 4000,
        ...place,
        transcript: '水場',
    });
}

export const addPlan = ({ plans }: Services, name = '夏の計画') =>
    plans.add(newItinerary(COURSE, START), name);

export async function addOneOfEach(services: Services) {
    const record = await addHike(services);
    return {
        record,
        photo: await addPhoto(services, record.id),
        memo: await addMemo(services, record.id),
        plan: await addPlan(services),
    };
}

/** Every item and tombstone on a phone by its id, with its track or the bytes of its file. */
export async function everythingIn({ storage, planStorage, adapters: { files } }: Services) {
    const { records, photos, memos } = storage;
    const fileAt = async (path: string) => (await files.read(path)).join();
    const kinds = [
        { items: records.table, attached: records.track },
        { items: photos.table, attached: (id: string) => fileAt(photos.pathOf(id)) },
        { items: memos.table, attached: (id: string) => fileAt(memos.pathOf(id)) },
        { items: planStorage, attached: () => null },
    ];
    const everything: Record<string, object> = {};
    for (const { items, attached } of kinds) {
        for (const version of await items.versions()) {
            const item = await items.get(version.id);
            everything[version.id] = {
                ...version,
                ...item,
                attached: item && (await attached(item.id)),
            };
        }
    }
    return everything;
}
