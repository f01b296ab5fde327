import type { TrailSegment } from '@yamashiori/core/catalog/model';
import { lngLatOf, type Position } from '@yamashiori/core/geo/point';
import { createSnapper, type Snap, type Snapper } from '@yamashiori/core/network/snap';
import { indexPoints, type Located } from '../gazetteer/site';
import type { ListedGap } from '../sources/curated';
import { densify } from './shape';
import { cutWays, gridPositionOf, numberWays, onGrid, pointKey, wayAlong, type Way } from './way';

/** Two maps draw one trail up to this far apart, so a gap no wider is a slip of the pen. */
const GAP_M = 30;
/** Two ways that both stop short of each other may be this far apart. */
const END_TO_END_M = 50;
/** A GSI line that leaves a mapped way and comes back, never farther off than this, is that way. */
const SAME_TRAIL_M = 80;

/** A listed gap is ignored if either of its points is farther than this from a way. */
const LISTED_GAP_SNAP_M = 10;

const anyWay = () => true;
const isAlongside = (snap: Snap | null) =>
    snap !== null && snap.at > 0 && snap.at < snap.segment.line.length - 1;

/** The parts of a GSI footpath that OpenStreetMap lacks, each ending within a gap of its ways. */
function missingParts(way: Way, osm: Snapper): Way[] {
    if (way.line.length < 2) return [];
    const line = densify(way.line, GAP_M).map((at) => onGrid(at, 0));
    const covered = line.map((at) => osm.nearest(at, GAP_M - 5, anyWay) !== null);
    const parts: Way[] = [];
    for (let from = covered.indexOf(false); from >= 0;) {
        const rejoins = covered.indexOf(true, from);
        const part = line.slice(Math.max(0, from - 1), rejoins < 0 ? undefined : rejoins + 1);
        const isRedrawn =
            from > 0 &&
            rejoins >= 0 &&
            part.slice(1, -1).every((at) => isAlongside(osm.nearest(at, SAME_TRAIL_M, anyWay)));
        if (!isRedrawn) parts.push(wayAlong(part, way));
        from = rejoins < 0 ? -1 : covered.indexOf(false, rejoins);
    }
    return parts;
}

export interface MendOptions {
    /** Trails that reach the same summit are joined across `END_TO_END_M`. */
    summits: readonly Located[];
    gaps: readonly ListedGap[];
}

/** Adds GSI's footpaths where there is no way, and joins each loose end to a way just beside it. */
export function mendWays(
    osmWays: readonly Way[],
    gsiWays: readonly Way[],
    { summits, gaps }: MendOptions
): Way[] {
    const findSummitsNear = indexPoints(summits);
    const osm = createSnapper(osmWays);
    const added = gsiWays.flatMap((way) => missingParts(way, osm));
    const gsi = createSnapper(added);
    const ways = [...osmWays, ...added];
    const degree = new Uint8Array(numberWays(ways).size);
    for (const { fromNode, toNode } of ways) {
        degree[fromNode]++;
        degree[toNode]++;
    }

    const isLooseEnd = (snap: Snap) =>
        !isAlongside(snap) &&
        degree[snap.at === 0 ? snap.segment.fromNode : snap.segment.toNode] === 1;
    const joints: Snap[] = [];
    const links: Way[] = [];
    const joined = new Set<number>();
    function join(way: Way, end: Position, farNode: number) {
        if (joined.has(pointKey(end))) return;
        const accepts = ({ id, closed, fromNode, toNode }: TrailSegment) =>
            !closed && !ways[id].offGround && fromNode !== farNode && toNode !== farNode;
        const isAtSummit = findSummitsNear({ lon: end[0], lat: end[1] }, END_TO_END_M).length > 0;
        const allowsWideGap = (snap: Snap) => isAtSummit || isLooseEnd(snap);
        const candidates = [osm, gsi].flatMap((map) => map.within(end, END_TO_END_M, accepts));
        const joint =
            candidates.find(({ distanceM }) => distanceM <= GAP_M) ??
            candidates.find(allowsWideGap);
        if (!joint) return;
        const target = gridPositionOf(joint);
        joints.push(joint);
        joined.add(pointKey(target));
        if (pointKey(target) !== pointKey(end))
            links.push(wayAlong([end, target], { ...way, oneWay: false }));
    }
    for (const way of ways) {
        if (way.kind === 'paved' || way.closed || way.offGround) continue;
        if (degree[way.fromNode] === 1) join(way, way.line[0], way.toNode);
        if (degree[way.toNode] === 1) join(way, way.line[way.line.length - 1], way.fromNode);
    }
    for (const { from, to } of gaps) {
        const ends = [from, to].flatMap(
            (point) => osm.nearest(lngLatOf(point), LISTED_GAP_SNAP_M) ?? []
        );
        if (ends.length < 2) continue;
        joints.push(...ends);
        links.push(wayAlong(ends.map(gridPositionOf)));
    }
    return [...cutWays(ways, joints), ...links];
}
