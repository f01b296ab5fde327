import type { TrailSegment } from '@yamashiori/core/catalog/model';
import { distanceM, lngLatOf, type Position } from '@yamashiori/core/geo/point';
import type { TrailSpot } from '@yamashiori/core/network/leg';
import { createSnapper, type Snapper } from '@yamashiori/core/network/snap';
import { addTo } from '../collections';
import type { Located } from '../gazetteer/site';
import { snapToEnd } from './trailGraph';
import { cutWays, gridPositionOf, wayAlong, type Way } from './way';

/** A way reaches a summit if it meets one of these limits. Any other way passes below it. */
const SUMMIT_TOLERANCES = [
    { maxOffsetM: 30, maxDeficitM: 80 },
    { maxOffsetM: 75, maxDeficitM: 20 },
];
/** The correction falls linearly to zero at this distance from the summit. */
const BLEND_RADIUS_M = 120;

interface Summit extends Located {
    elevationM: number;
}

interface Correction {
    spot: TrailSpot;
    position: Position;
    elevationM: number;
    deficitM: number;
}

function findCorrection(snapper: Snapper, summit: Summit): Correction | null {
    const snap = snapper.nearest(lngLatOf(summit), BLEND_RADIUS_M);
    if (!snap) return null;
    const spot = snapToEnd(snap);
    const position = gridPositionOf(spot);
    const { elevationM } = summit;
    const deficitM = elevationM - (position[2] ?? elevationM);
    const reachesSummit = SUMMIT_TOLERANCES.some(
        ({ maxOffsetM, maxDeficitM }) => snap.distanceM <= maxOffsetM && deficitM <= maxDeficitM
    );
    return reachesSummit && deficitM > 0 ? { spot, position, elevationM, deficitM } : null;
}

function raiseVertex(vertex: Position, corrections: readonly Correction[]): Position {
    const [lon, lat, eleM] = vertex;
    if (eleM === null) return vertex;
    const heightsM = corrections.map(({ position, elevationM, deficitM }) => {
        const weight = 1 - distanceM(vertex, position) / BLEND_RADIUS_M;
        return Math.min(elevationM, eleM + deficitM * weight);
    });
    return [lon, lat, Math.round(Math.max(eleM, ...heightsM))];
}

/** The terrain model reads low on sharp tops. Raises the ways over a summit to its surveyed height. */
export function applySummitHeights(ways: readonly Way[], summits: readonly Summit[]): Way[] {
    const snapper = createSnapper(ways);
    const correctionsByWay = new Map<TrailSegment, Correction[]>();
    for (const correction of summits.flatMap((summit) => findCorrection(snapper, summit) ?? [])) {
        for (const { segment } of snapper.within(correction.position, BLEND_RADIUS_M, () => true))
            addTo(correctionsByWay, segment, correction);
    }
    return ways.flatMap((way) => {
        const corrections = correctionsByWay.get(way);
        if (!corrections) return way;
        const spots = corrections.map(({ spot }) => spot);
        return cutWays([way], spots).map((part) => {
            const line = part.line.map((vertex) => raiseVertex(vertex, corrections));
            return wayAlong(line, part);
        });
    });
}
