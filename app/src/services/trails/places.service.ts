import type { Mountain, Place, TrailSegment } from '@yamashiori/core/catalog/model';
import {
    landmarkOfMountain,
    landmarkOfPlace,
    type Landmark,
} from '@yamashiori/core/course/landmark';
import type { CheckpointKind } from '@yamashiori/core/course/model';
import { boundsAround } from '@yamashiori/core/geo/bounds';
import { distanceM, lngLatOf, type LngLat, type Position } from '@yamashiori/core/geo/point';
import { createSnapper } from '@yamashiori/core/network/snap';
import { landmarkUnder } from '@yamashiori/core/routing/stops';
import type { Base } from '../base';

/** A summit or place, with what tells it from its namesakes. */
export interface FoundPlace {
    key: string;
    landmark: Landmark;
    eleM: number | null;
    /** Itself if it is a summit, or else the best known one nearby. */
    mountain: Mountain | null;
}

export type MapFind = { place: FoundPlace } | { trail: TrailSegment; position: Position };

const MOST_RESULTS = 30;
/** Enough that the namesake near a route is among them. */
const CANDIDATES = 150;
const NEARBY_M = 15_000;
const SAME_MOUNTAIN_M = 5000;
const SAME_PLACE_M = 300;
const WIDEST_TAP_M = 3000;

/** A trailhead and the bus stop that it is named after are one result. */
const isFirstThere = (place: Place, _index: number, all: Place[]) =>
    place ===
    all.find(
        (other) =>
            other.name === place.name && distanceM(lngLatOf(other), lngLatOf(place)) < SAME_PLACE_M
    );

/** Finds summits, huts, trailheads and the like by name or on the map. */
export function createPlacesService({ catalog }: Base) {
    const ofMountain = (mountain: Mountain): FoundPlace => {
        const landmark = landmarkOfMountain(mountain);
        return { key: `summit:${mountain.id}`, landmark, eleM: mountain.elevationM, mountain };
    };
    const ofPlace = (place: Place): FoundPlace => ({
        key: `place:${place.id}`,
        landmark: landmarkOfPlace(place),
        eleM: place.eleM,
        mountain: null,
    });

    async function withMountain(found: FoundPlace): Promise<FoundPlace> {
        if (found.mountain) return found;
        const around = await catalog.mountainsIn(
            boundsAround(lngLatOf(found.landmark), SAME_MOUNTAIN_M)
        );
        return { ...found, mountain: [...around].sort((a, b) => b.fame - a.fame)[0] ?? null };
    }

    async function allAround(point: LngLat, radiusM: number): Promise<FoundPlace[]> {
        const bounds = boundsAround(point, radiusM);
        return [
            ...(await catalog.mountainsIn(bounds)).map(ofMountain),
            ...(await catalog.placesIn(bounds)).map(ofPlace),
        ];
    }

    return {
        /** The best summits and places by turns, with any that are near a point first. */
        async search(text: string, near?: LngLat): Promise<FoundPlace[]> {
            const lists = [
                (await catalog.searchMountains(text, CANDIDATES)).map(ofMountain),
                (await catalog.searchPlaces(text, CANDIDATES)).filter(isFirstThere).map(ofPlace),
            ];
            const isFar = ({ landmark }: FoundPlace) =>
                !near || distanceM(near, lngLatOf(landmark)) > NEARBY_M;
            const ranked = lists
                .flatMap((list) =>
                    list.map((found, i) => ({ found, rank: i + (isFar(found) ? CANDIDATES : 0) }))
                )
                .sort((a, b) => a.rank - b.rank);
            return Promise.all(
                ranked.slice(0, MOST_RESULTS).map(({ found }) => withMountain(found))
            );
        },

        /** Named ones of some kinds, nearest first. */
        async nearby(point: LngLat, kinds: readonly CheckpointKind[]): Promise<FoundPlace[]> {
            const awayM = ({ landmark }: FoundPlace) => distanceM(point, lngLatOf(landmark));
            return (await allAround(point, NEARBY_M))
                .filter(({ landmark }) => landmark.name !== null && kinds.includes(landmark.kind))
                .sort((a, b) => awayM(a) - awayM(b))
                .slice(0, MOST_RESULTS);
        },

        /** What lies under a fingertip that covers `reachM` of the map. */
        async under(at: LngLat, reachM: number): Promise<MapFind | null> {
            const radiusM = Math.min(reachM, WIDEST_TAP_M);
            const around = await allAround(at, radiusM);
            const landmarks = around.map((found) => found.landmark);
            const landmark = landmarkUnder(landmarks, at, radiusM);
            if (landmark) return { place: await withMountain(around[landmarks.indexOf(landmark)]) };
            const trails = await catalog.trailsIn(boundsAround(at, radiusM));
            const snap = createSnapper(trails).nearest(at, radiusM, () => true);
            return snap && { trail: snap.segment, position: snap.position };
        },
    };
}
