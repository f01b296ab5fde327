import { extendStretches, FOOTPATH, type Path } from '../course/path';
import { cumulativeM, interpolate } from '../geo/line';
import { distanceM, type Position } from '../geo/point';
import type { Snap } from '../network/snap';
import type { Area } from './area';
import { DOUBT_M, ON_TRAIL_M } from './ways';

/** Short enough that no step jumps over a hazard, or over a hill whose height is wanted. */
const LONGEST_STEP_M = 40;
/** A drawn route cuts the corners of a ridge, and must be warned of it all the same. */
const NEAR_HAZARD_M = 80;
/** Less than this along a hazard is a rest at its junction, or a crossing. */
const LEAST_HAZARD_M = 40;

const isHazard = (snap: Snap | null) => !!snap && (snap.segment.closed || snap.segment.expert);

function withShortSteps(line: readonly Position[]): Position[] {
    const dense = line.slice(0, 1);
    for (let i = 1; i < line.length; i++) {
        const steps = Math.ceil(distanceM(line[i - 1], line[i]) / LONGEST_STEP_M);
        for (let step = 1; step < steps; step++)
            dense.push(interpolate(line[i - 1], line[i], step / steps));
        dense.push(line[i]);
    }
    return dense;
}

/** A point that may be on either of two trails is on the ordinary one. */
function trailUnder(area: Area, point: Position): Snap | null {
    const snaps = area.snapper.within(point, NEAR_HAZARD_M, () => true);
    const maxDistanceM = Math.min(ON_TRAIL_M, (snaps[0]?.distanceM ?? 0) + DOUBT_M);
    const snap =
        snaps.find((each) => each.distanceM <= maxDistanceM && !isHazard(each)) ?? snaps[0];
    return snap && (snap.distanceM <= ON_TRAIL_M || isHazard(snap)) ? snap : null;
}

function followsHazard(run: Snap[]): boolean {
    const { line } = run[0].segment;
    const enoughM = Math.min(LEAST_HAZARD_M, cumulativeM(line)[line.length - 1] / 2);
    return run.some(({ position }) => distanceM(run[0].position, position) >= enoughM);
}

function withoutBrushes(snaps: (Snap | null)[]): (Snap | null)[] {
    const kept = [...snaps];
    for (let first = 0; first < snaps.length; first++) {
        let end = first;
        while (isHazard(snaps[end])) end++;
        const run = snaps.slice(first, end).filter((snap) => snap !== null);
        if (end > first && !followsHazard(run)) kept.fill(null, first, end);
        first = end;
    }
    return kept;
}

/**
 * A recorded or drawn line with the sorts of trail that lie beneath it, closed ones included, and
 * the height of that trail at each vertex. The line itself is not moved.
 */
export function trailsBeneath(area: Area, drawn: readonly Position[]) {
    const path: Path = { line: withShortSteps(drawn), stretches: [] };
    const snaps = path.line.map((point) => trailUnder(area, point));
    withoutBrushes(snaps).forEach((snap, index) =>
        extendStretches(path.stretches, snap?.segment ?? FOOTPATH, index)
    );
    return { path, heightsM: snaps.map((snap) => snap?.position[2] ?? null) };
}

/** A shorter distance against one-way trails is position error. */
const MIN_CONTRAFLOW_M = 100;

/** Whether `line` runs against the direction of one-way trails beneath it. */
export function opposesOneWayTrail(area: Area, line: readonly Position[]): boolean {
    const snaps = withShortSteps(line).map((point) => area.snapper.nearest(point, ON_TRAIL_M));
    let contraflowM = 0;
    for (let i = 1; i < snaps.length; i++) {
        const [from, to] = [snaps[i - 1], snaps[i]];
        if (from?.segment.oneWay && from.segment === to?.segment && to.at < from.at) {
            contraflowM += distanceM(from.position, to.position);
        }
    }
    return contraflowM >= MIN_CONTRAFLOW_M;
}
