import type { Checkpoint } from '../course/model';
import { distanceM, lngLatOf } from '../geo/point';

/** A route can pass one hut by two paths. */
const samePlaceM = ({ name }: Checkpoint) => (name === null ? 30 : 200);

/** The places of a route, each once, and for every checkpoint the index of its place. */
export function placesOf<Point extends Checkpoint>(checkpoints: readonly Point[]) {
    const places: Point[] = [];
    const placeIndexes = checkpoints.map((checkpoint) => {
        const known = places.findIndex(
            (place) =>
                place.name === checkpoint.name &&
                distanceM(lngLatOf(place), lngLatOf(checkpoint)) <= samePlaceM(place)
        );
        return known >= 0 ? known : places.push(checkpoint) - 1;
    });
    return { places, placeIndexes };
}
