import { pacer, type Pacing } from '@yamashiori/core/formats/pacing';
import { padBounds, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { outingsOf, type Outing, type PlacedPhoto } from '@yamashiori/core/photos/outings';
import { GOAL_M, NEAR_M, surveyor } from '@yamashiori/core/photos/surroundings';
import { DAY_MS, japanDate, japanInstant } from '@yamashiori/core/time/japanTime';
import type { Catalog } from '../../storage/catalog/catalog';
import type { DatedPhoto, PositionReader } from './libraryReader';

const CELL_DEG = 0.04;
const CELLS_KEPT = 64;

/** Looks round a point, loading the catalog by cells and keeping those last used. */
function catalogSurveyor(catalog: Catalog) {
    const cells = new Map<string, ReturnType<typeof surveyor>>();

    async function load(west: number, south: number) {
        const cell: LngLatBounds = [west, south, west + CELL_DEG, south + CELL_DEG];
        return surveyor(
            await catalog.mountainsIn(padBounds(cell, GOAL_M)),
            await catalog.trailsIn(padBounds(cell, NEAR_M))
        );
    }

    return async ({ lon, lat }: { lon: number; lat: number }) => {
        const [column, row] = [Math.floor(lon / CELL_DEG), Math.floor(lat / CELL_DEG)];
        const key = `${column} ${row}`;
        const survey = cells.get(key) ?? (await load(column * CELL_DEG, row * CELL_DEG));
        cells.delete(key);
        cells.set(key, survey);
        if (cells.size > CELLS_KEPT) cells.delete([...cells.keys()][0]);
        return survey([lon, lat]);
    };
}

function byJapaneseDay(photos: readonly DatedPhoto[]): DatedPhoto[][] {
    const days: DatedPhoto[][] = [];
    let dayEndsAt = -Infinity;
    for (const photo of photos) {
        if (photo.takenAt >= dayEndsAt) {
            dayEndsAt = japanInstant(japanDate(photo.takenAt)) + DAY_MS;
            days.push([]);
        }
        days[days.length - 1].push(photo);
    }
    return days;
}

/** The hikes in a library, latest first. Only a day that comes near the hills is read in full. */
export async function findOutings(
    catalog: Catalog,
    positions: PositionReader,
    photos: readonly DatedPhoto[],
    pacing: Pacing
): Promise<Outing[]> {
    const survey = catalogSurveyor(catalog);
    const pace = pacer(pacing);
    const outings: Outing[] = [];
    let done = 0;

    async function comesNear(day: DatedPhoto[]) {
        for (const position of await positions.probe(day)) if (await survey(position)) return true;
        return false;
    }

    for (const day of byJapaneseDay(photos).reverse()) {
        const placed: PlacedPhoto[] = [];
        for (const photo of (await comesNear(day)) ? day : []) {
            const position = await positions.of(photo);
            const surroundings = position && (await survey(position));
            if (surroundings) placed.push({ ...photo, ...position, ...surroundings });
            await pace(done / photos.length);
        }
        outings.push(...outingsOf(placed));
        done += day.length;
        await pace(done / photos.length);
    }
    return outings;
}
