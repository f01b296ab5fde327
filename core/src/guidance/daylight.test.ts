import { newItinerary } from '../plan/itinerary';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/japanTime';
import { beginPause, endPause, markDescent, reachCheckpoint } from './commands';
import { hikePlanOf } from './plan';
import { onNewRoute } from './reroute';
import { guidedRoute } from './route';
import { FRESH_GUIDANCE } from './state';
import { passTime } from './step';
import { along, courseThrough, hikerOn, onTheDay, roundTrip, spot } from './testing/walks';

const SUNSET = onTheDay('18:54');
const course = roundTrip();
const walkMs = course.courseTimeMin * MINUTE_MS;
const reasons = (hiker) => hiker.heard('sunset').map(({ reason }) => reason);

function planAt(now, name = 'Top', change = {}) {
    const itinerary = newItinerary(course, now);
    const changed = itinerary.checkpoints.findIndex((checkpoint) => checkpoint.name === name);
    const checkpoints = itinerary.checkpoints.map((checkpoint, i) => ({
        ...checkpoint,
        breakMinutes: 0,
        ...(i === changed && change),
    }));
    return hikePlanOf({ ...itinerary, checkpoints }, now);
}

const eventsAtStart = (now, ...change) =>
    passTime(guidedRoute(planAt(now, ...change)), FRESH_GUIDANCE, now).events;

test('the start warns only if the finish without rests is within half an hour of sunset', () => {
    expect(eventsAtStart(SUNSET - walkMs - 35 * MINUTE_MS)).toEqual([]);
    expect(eventsAtStart(SUNSET - walkMs - 25 * MINUTE_MS)).toMatchObject([
        { type: 'sunset', reason: 'late-finish', finishAt: SUNSET - 25 * MINUTE_MS },
    ]);
});

test('the start also warns if only the breaks take the finish past sunset', () => {
    expect(eventsAtStart(SUNSET - walkMs - HOUR_MS, 'Top', { breakMinutes: 90 })).toMatchObject([
        { reason: 'late-with-breaks', finishAt: SUNSET + 30 * MINUTE_MS },
    ]);
});

test('a start in the dark gets one warning, not three', () => {
    expect(eventsAtStart(onTheDay('21:00'))).toHaveLength(1);
});

test('dawdling on the way up brings each warning once', () => {
    const hiker = hikerOn(course, planAt(onTheDay('13:00')), '13:00');
    hiker.walk(spot(0, 0), spot(0, 500));
    expect(hiker.events).toEqual([]);
    hiker.stand(spot(0, 500), 6 * 60);
    expect(reasons(hiker)).toEqual(['late-finish', 'not-descending']);
    expect(hiker.heard('turn-back-time')).toHaveLength(1);
});

test('a hiker who makes up the time and loses it again is warned again', () => {
    const hiker = hikerOn(course);
    hiker.now = SUNSET - walkMs - 25 * MINUTE_MS;
    hiker.visit(along([spot(0, 0), spot(0, 2000), spot(0, 1000)]), { everyS: 5 });
    hiker.stand(spot(0, 1000), 120);
    expect(reasons(hiker)).toEqual(['late-finish', 'late-finish']);
});

test('ticking every checkpoint off by mistake does not silence the warnings', () => {
    const hiker = hikerOn(course, {}, '13:00');
    hiker.walk(spot(0, 0), spot(0, 500));
    course.checkpoints.forEach(
        () => (hiker.state = reachCheckpoint(hiker.route, hiker.state, hiker.now))
    );
    hiker.stand(spot(0, 500), 6 * 60);
    expect(reasons(hiker)).toEqual(['late-finish', 'not-descending']);
});

test('a hiker past the top is not told to descend or turn back', () => {
    const hiker = hikerOn(course, planAt(onTheDay('13:00')), '13:00');
    hiker.walk(spot(0, 0), spot(0, 2000), spot(0, 1500));
    hiker.stand(spot(0, 1500), 6 * 60);
    expect(reasons(hiker)).toEqual(['late-finish']);
    expect(hiker.heard('turn-back-time')).toEqual([]);
});

test('without a plan, the last hour of daylight is announced unless Descent was pressed', () => {
    const [climbing, descending] = [hikerOn(null, {}, '17:30'), hikerOn(null, {}, '17:30')];
    descending.state = { ...descending.state, descentAt: descending.now };
    for (const hiker of [climbing, descending]) hiker.stand(spot(0, 0), 40);
    expect(reasons(climbing)).toEqual(['not-descending']);
    expect(reasons(descending)).toEqual([]);
});

test('with a night at a hut, each day is held to its own sunset', () => {
    const plan = planAt(onTheDay('16:50'), 'Hut', { nextDayStart: '05:00' });
    const hiker = hikerOn(course, plan, '16:50');
    hiker.walk(spot(0, 0), spot(0, 1000));
    hiker.stand(spot(0, 1000), 120);
    hiker.state = beginPause(hiker.state, 'night', hiker.now);
    hiker.stand(spot(90, 1000), 10);
    expect(hiker.events.map(({ type }) => type)).toEqual(['checkpoint', 'night-stop']);

    hiker.now = onTheDay('17:40') + DAY_MS;
    hiker.state = endPause(hiker.state, hiker.now);
    hiker.visit([spot(0, 1000)]);
    expect(reasons(hiker)).toEqual(['late-finish']);
    expect(hiker.heard('sunset')[0].sunsetAt).toBeGreaterThan(hiker.now);
});

test('a hiker who climbs a loop by its descent gets both sunset warnings', () => {
    const loop = courseThrough([spot(0, 0), spot(0, 3000), spot(1000, 1000), spot(0, 0)]);
    const hiker = hikerOn(loop, {}, '13:00');
    hiker.walk(spot(0, 0), spot(400, 400));
    hiker.stand(spot(400, 400), 4 * 60 + 50);
    expect(reasons(hiker)).toEqual(['late-finish', 'not-descending']);
});

test('a hiker who starts a traverse at its finish is warned of a late finish', () => {
    const hiker = hikerOn(courseThrough([spot(0, 0), spot(0, 3000), spot(3000, 0)]), {}, '17:00');
    hiker.walk(spot(3000, 0), spot(2700, 300));
    expect(reasons(hiker)).toEqual(['late-finish']);
});

test.each([
    ['stays', 500, []],
    ['climbs on', 1000, ['not-descending']],
])('after pressing Descent, a hiker who %s (%i m) is warned of %j', (_action, northM, expected) => {
    const hiker = hikerOn(course, {}, '17:00');
    hiker.walk(spot(0, 0), spot(0, 500));
    hiker.state = markDescent(hiker.state, hiker.now);
    hiker.walk(spot(0, 490), spot(0, northM));
    hiker.stand(spot(0, northM), 60);
    expect(reasons(hiker)).toEqual(['late-finish', ...expected]);
});

test.each([
    ['climbed on', 1000, 1],
    ['descended', 200, 0],
])(
    'a change of route remembers that a hiker %s after Descent',
    (_action, northM, expectedCount) => {
        const hiker = hikerOn(course, {}, '17:00');
        hiker.walk(spot(0, 0), spot(0, 500));
        hiker.state = markDescent(hiker.state, hiker.now);
        hiker.walk(spot(0, 490), spot(0, northM));
        hiker.state = onNewRoute(hiker.route, hiker.state, hiker.state.progress.atM);
        hiker.stand(spot(0, northM), 60);
        const warnings = reasons(hiker).filter((reason) => reason === 'not-descending');
        expect(warnings).toHaveLength(expectedCount);
    }
);
