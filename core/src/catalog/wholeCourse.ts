import { assembleCourse } from '../course/assemble';
import { landmarkOfMountain, landmarkOfPlace, type Landmark } from '../course/landmark';
import type { Course, ListedCourse } from '../course/model';
import type { Path } from '../course/path';
import { projectOnLine } from '../geo/line';
import { distanceM, lngLatOf } from '../geo/point';
import type { Mountain, Place } from './model';

/** How far from a course's line its summit or its trailhead can be. */
export const SURROUNDINGS_M = 1000;

/** Huts that stand side by side make one checkpoint, named after a staffed one. */
const SAME_STOP_M = 150;
const isRefuge = ({ name }: Place) => /避難|冬[季期]/.test(name ?? '');

interface Surroundings {
    mountains: readonly Mountain[];
    places: readonly Place[];
    forkIds: readonly string[];
}

/** The course's own summit is a checkpoint even where the mapped trail stops short of it. */
function summitsOf(mountainId: string | null, path: Path, mountains: readonly Mountain[]) {
    const summits = mountains
        .filter(({ summitClosed, hikersTop }) => !summitClosed || hikersTop)
        .sort(
            (a, b) => Number(b.id === mountainId) - Number(a.id === mountainId) || b.fame - a.fame
        )
        .map(landmarkOfMountain);
    const isSameTop = (a: Landmark, b: Landmark) =>
        a.name === b.name && distanceM(lngLatOf(a), lngLatOf(b)) <= a.radiusM;
    return summits
        .filter((summit) => summits.find((other) => isSameTop(summit, other)) === summit)
        .map((summit) => {
            if (summit.mountainId !== mountainId) return summit;
            const offM = projectOnLine(path.line, lngLatOf(summit)).distanceM;
            return { ...summit, radiusM: Math.max(summit.radiusM, offM + 1) };
        });
}

/** A listed course with its line and checkpoints. Its figures stay those of the list. */
export function wholeCourse(
    { rank: _rank, featured: _featured, ...summary }: ListedCourse,
    path: Path,
    { mountains, places, forkIds }: Surroundings
): Course {
    const huts = places.filter(({ kind, name }) => kind === 'hut' && name);
    huts.sort((a, b) => Number(isRefuge(a)) - Number(isRefuge(b)));
    const stops = places.map((place) => {
        const landmark = landmarkOfPlace(place);
        if (forkIds.includes(place.id)) return { ...landmark, essential: true };
        if (place.kind !== 'hut') return landmark;
        const first = huts.find((hut) => distanceM(lngLatOf(hut), lngLatOf(place)) <= SAME_STOP_M);
        return { ...landmark, essential: first === place };
    });
    const { line, stretches, checkpoints } = assembleCourse({
        ...summary,
        path,
        landmarks: [...summitsOf(summary.mountainId, path, mountains), ...stops],
        start: stops.find(({ placeId }) => placeId === summary.startTrailheadId),
        end: stops.find(({ placeId }) => placeId === summary.endTrailheadId),
        publishedMinutes: summary.courseTimeMin,
    });
    return { ...summary, line, stretches, checkpoints };
}
