import type { ListedCourse } from '../course/model';
import type { Mountain, Place } from './model';

/** Stores an object as a JSON array of its values, a third of the size that its keys would make. */
function rowCodec<Row>(order: Record<keyof Row, true>) {
    const keys = Object.keys(order) as (keyof Row)[];
    return {
        encode(row: Row): string {
            const values = keys.map((key) => row[key]);
            // Only the last key can be optional. It is omitted when undefined.
            if (values[values.length - 1] === undefined) values.pop();
            return JSON.stringify(values);
        },
        decode(text: string): Row {
            const values: Row[keyof Row][] = JSON.parse(text);
            const row = {} as Row;
            for (let i = 0; i < keys.length; i++) row[keys[i]] = values[i];
            return row;
        },
    };
}

export const mountainRow = rowCodec<Mountain>({
    id: true,
    name: true,
    reading: true,
    romaji: true,
    aliases: true,
    prefectures: true,
    lat: true,
    lon: true,
    elevationM: true,
    listIds: true,
    notable: true,
    fame: true,
    courseCount: true,
    hikersTop: true,
    summitRadiusM: true,
    summitClosed: true,
    activeVolcano: true,
});

export const placeRow = rowCodec<Place>({
    id: true,
    kind: true,
    name: true,
    reading: true,
    lat: true,
    lon: true,
    eleM: true,
    onPublicRoad: true,
});

type FromMountain = 'id' | 'mountainId' | 'title' | 'titleRomaji';
type End = Pick<ListedCourse, 'endTrailheadId' | 'endName'>;

const storedCourse = rowCodec<Omit<ListedCourse, FromMountain | keyof End> & { end: End | null }>({
    source: true,
    shape: true,
    startTrailheadId: true,
    startName: true,
    end: true,
    via: true,
    distanceM: true,
    gainM: true,
    lossM: true,
    courseTimeMin: true,
    constant: true,
    difficulty: true,
    expert: true,
    publisher: true,
    rank: true,
    featured: true,
});

/** Leaves out what the course's mountain tells, and an end that is the start again. */
export const courseRow = {
    encode({ endTrailheadId, endName, ...course }: ListedCourse): string {
        const end = endTrailheadId === course.startTrailheadId ? null : { endTrailheadId, endName };
        return storedCourse.encode({ ...course, end });
    },
    decode(id: string, text: string, mountain: Mountain): ListedCourse {
        const { end, ...course } = storedCourse.decode(text);
        return {
            id,
            mountainId: mountain.id,
            title: mountain.name,
            titleRomaji: mountain.romaji,
            ...course,
            ...(end ?? { endTrailheadId: course.startTrailheadId, endName: course.startName }),
        };
    },
};
