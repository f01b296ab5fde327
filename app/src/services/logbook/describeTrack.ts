import { walkingMinutes } from '@yamashiori/core/course/walkingTime';
import { boundsOf, padBounds } from '@yamashiori/core/geo/bounds';
import { SUMMIT_SEARCH_M, summitsPassed } from '@yamashiori/core/record/summits';
import { japanDate } from '@yamashiori/core/time/japanTime';
import { linesOf, pointCount } from '@yamashiori/core/track/lines';
import { measureTrack } from '@yamashiori/core/track/measure';
import type { Track } from '@yamashiori/core/track/model';
import { walkedParts } from '@yamashiori/core/track/rides';
import { thinTrack } from '@yamashiori/core/track/thin';
import type { Catalog } from '../../storage/catalog/catalog';

/** Over shorter steps, the slope of a recording is mostly noise. */
const SLOPE_STEP_M = 40;

function standardMinutes(track: Track): number {
    const lines = linesOf(walkedParts(track));
    return Math.round(
        lines.reduce((sum, line) => sum + (line.length > 1 ? walkingMinutes(line, 'path') : 0), 0)
    );
}

export async function mountainsNear(catalog: Catalog, track: Track, marginM: number) {
    const points = linesOf(track).flat();
    return points.length > 0 ? catalog.mountainsIn(padBounds(boundsOf(points), marginM)) : [];
}

/** What a track says of its hike. Without times it has no date. */
export async function describeTrack(catalog: Catalog, track: Track) {
    const { distanceM, gainM, lossM, highestM, movingMin, startedAt, endedAt } =
        measureTrack(track);
    const coarse = thinTrack(track, SLOPE_STEP_M);
    return {
        date: startedAt === null ? null : japanDate(startedAt),
        startedAt,
        endedAt,
        distanceM: pointCount(track) > 0 ? distanceM : null,
        gainM,
        lossM,
        highestM,
        movingMin,
        standardMin: gainM === null ? null : standardMinutes(coarse),
        mountains: summitsPassed(track, await mountainsNear(catalog, coarse, SUMMIT_SEARCH_M)),
    };
}
