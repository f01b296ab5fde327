import type { TrailSegment } from '../catalog/model';
import { walkingMinutes } from '../course/walkingTime';
import { interpolate } from '../geo/line';
import type { Position } from '../geo/point';

/** A point on a trail. `at` counts its segment's vertices: 2.5 is halfway from vertex 2 to 3. */
export interface TrailSpot {
    segment: TrailSegment;
    at: number;
}

/** A walk over a segment or a part of it: against its line where `to` is less than `from`. */
export interface Leg {
    segment: TrailSegment;
    from: number;
    to: number;
}

/** An unbroken walk along trails. It has no legs if it ends where it starts. */
export interface Route {
    legs: Leg[];
    minutes: number;
}

export function positionOfSpot({ segment: { line }, at }: TrailSpot): Position {
    const index = Math.floor(at);
    return index === at ? line[index] : interpolate(line[index], line[index + 1], at - index);
}

/** The leg's vertices in walking order. */
export function lineOfLeg({ segment, from, to }: Leg): Position[] {
    const low = Math.min(from, to);
    const high = Math.max(from, to);
    const line = [
        positionOfSpot({ segment, at: low }),
        ...segment.line.slice(Math.floor(low) + 1, Math.ceil(high)),
        positionOfSpot({ segment, at: high }),
    ];
    return from <= to ? line : line.reverse();
}

export function minutesOver(legs: readonly Leg[]): number {
    return legs.reduce((sum, leg) => sum + walkingMinutes(lineOfLeg(leg), leg.segment.kind), 0);
}

export function mayWalk({ segment, from, to }: Leg): boolean {
    return from === to || (!segment.closed && (from < to || !segment.oneWay));
}

export function reverseLeg({ segment, from, to }: Leg): Leg {
    return { segment, from: to, to: from };
}
