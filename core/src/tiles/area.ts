import type { Course } from '../course/model';
import {
    boundsAround,
    boundsOf,
    boundsOverlap,
    containsBounds,
    joinBounds,
    padBounds,
    type LngLatBounds,
} from '../geo/bounds';
import { lngLatOf, type LngLat } from '../geo/point';
import { countTiles, tilesOnlyIn, type TilePyramid, type ZoomRange } from './tile';

/** Level 16 is the 1:25,000 sheet at walking scale; level 9 shows the whole district. */
export const AREA_ZOOMS: ZoomRange = [9, 16];

const SUMMIT_MARGIN_M = 3000;
const ROUTE_MARGIN_M = 1000;
/** About 60 km square: twice what a traverse of the whole Northern Alps needs. */
const MOST_TILES = 20_000;
/** A guess, used until the phone has tiles of its own to measure. */
const ASSUMED_TILE_BYTES = 60_000;

export type MapFailure = 'network' | 'server' | 'signIn' | 'storage' | 'noTiles' | 'lost';

export interface AreaRequest extends TilePyramid {
    name: string | null;
    romaji: string | null;
}

export interface MapArea extends AreaRequest {
    id: string;
    state: 'queued' | 'downloading' | 'ready' | 'failed';
    /** Why it failed; null in any other state. */
    failure: MapFailure | null;
    sizeBytes: number;
    /** From 0 to 1. */
    progress: number;
}

export type MappedCourse = Pick<
    Course,
    'line' | 'checkpoints' | 'mountainId' | 'title' | 'titleRomaji' | 'startName'
>;

export const isReady = ({ state }: MapArea) => state === 'ready';
export const isTooLarge = (pyramid: TilePyramid) => !(countTiles(pyramid) <= MOST_TILES);
export const summitBox = (summit: LngLat) => boundsAround(summit, SUMMIT_MARGIN_M);

/** The map that a course needs: 3 km round its summit, and 1 km round all of its line. */
export function boxForCourse({ line, checkpoints, mountainId }: MappedCourse): LngLatBounds {
    const summit =
        checkpoints.find((checkpoint) => mountainId && checkpoint.mountainId === mountainId) ??
        checkpoints.find(({ kind }) => kind === 'summit');
    const route = padBounds(boundsOf(line), ROUTE_MARGIN_M);
    return summit ? joinBounds(route, summitBox(lngLatOf(summit))) : route;
}

export function requestForCourse(course: MappedCourse): AreaRequest {
    return {
        name: course.title ?? course.startName,
        romaji: course.titleRomaji,
        bbox: boxForCourse(course),
        zooms: AREA_ZOOMS,
    };
}

/** Another route on the same mountain widens its area, and so takes no more of the free three. */
export function widenedOver(request: AreaRequest, areas: readonly AreaRequest[]): AreaRequest {
    const bbox = areas
        .filter(
            (area) =>
                area.name && area.name === request.name && boundsOverlap(area.bbox, request.bbox)
        )
        .reduce((joined, area) => joinBounds(joined, area.bbox), request.bbox);
    return isTooLarge({ ...request, bbox }) ? request : { ...request, bbox };
}

export function supersedes(wider: AreaRequest, area: AreaRequest): boolean {
    return wider.name === area.name && containsBounds(wider.bbox, area.bbox);
}

/** An area stays until the later one that supersedes it is ready, and the two count as one. */
export function countedAreas<Area extends AreaRequest>(oldestFirst: readonly Area[]): Area[] {
    return oldestFirst.filter(
        (area, index) => !oldestFirst.some((later, at) => at > index && supersedes(later, area))
    );
}

/** The size of the tiles that are not on the phone yet. */
export function estimateBytes(pyramid: TilePyramid, areas: readonly MapArea[]): number {
    const ready = areas.filter(isReady);
    const bytes = ready.reduce((sum, area) => sum + area.sizeBytes, 0);
    const tiles = ready.reduce((sum, area) => sum + countTiles(area), 0);
    return tilesOnlyIn(pyramid, ready).length * (tiles > 0 ? bytes / tiles : ASSUMED_TILE_BYTES);
}
