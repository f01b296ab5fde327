import type { Mountain, TrailSegment } from '../catalog/model';
import type { Course } from '../course/model';
import { boundsOf, containsPoint, padBounds } from '../geo/bounds';
import { cumulativeM, interpolate, positionAlong, projectOnLine } from '../geo/line';
import { bearingDeg, lngLatOf, type LngLat, type Position } from '../geo/point';
import { createSnapper, type Snapper } from '../network/snap';
import { snowSeasonAt, type Season } from './seasons';

/** A route that comes this near the top of an active volcano is on it. */
export const VOLCANO_REACH_M = 2000;
const SUMMIT_REACH_M = 100;
/** A route follows a trail when it stays this near it for this far; a junction is not enough. */
const BESIDE_M = 25;
const FOLLOWED_M = 150;
const JUNCTION_M = 75;

const FUJI_TOP: LngLat = [138.7274, 35.3607];
/** Within this ring lie the summit trails, and neither the fifth stations nor Hōei-zan. */
const FUJI_UPPER_SLOPES_M = 2000;
const YOSHIDA_SEASON: Season = ['07-01', '09-10'];
const SHIZUOKA_SEASON: Season = ['07-10', '09-10'];

type NamedMountain = Pick<Mountain, 'name' | 'romaji'>;

/** What is dangerous about a route, whenever it is walked. */
export interface RouteHazards {
    /** The names of such stretches, which may be none; null if the route has no such stretch. */
    closed: string[] | null;
    expert: string[] | null;
    closedSummits: NamedMountain[];
    volcanoes: NamedMountain[];
    snowSeason: Season | null;
    /** When the route is usually open, if it climbs Fuji. */
    fujiSeason: Season | null;
}

/** One trail of each hazard that the line follows more closely than any of the `safeTrails`. */
function findFollowedTrails(
    line: readonly Position[],
    trails: readonly TrailSegment[],
    safeTrails: Snapper
): TrailSegment[] {
    const reach = padBounds(boundsOf(line), BESIDE_M);
    const besideM = new Map<string | null, number>();
    return trails.filter((trail) => {
        const soFarM = besideM.get(trail.hazardName) ?? 0;
        if (soFarM >= FOLLOWED_M) return false;
        const alongM = cumulativeM(trail.line);
        const lengthM = alongM[alongM.length - 1];
        const stepM = lengthM / Math.ceil(lengthM / BESIDE_M);
        let nearM = 0;
        for (let atM = stepM / 2; atM < lengthM; atM += stepM) {
            const point = positionAlong(trail.line, alongM, atM);
            if (!containsPoint(reach, point)) continue;
            const { index, fraction, distanceM } = projectOnLine(line, point);
            if (distanceM > BESIDE_M) {
                // No point before that can be beside the line.
                atM += Math.floor((distanceM - BESIDE_M) / stepM) * stepM;
                continue;
            }
            const onLine = interpolate(line[index], line[index + 1], fraction);
            if (!safeTrails.nearest(onLine, distanceM, () => true)) nearM += stepM;
        }
        // The mouths of several side trails must not add up to a stretch.
        if (nearM < Math.min(lengthM - stepM / 2, JUNCTION_M)) return false;
        besideM.set(trail.hazardName, soFarM + nearM);
        return soFarM + nearM >= FOLLOWED_M;
    });
}

function stretchNames(course: Course, trails: readonly TrailSegment[], flag: 'closed' | 'expert') {
    const flagged = trails.filter((trail) => trail[flag]);
    const safeTrails = createSnapper(
        flagged.length > 0 ? trails.filter((trail) => !trail[flag]) : []
    );
    const found = [
        ...course.stretches.filter((stretch) => stretch[flag]),
        ...findFollowedTrails(course.line, flagged, safeTrails),
    ];
    if (found.length === 0) return null;
    return [...new Set(found.flatMap(({ hazardName }) => hazardName ?? []))];
}

function fujiSeasonOf(line: readonly Position[]): Season | null {
    if (projectOnLine(line, FUJI_TOP).distanceM > FUJI_UPPER_SLOPES_M) return null;
    const onNorthSide = (end: Position) => (bearingDeg(FUJI_TOP, end) + 60) % 360 < 120;
    return [line[0], line[line.length - 1]].every(onNorthSide) ? YOSHIDA_SEASON : SHIZUOKA_SEASON;
}

/**
 * Holds a route against the mountains and trails around it, so that a closure listed after a plan
 * was saved, or under a line from a file, is found too.
 */
export function hazardsOf(
    course: Course,
    around: { mountains: readonly Mountain[]; trails: readonly TrailSegment[] }
): RouteHazards {
    const { line } = course;
    const isWithin = (reachM: number) => (mountain: Mountain) =>
        projectOnLine(line, lngLatOf(mountain)).distanceM <= reachM;
    const named = ({ name, romaji }: Mountain) => ({ name, romaji });
    const heights = line.some((position) => position[2] === null)
        ? around.mountains.filter(isWithin(SUMMIT_REACH_M)).map(({ elevationM }) => elevationM)
        : [];
    const highestM = line.reduce((top, [, , eleM]) => Math.max(top, eleM ?? 0), 0);
    return {
        closed: stretchNames(course, around.trails, 'closed'),
        expert: stretchNames(course, around.trails, 'expert') ?? (course.expert ? [] : null),
        closedSummits: around.mountains
            .filter((mountain) => mountain.summitClosed && isWithin(SUMMIT_REACH_M)(mountain))
            .map(named),
        volcanoes: around.mountains
            .filter(({ activeVolcano }) => activeVolcano)
            .filter((peak) => peak.id === course.mountainId || isWithin(VOLCANO_REACH_M)(peak))
            .sort((a, b) => b.fame - a.fame)
            .map(named),
        snowSeason: snowSeasonAt(Math.max(highestM, ...heights), line[0][1]),
        fujiSeason: fujiSeasonOf(line),
    };
}
