import { UNITS_PER_DEGREE } from '@yamashiori/core/catalog/grid';
import type { TrailSegment } from '@yamashiori/core/catalog/model';
import { distanceM, type LngLat, type Position } from '@yamashiori/core/geo/point';
import { lineOfLeg, positionOfSpot, type TrailSpot } from '@yamashiori/core/network/leg';
import { groupBy } from '../collections';

/** From no road at all up to a through road. */
export const ROAD_CLASSES = ['none', 'track', 'service', 'minor', 'major'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** A segment, with what only the builder needs to know. Ways meet where their ends coincide. */
export interface Way extends TrailSegment {
    name: string | null;
    road: RoadClass;
    /** Which maps show it. A path on only one of them is more often disused or unofficial. */
    mappedBy: 'both' | 'osm' | 'gsi';
    /** A bridge or a tunnel. */
    offGround: boolean;
}

export function wayAlong(line: Position[], traits: Partial<Way> = {}): Way {
    return {
        id: 0,
        fromNode: 0,
        toNode: 0,
        kind: traits.kind ?? 'path',
        closed: traits.closed ?? false,
        expert: traits.expert ?? false,
        oneWay: traits.oneWay ?? false,
        hazardName: traits.hazardName ?? null,
        name: traits.name ?? null,
        road: traits.road ?? 'none',
        mappedBy: traits.mappedBy ?? 'both',
        offGround: traits.offGround ?? false,
        line,
    };
}

export const isFootpath = ({ kind }: TrailSegment) => kind === 'path' || kind === 'chain';

const units = (degrees: number) => Math.round(degrees * UNITS_PER_DEGREE);

/** Equal for points that the catalog would store as one. */
export const pointKey = (point: LngLat) => units(point[0]) * 2 ** 24 + units(point[1]);

export function onGrid(point: LngLat, eleM: number | null): Position {
    return [
        units(point[0]) / UNITS_PER_DEGREE,
        units(point[1]) / UNITS_PER_DEGREE,
        eleM && Math.round(eleM),
    ];
}

export function gridPositionOf(spot: TrailSpot): Position {
    const position = positionOfSpot(spot);
    return onGrid(position, position[2]);
}

export function lengthOf(line: readonly LngLat[]): number {
    let metres = 0;
    for (let i = 1; i < line.length; i++) metres += distanceM(line[i - 1], line[i]);
    return metres;
}

/** Gives each way its index as its id, and numbers their ends from 0. Returns the nodes by key. */
export function numberWays(ways: readonly Way[]): Map<number, number> {
    const nodes = new Map<number, number>();
    const nodeAt = (position: Position) => {
        const key = pointKey(position);
        let node = nodes.get(key);
        if (node === undefined) nodes.set(key, (node = nodes.size));
        return node;
    };
    ways.forEach((way, index) => {
        way.id = index;
        way.fromNode = nodeAt(way.line[0]);
        way.toNode = nodeAt(way.line[way.line.length - 1]);
    });
    return nodes;
}

/** Splits ways so that each spot becomes an end. */
export function cutWays(ways: readonly Way[], spots: readonly TrailSpot[]): Way[] {
    const spotsOn = groupBy(spots, (spot) => spot.segment);
    return ways.flatMap((segment) => {
        const cuts = spotsOn.get(segment)?.map((spot) => spot.at);
        if (!cuts) return segment;
        const ends = [0, ...cuts, segment.line.length - 1].sort((a, b) => a - b);
        return ends.slice(1).flatMap((to, i) => {
            const line = lineOfLeg({ segment, from: ends[i], to })
                .map((position) => onGrid(position, position[2]))
                .filter(
                    (at, index, all) => index === 0 || pointKey(at) !== pointKey(all[index - 1])
                );
            return line.length > 1 ? wayAlong(line, segment) : [];
        });
    });
}
