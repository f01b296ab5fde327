import fc from 'fast-check';
import { topOf } from '../routing/descents';
import { sideTripsOf } from '../routing/sideTrips';
import { at, between, courseBy, namesOn, range } from '../routing/testing/range';
import { courseSchema, type Course } from './model';
import {
    joinCourses,
    reverseCourse,
    sliceCourse,
    withBeginning,
    withDetour,
    withEnding,
} from './splice';

const published = courseBy([at('south'), at('peak'), at('south')], {
    source: 'standard',
    mountainId: 'peak',
    difficulty: 'B',
    publisher: '長野県',
    publishedMinutes: 600,
});
const last = published.line.length - 1;

function expectWhole(course: Course) {
    const { line, checkpoints, stretches } = courseSchema.parse(course);
    const indexes = checkpoints.map(({ lineIndex }) => lineIndex);
    expect(indexes).toEqual([...new Set([0, ...indexes, line.length - 1])].sort((a, b) => a - b));
    expect(new Set(checkpoints.map(({ id }) => id)).size).toBe(checkpoints.length);
    expect([...stretches.map(({ fromIndex }) => fromIndex), line.length - 1]).toEqual([
        0,
        ...stretches.map(({ toIndex }) => toIndex),
    ]);
}

test('another descent keeps the way up with its minutes, and drops the grade', () => {
    const descent = courseBy([at('peak'), at('west')], { id: 'descent' });
    const changed = withEnding(published, topOf(published).lineIndex, descent);
    expectWhole(changed);
    expect(namesOn(changed)).toEqual(['south', 'hut', 'peak', 'col', 'west']);
    expect(changed.checkpoints.slice(0, 3)).toEqual(published.checkpoints.slice(0, 3));
    expect(changed).toMatchObject({
        source: 'custom',
        shape: 'traverse',
        difficulty: null,
        publisher: null,
        endTrailheadId: 'west',
        gainM: 1200,
        lossM: 600,
    });
});

test('a course cut anywhere and joined again is the same walk', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: last - 1 }), (cut) => {
            const halves = [sliceCourse(published, 0, cut), sliceCourse(published, cut, last)];
            halves.forEach(expectWhole);
            const { line, stretches, checkpoints, courseTimeMin } = joinCourses(
                halves[0],
                halves[1]
            );
            expect(published).toMatchObject({ line, stretches, checkpoints, courseTimeMin });
        }),
        { seed: 1, numRuns: 40 }
    );
});

test('a side trip adds its summit and its minutes, and every checkpoint keeps its id', () => {
    const [{ lineIndex, detour, extraMinutes }] = sideTripsOf(range, published);
    const longer = withDetour(published, lineIndex, detour);
    expectWhole(longer);
    expect(namesOn(longer)).toEqual(['south', 'knoll', 'hut', 'peak', 'hut', 'south']);
    expect(longer.courseTimeMin).toBe(600 + extraMinutes);
    expect(longer.checkpoints.map(({ id }) => id)).toEqual(
        expect.arrayContaining(published.checkpoints.map(({ id }) => id))
    );
});

test('a new way to a checkpoint keeps everything after it', () => {
    const hut = published.checkpoints[1];
    const way = courseBy([between('fork', 'knoll', 0.6), at('hut')], { id: 'way' });
    const rejoined = withBeginning(published, hut.lineIndex, way);
    expectWhole(rejoined);
    const timing = ({ id, segMinutes }) => [id, segMinutes];
    expect(rejoined.checkpoints.slice(1).map(timing)).toEqual([
        [hut.id, way.courseTimeMin],
        ...published.checkpoints.slice(2).map(timing),
    ]);
});

test('a climb in reverse is a quicker descent over the same chains', () => {
    const up = courseBy([at('south'), at('peak')]);
    const down = reverseCourse(up);
    expectWhole(down);
    expect(down.stretches).toEqual(courseBy([at('peak'), at('south')]).stretches);
    expect(down).toMatchObject({ gainM: 0, lossM: 1200, startName: 'peak' });
    expect(down.courseTimeMin).toBeLessThan(up.courseTimeMin * 0.8);
});
