import { boundsAround, boundsOf, boundsOverlap } from '../geo/bounds';
import { indexAtOrBefore, projectOnLine } from '../geo/line';
import { distanceM, lngLatOf, type Position } from '../geo/point';
import type { Landmark } from './landmark';
import type { CheckpointKind } from './model';
import { SAME_POINT_M } from './path';

/** One visit to a landmark: how far along the line it comes nearest, and how near. */
export interface Passing {
    landmark: Landmark;
    atM: number;
    offM: number;
}

/** A line has left a landmark once it is this far outside its radius, so zigzags pass it once. */
const LEAVING_M = 40;
/** Checkpoints stay far enough apart to have a vertex each. */
const LEAST_GAP_M = 2 * SAME_POINT_M + 1;
/** The data often holds one hut or pass twice. */
const NAMESAKE_M = 200;

/** What tells a hiker most about where they are, first. */
const BY_WORTH: readonly CheckpointKind[] = [
    'summit',
    'hut',
    'waypoint',
    'pass',
    'ropeway',
    'station',
    'trailhead',
    'junction',
    'camp',
    'water',
    'bus',
    'parking',
];
const USEFUL_UNNAMED: readonly CheckpointKind[] = ['hut', 'pass', 'trailhead', 'junction', 'water'];

/** The catalog names a computed trailhead after anything within a kilometre, with 付近. */
const hasVicinityName = ({ placeId, name }: Landmark) => !!placeId && !!name?.endsWith('付近');

function visitsTo(landmark: Landmark, line: readonly Position[], alongM: Float64Array): Passing[] {
    const point = lngLatOf(landmark);
    const leftM = landmark.radiusM + LEAVING_M;
    const visits: Passing[] = [];
    let visit: Passing | null = null;
    for (let i = 0; i < line.length - 1;) {
        const awayM = distanceM(line[i], point);
        if (awayM > leftM) visit = null;
        const { fraction, distanceM: offM } = projectOnLine(line, point, i, i + 1);
        if (offM <= landmark.radiusM && (!visit || offM < visit.offM - 0.01)) {
            const atM = alongM[i] + (alongM[i + 1] - alongM[i]) * fraction;
            if (visit) visits.pop();
            visits.push((visit = { landmark, atM, offM }));
        }
        // The line cannot be near again before it has run as far as it is away.
        i = Math.max(i + 1, indexAtOrBefore(alongM, alongM[i] + awayM - leftM));
    }
    return visits;
}

export function passingsOf(
    line: readonly Position[],
    alongM: Float64Array,
    landmarks: readonly Landmark[]
): Passing[] {
    const bounds = boundsOf(line);
    return landmarks
        .filter((mark) => boundsOverlap(bounds, boundsAround(lngLatOf(mark), mark.radiusM)))
        .flatMap((landmark) => visitsTo(landmark, line, alongM));
}

function byWorth({ landmark: a, offM }: Passing, { landmark: b, offM: otherOffM }: Passing) {
    return (
        Number(b.essential) - Number(a.essential) ||
        Number(b.name !== null) - Number(a.name !== null) ||
        BY_WORTH.indexOf(a.kind) - BY_WORTH.indexOf(b.kind) ||
        Math.round(offM - otherOffM)
    );
}

function repeats({ landmark, atM }: Passing, other: Passing): boolean {
    if (Math.abs(atM - other.atM) > NAMESAKE_M) return false;
    if (landmark.mountainId) return landmark.mountainId === other.landmark.mountainId;
    return landmark.name === null
        ? landmark.kind === other.landmark.kind
        : landmark.name === other.landmark.name;
}

/** The two ends with, between them, the essential passings and others that fill the gaps. */
export function spaceOut(start: Passing, end: Passing, passings: readonly Passing[]): Passing[] {
    const spacingM = Math.min(1000, Math.max(300, end.atM / 24));
    const chosen = [start, end];
    const isClear = (atM: number, gapM: number) =>
        atM > 0 && atM < end.atM && chosen.every((other) => Math.abs(other.atM - atM) >= gapM);

    for (const passing of [...passings].sort(byWorth)) {
        const { essential, name, kind } = passing.landmark;
        if (chosen.some((other) => repeats(passing, other))) continue;
        if (!essential && hasVicinityName(passing.landmark)) continue;
        if (essential) {
            const atM = [0, -1, 1, -2, 2]
                .map((steps) => passing.atM + steps * (LEAST_GAP_M + 1))
                .find((nudgedM) => isClear(nudgedM, LEAST_GAP_M));
            if (atM !== undefined) chosen.push({ ...passing, atM });
        } else if (name !== null || USEFUL_UNNAMED.includes(kind)) {
            const share = kind === 'summit' ? 0.4 : name === null ? 1.5 : 1;
            if (isClear(passing.atM, spacingM * share)) chosen.push(passing);
        }
    }
    return chosen.sort((a, b) => a.atM - b.atM);
}
