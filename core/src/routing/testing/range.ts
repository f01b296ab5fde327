import type { CourseParts } from '../../course/assemble';
import type { Course } from '../../course/model';
import type { LngLat } from '../../geo/point';
import { ground } from '../../network/testing/ground';
import { createArea } from '../area';
import { courseOver, firstWay, footingsAt } from '../ways';

const { at, between, trail, place, mountain } = ground({
    south: [0, 0, 1000],
    fork: [0, 2000, 1300],
    knoll: [-500, 2000, 1380],
    hut: [0, 4000, 1800],
    peak: [0, 5000, 2200],
    crater: [-600, 5000, 2100],
    horn: [1000, 5000, 2150],
    east: [2000, 5000, 1900],
    col: [0, 6000, 1900],
    west: [-1500, 6000, 1600],
    north: [0, 12000, 900],
});

export { at, between };

/** A ridge from south to north over a peak, with an expert arête to the horn and a closed crater. */
export const range = createArea(
    [
        trail('south', 'fork'),
        trail('fork', 'knoll'),
        trail('fork', 'hut'),
        trail('hut', 'peak', { kind: 'chain' }),
        trail('peak', 'crater', { closed: true, hazardName: 'crater' }),
        trail('peak', 'horn', { expert: true, hazardName: 'arête' }),
        trail('fork', 'horn'),
        trail('horn', 'east', { kind: 'forest_road' }),
        trail('peak', 'col'),
        trail('col', 'west'),
        trail('col', 'north'),
    ],
    [
        ...(['south', 'east', 'west', 'north'] as const).map((name) => place(name, 'trailhead')),
        { ...place('west', 'bus'), id: 'bus', name: null },
        place('hut', 'hut'),
        place('col', 'pass'),
    ],
    [
        mountain('peak', { notable: true }),
        mountain('knoll'),
        mountain('horn'),
        mountain('crater', { summitClosed: true }),
    ]
);

export function courseBy(points: LngLat[], parts: Partial<CourseParts> = {}): Course {
    const ends = points.map((point) => footingsAt(range, point, 1));
    const legs = ends.slice(1).flatMap((end, i) => firstWay(range, ends[i], end)!.legs);
    return courseOver(range, legs, { id: 'course', ...parts });
}

export const namesOn = (course: Course) => course.checkpoints.map(({ name }) => name);
