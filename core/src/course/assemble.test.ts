import { ground } from '../network/testing/ground';
import { assembleCourse, type CourseParts } from './assemble';
import { landmarksOf } from './landmark';
import { minutesAlong } from './minutesAlong';
import { plainPath } from './path';

const { at, place, mountain } = ground({
    gate: [0, 0, 1000],
    spring: [10, 1900, 1200],
    lodge: [60, 2000, 1200],
    annex: [-20, 2050, 1200],
    faraway: [400, 3000, 1300],
    top: [0, 5000, 1500],
    topHut: [5, 5010, 1500],
    shoulder: [2000, 2500, 1300],
});
const landmarks = landmarksOf(
    [
        place('gate', 'trailhead'),
        place('spring', 'water'),
        ...(['lodge', 'annex', 'faraway', 'topHut'] as const).map((name) => place(name, 'hut')),
    ],
    [mountain('top')]
);

const walk = (names, parts: Partial<CourseParts> = {}) =>
    assembleCourse({
        id: 'c',
        source: 'custom',
        path: plainPath(names.map(at)),
        landmarks,
        ...parts,
    });

test('every hut passed is a checkpoint each time, and lesser places beside one are not', () => {
    const { checkpoints } = walk(['gate', 'top', 'gate'], { mountainId: 'top' });
    expect(checkpoints.map(({ name }) => name).join(' ')).toBe(
        'gate lodge annex topHut top annex lodge gate'
    );
    expect(new Set(checkpoints.map(({ lineIndex }) => lineIndex)).size).toBe(checkpoints.length);
});

test('a published time is spread over the checkpoints without losing a minute', () => {
    const course = walk(['gate', 'top', 'gate'], { mountainId: 'top', publishedMinutes: 317 });
    const minutes = minutesAlong(course);
    const top = course.checkpoints.find(({ mountainId }) => mountainId === 'top')!;
    expect(course).toMatchObject({ courseTimeMin: 317, distanceM: 10_000, gainM: 500, lossM: 500 });
    expect(course.constant).toBe(17.8);
    expect(minutes[minutes.length - 1]).toBe(317);
    expect(minutes[top.lineIndex]).toBeGreaterThan(317 / 2);
});

test.each([
    ['round-trip', ['gate', 'top', 'gate']],
    ['loop', ['gate', 'top', 'shoulder', 'gate']],
    ['traverse', ['gate', 'top', 'shoulder']],
])('tells a %s by its line', (shape, names) => {
    expect(walk(names).shape).toBe(shape);
});

test('a trailhead named only after its vicinity is no checkpoint on the way', () => {
    const roadEnd = { ...place('spring', 'trailhead'), name: '穂高平付近' };
    const course = walk(['gate', 'top'], { landmarks: landmarksOf([roadEnd], []) });
    expect(course.checkpoints).toHaveLength(2);
});
