import { createInitialGuidance, tickFinish } from './endpoints';
import { outlookOf } from './outlook';
import { hikerOn, onTheDay, roundTrip, spot } from './testing/walks';

const course = roundTrip();
const startId = course.checkpoints[0].id;
const finishId = course.checkpoints[course.checkpoints.length - 1].id;
const STARTED_AT = onTheDay('06:00');

function startHike() {
    const hiker = hikerOn(course);
    hiker.state = createInitialGuidance(course, STARTED_AT);
    return hiker;
}

test.each([
    ['150 m up the trail', [spot(0, 150), spot(0, 600)]],
    ['in a car park 200 m from the trailhead', [spot(200, 0), spot(0, 600)]],
])('a hike that begins %s passes the start as it begins', (_description, line) => {
    const hiker = startHike();
    hiker.walk(...line);
    expect(hiker.state.reached[startId].at).toBe(STARTED_AT);
});

test('a hike that begins at a distant station passes the start on joining the route', () => {
    const hiker = startHike();
    hiker.walk(spot(2000, 100), spot(50, 100));
    expect(hiker.state.reached).toEqual({});
    hiker.visit([spot(35, 100)]);
    expect(hiker.state.reached[startId].at).toBe(hiker.now);
});

test('the start is still expected on the approach to it', () => {
    const hiker = startHike();
    hiker.walk(spot(2000, 0), spot(1900, 0));
    const [start] = outlookOf(hiker.route, hiker.state, hiker.now).stops;
    expect(start).toMatchObject({ reachedAt: null, expectedAt: hiker.now });
});

test('a hike whose first fix comes half an hour up the trail has passed the start', () => {
    const hiker = startHike();
    hiker.now += 30 * 60_000;
    hiker.walk(spot(0, 700), spot(0, 800));
    expect(hiker.state.reached[startId].at).toBe(STARTED_AT);
});

test('a hike that begins in mid-route has not passed the start', () => {
    const hiker = startHike();
    hiker.walk(spot(0, 700), spot(0, 800));
    expect(hiker.state.reached).toEqual({});
});

test.each([
    [150, { at: 1, byHand: false }],
    [700, undefined],
])('a hike that ends %i m short of the finish records it as %o', (northM, expected) => {
    const hiker = startHike();
    hiker.walk(spot(0, 0), spot(0, 2000), spot(0, northM));
    expect(tickFinish(hiker.route, hiker.state, 1).reached[finishId]).toEqual(expected);
});
