import { landmarksOf } from '@yamashiori/core/course/landmark';
import { pacer } from '@yamashiori/core/formats/pacing';
import {
    boundsOf,
    containsBounds,
    padBounds,
    type LngLatBounds,
} from '@yamashiori/core/geo/bounds';
import { cumulativeM, positionAlong } from '@yamashiori/core/geo/line';
import type { LngLat, Position } from '@yamashiori/core/geo/point';
import { createArea, measureTrails, type Area } from '@yamashiori/core/routing/area';
import type { Catalog } from '../../storage/catalog/catalog';
import { readAhead } from './readAhead';

/** Holds every trail that touches its box. */
export type BoxedArea = Area & { box: LngLatBounds };

/** Loaded beyond what was asked for, so that the next tap or fix nearby needs no loading. */
const SPARE_M = 1000;
const AREAS_KEPT = 3;
const CORRIDOR_STEP_M = 4000;
const CORRIDOR_MARGIN_M = 200;

/** Loads the parts of the catalog that routing needs, and keeps the latest few. */
export function createAreas(catalog: Catalog) {
    let latest: BoxedArea[] = [];

    async function load(boxes: LngLatBounds[]): Promise<Area> {
        async function gather<Item extends { id: unknown }>(
            itemsIn: (bounds: LngLatBounds) => Promise<Item[]>
        ) {
            const found = new Map<unknown, Item>();
            for (const box of boxes)
                for (const item of await itemsIn(box)) found.set(item.id, item);
            return [...found.values()];
        }
        return createArea(
            await gather((box) => catalog.trailsIn(box)),
            await gather((box) => catalog.placesIn(box)),
            await gather((box) => catalog.mountainsIn(box))
        );
    }

    /** At least the box round some points, with a margin. */
    async function around(points: readonly LngLat[], marginM: number): Promise<BoxedArea> {
        const wanted = padBounds(boundsOf(points), marginM);
        const box = padBounds(wanted, SPARE_M);
        const area = latest.find((each) => containsBounds(each.box, wanted)) ?? {
            ...(await load([box])),
            box,
        };
        latest = [area, ...latest.filter((each) => each !== area)].slice(0, AREAS_KEPT);
        return area;
    }

    return {
        around,
        /** Gives the screen turns as it loads. Not for a hike: timers stop in a pocket. */
        async gentlyAround(points: readonly LngLat[], marginM: number) {
            const box = padBounds(boundsOf(points), marginM + SPARE_M);
            const pause = pacer({});
            await readAhead(catalog, box);
            await measureTrails(await catalog.trailsIn(box));
            await pause(0);
            const area = await around(points, marginM);
            await pause(0);
            area.router();
            await pause(0);
            return area;
        },
        async landmarksAround(line: readonly LngLat[]) {
            const bounds = padBounds(boundsOf(line), SPARE_M);
            return landmarksOf(await catalog.placesIn(bounds), await catalog.mountainsIn(bounds));
        },
        /** Only what lies beside a line, however far that runs. */
        along(line: readonly Position[]): Promise<Area> {
            const alongM = cumulativeM(line);
            const boxes: LngLatBounds[] = [];
            const endM = alongM[line.length - 1] + CORRIDOR_STEP_M;
            for (let atM = 0; atM < endM; atM += CORRIDOR_STEP_M) {
                const centre = boundsOf([positionAlong(line, alongM, atM)]);
                boxes.push(padBounds(centre, CORRIDOR_STEP_M / 2 + CORRIDOR_MARGIN_M));
            }
            return load(boxes);
        },
    };
}

export type Areas = ReturnType<typeof createAreas>;
