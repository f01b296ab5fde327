import Flatbush from 'flatbush';
import type { TrailSegment } from '../catalog/model';
import { boundsAround, boundsOf } from '../geo/bounds';
import { projectOnLine } from '../geo/line';
import type { LngLat, Position } from '../geo/point';
import { positionOfSpot, type TrailSpot } from './leg';

export interface Snap extends TrailSpot {
    position: Position;
    /** From the point that was asked for. */
    distanceM: number;
}

type SegmentTest = (segment: TrailSegment) => boolean;

/** Finds trails near a point. Closed ones are passed over unless `accepts` says otherwise. */
export interface Snapper {
    /** The nearest point of each segment in reach, nearest first. */
    within(point: LngLat, radiusM: number, accepts?: SegmentTest): Snap[];
    nearest(point: LngLat, radiusM: number, accepts?: SegmentTest): Snap | null;
}

const isOpen: SegmentTest = (segment) => !segment.closed;

export const boxOfSegment = ({ line }: TrailSegment) => boundsOf(line);

export function createSnapper(segments: readonly TrailSegment[], boxOf = boxOfSegment): Snapper {
    if (segments.length === 0) return { within: () => [], nearest: () => null };
    const boxes = new Flatbush(segments.length);
    for (const segment of segments) boxes.add(...boxOf(segment));
    boxes.finish();

    const within: Snapper['within'] = (point, radiusM, accepts = isOpen) => {
        const snaps: Snap[] = [];
        for (const found of boxes.search(...boundsAround(point, radiusM))) {
            const segment = segments[found];
            if (!accepts(segment)) continue;
            const { index, fraction, distanceM } = projectOnLine(segment.line, point);
            if (distanceM > radiusM) continue;
            const at = index + fraction;
            snaps.push({ segment, at, position: positionOfSpot({ segment, at }), distanceM });
        }
        return snaps.sort((a, b) => a.distanceM - b.distanceM || a.segment.id - b.segment.id);
    };
    return { within, nearest: (...query) => within(...query)[0] ?? null };
}
