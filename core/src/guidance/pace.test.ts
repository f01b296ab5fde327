import { outlookOf } from './outlook';
import { estimatePace } from './pace';
import { along, courseThrough, hikerOn, spot, withNoise } from './testing/walks';

const levelCourse = courseThrough([spot(0, 0), spot(10_000, 0)]);
const SECONDS_PER_METRE = (levelCourse.courseTimeMin * 60) / 10_000;

const getPace = (hiker) => estimatePace(hiker.route, hiker.state);

function walkEast(hiker, fromM, toM, pace) {
    hiker.visit(along([spot(fromM, 0), spot(toM, 0)]), { everyS: 10 * SECONDS_PER_METRE * pace });
}

test('the remaining time follows the observed pace', () => {
    const hiker = hikerOn(levelCourse);
    walkEast(hiker, 0, 8000, 2);
    const { dayEndsAt } = outlookOf(hiker.route, hiker.state, hiker.now);
    const remainingCourseMinutes = levelCourse.courseTimeMin / 5;
    expect((dayEndsAt - hiker.now) / 60_000 / remainingCourseMinutes).toBeCloseTo(1.8, 1);
});

test('an hour’s rest with a drifting receiver does not slow the pace', () => {
    const hiker = hikerOn(levelCourse);
    walkEast(hiker, 0, 4000, 1);
    hiker.visit(withNoise(new Array(360).fill(spot(4000, 0)), 7, 1));
    walkEast(hiker, 4000, 4500, 1);
    expect(getPace(hiker)).toBeCloseTo(1, 1);
});

test('a steep climb at 6 m a minute counts as walking', () => {
    const [lon, lat] = spot(1000, 0);
    const line = [spot(0, 0), [lon, lat, 1600]];
    const hiker = hikerOn(courseThrough(line));
    hiker.visit(along(line, 1));
    expect(hiker.state.paceSamples.walkingMinutes).toBeCloseTo(1000 / 6, -1);
});

test('a bus ride along the route does not quicken the pace', () => {
    const hiker = hikerOn(levelCourse);
    hiker.visit(along([spot(0, 0), spot(5000, 0)], 80));
    expect(getPace(hiker)).toBeCloseTo(1, 1);
});

test('an injured hiker’s pace is followed beyond twice the course time', () => {
    const hiker = hikerOn(levelCourse);
    walkEast(hiker, 0, 6000, 3.5);
    expect(getPace(hiker)).toBeGreaterThan(2.3);
});
