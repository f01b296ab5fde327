import type { Mountain, Place, TrailSegment } from '@yamashiori/core/catalog/model';
import { pacer } from '@yamashiori/core/formats/pacing';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import { once } from '@yamashiori/core/once';
import { drawnLine, type DrawnLine } from '@yamashiori/core/tiles/drawnLine';
import { metresPerPoint } from '@yamashiori/core/tiles/mercator';
import type { Base } from '../base';
import { readAhead } from '../trails/readAhead';

/** Its line has only the detail that can be seen before the next zoom. */
export type DrawnTrail = Pick<TrailSegment, 'kind' | 'closed' | 'expert' | 'hazardName'> & {
    line: DrawnLine;
};

/** What a map shows of the catalog at one whole zoom. */
export interface Scenery {
    zoom: number;
    /** Best known first. */
    mountains: Mountain[];
    places: Place[];
    trails: DrawnTrail[];
}

const SHOWN_FROM = { localSummits: 8, trails: 10, pavedRoads: 11 };
const MOST_SUMMITS = 150;

export function createSceneryService({ catalog }: Base) {
    const famous = once(async () =>
        catalog.mountains((await catalog.mountainIds('all')).slice(0, MOST_SUMMITS))
    );
    const bestKnownIn = async (bounds: LngLatBounds) =>
        [...(await catalog.mountainsIn(bounds))]
            .sort((a, b) => b.fame - a.fame || b.elevationM - a.elevationM)
            .slice(0, MOST_SUMMITS);

    async function groundIn(bounds: LngLatBounds, zoom: number) {
        if (zoom < SHOWN_FROM.trails) return { places: [], trails: [] };
        const pause = pacer({});
        await readAhead(catalog, bounds);
        await pause(0);
        const segments = await catalog.trailsIn(bounds);
        const toleranceM = metresPerPoint(bounds[3], zoom);
        const trails: DrawnTrail[] = [];
        for (const { kind, closed, expert, hazardName, line } of segments) {
            if (kind === 'paved' && !closed && zoom < SHOWN_FROM.pavedRoads) continue;
            trails.push({ kind, closed, expert, hazardName, line: drawnLine(line, toleranceM) });
            if (trails.length % 1000 === 0) await pause(0);
        }
        return { places: await catalog.placesIn(bounds), trails };
    }

    return {
        async within(bounds: LngLatBounds, zoom: number): Promise<Scenery> {
            const isLocal = zoom >= SHOWN_FROM.localSummits;
            const mountains = await (isLocal ? bestKnownIn(bounds) : famous());
            return { zoom, mountains, ...(await groundIn(bounds, zoom)) };
        },
    };
}

export type SceneryService = ReturnType<typeof createSceneryService>;
