import type { Mountain, Place } from '../catalog/model';
import type { LngLat } from '../geo/point';
import type { Checkpoint, CheckpointKind } from './model';

/** Something that becomes a checkpoint of a course that passes it. */
export interface Landmark {
    name: string | null;
    kind: CheckpointKind;
    lat: number;
    lon: number;
    /** A surveyed height. Without one the checkpoint takes that of the line. */
    eleM?: number;
    placeId?: string;
    mountainId?: string;
    onPublicRoad?: boolean;
    /** How near the line has to come. */
    radiusM: number;
    /** Listed however close to its neighbours it is. */
    essential: boolean;
}

const PLACE_RADIUS_M = 50;
/** A hut is mapped at the middle of its roof, and often stands a little off the through trail. */
const HUT_RADIUS_M = 100;
const SUMMIT_RADIUS_M = 75;

export function landmarkOfPlace({ id, name, kind, lat, lon, onPublicRoad }: Place): Landmark {
    const isHut = kind === 'hut';
    const radiusM = isHut ? HUT_RADIUS_M : PLACE_RADIUS_M;
    return { placeId: id, name, kind, lat, lon, onPublicRoad, radiusM, essential: isHut };
}

export function landmarkOfMountain(mountain: Mountain): Landmark {
    const { name, lat, lon, elevationM } = mountain.hikersTop ?? mountain;
    return {
        mountainId: mountain.id,
        name,
        kind: 'summit',
        lat,
        lon,
        eleM: elevationM,
        radiusM: mountain.summitRadiusM ?? SUMMIT_RADIUS_M,
        essential: mountain.listIds.length > 0 || mountain.notable,
    };
}

export const isClimbable = (mountain: Mountain) => !mountain.summitClosed || !!mountain.hikersTop;

export function landmarksOf(places: readonly Place[], mountains: readonly Mountain[]): Landmark[] {
    return [
        ...mountains.filter(isClimbable).map(landmarkOfMountain),
        ...places.map(landmarkOfPlace),
    ];
}

/** A point of no name, such as the end of a walk in mid-trail. */
export function bareLandmark([lon, lat]: LngLat): Landmark {
    return { name: null, kind: 'waypoint', lat, lon, radiusM: PLACE_RADIUS_M, essential: true };
}

export function landmarkOfCheckpoint(checkpoint: Checkpoint): Landmark {
    const { name, kind, lat, lon, eleM, mountainId } = checkpoint;
    const known = { eleM: eleM ?? undefined, mountainId: mountainId ?? undefined };
    return { ...bareLandmark([lon, lat]), ...known, name, kind };
}
