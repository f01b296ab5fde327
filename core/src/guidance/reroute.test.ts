import { cumulativeM } from '../geo/line';
import { trackOf } from '../track/lines';
import { outlookOf } from './outlook';
import {
    extendedBy,
    onNewRoute,
    passagesOf,
    reverseFromProgress,
    wayBack,
    withCourse,
} from './reroute';
import { guidedRoute } from './route';
import { along, courseThrough, hikerOn, landmark, spot } from './testing/walks';

const [FORK, PEAK] = [spot(0, 1000), spot(400, 1000)];
const course = courseThrough(along([spot(0, 0), spot(0, 2000), spot(0, 0)], 20), [
    landmark('Hut', 'hut', spot(0, 500)),
    landmark('Top', 'summit', spot(0, 2000)),
]);
const detour = courseThrough([FORK, PEAK, FORK], [landmark('Peak', 'summit', PEAK)]);
const trip = {
    id: 'peak',
    name: 'Peak',
    kind: 'summit',
    lineIndex: cumulativeM(course.line).findIndex((atM) => atM > 999),
    extraMinutes: detour.courseTimeMin,
    detour,
};

test('a side trip is offered once, and walking on is No', () => {
    const hiker = hikerOn(course, { sideTrips: [trip] });
    hiker.walk(spot(0, 0), FORK);
    expect(hiker.state.offeredTripId).toBe('peak');
    hiker.walk(FORK, spot(0, 1200));
    expect(hiker.state.offeredTripId).toBeNull();
    hiker.walk(spot(0, 1200), spot(0, 2000), spot(0, 0));
    expect(hiker.heard('side-trip')).toHaveLength(1);
});

test('leaving the route far behind is No as well', () => {
    const hiker = hikerOn(course, { sideTrips: [trip] });
    hiker.walk(spot(0, 0), FORK, spot(-200, 1000));
    expect(hiker.state.offeredTripId).toBeNull();
});

test.each([970, 1100])('Yes at %d m puts the side trip into the route and its times', (northM) => {
    const hiker = hikerOn(course, { sideTrips: [trip] });
    hiker.walk(spot(0, 0), spot(0, northM));
    const finishAt = () => outlookOf(hiker.route, hiker.state, hiker.now).dayEndsAt;
    const before = finishAt();
    const extended = extendedBy(hiker.route, hiker.state, trip);
    hiker.route = guidedRoute(withCourse(hiker.route.plan, hiker.state, extended.course));
    hiker.state = onNewRoute(hiker.route, hiker.state, extended.fromM);
    expect(finishAt()).toBeGreaterThan(before + 5 * 60_000);

    hiker.walk(spot(0, northM), FORK, PEAK, FORK, spot(0, 2000), spot(0, 0));
    const passed = passagesOf(hiker.route.plan, hiker.state).map(({ name }) => name);
    expect(passed).toEqual(['Hut', 'Peak', 'Top', 'Hut']);
    expect([...hiker.heard('off-route'), ...hiker.heard('turned-back')]).toEqual([]);
});

test('a side trip that branches just before a reached hut is the next stop', () => {
    const lineIndex = course.checkpoints[1].lineIndex - 1;
    const [fork, peak] = [course.line[lineIndex], spot(400, 480)];
    const peakDetour = courseThrough([fork, peak, fork], [landmark('Peak', 'summit', peak)]);
    const hiker = hikerOn(course);
    hiker.walk(spot(0, 0), fork);
    const extended = extendedBy(hiker.route, hiker.state, {
        ...trip,
        lineIndex,
        detour: peakDetour,
    });
    const route = guidedRoute(withCourse(hiker.route.plan, hiker.state, extended.course));
    const state = onNewRoute(route, hiker.state, extended.fromM);
    expect(outlookOf(route, state, hiker.now).next.checkpoint.name).toBe('Peak');
});

test('a side trip from a hut passes that hut once going and once coming back', () => {
    const [hut, peak] = [spot(0, 500), spot(400, 500)];
    const { lineIndex } = course.checkpoints.find(({ name }) => name === 'Hut');
    const fromHut = courseThrough([hut, peak, hut], [landmark('Peak', 'summit', peak)]);
    const [fork, top, back] = fromHut.checkpoints;
    const echo = { name: 'Hut', kind: 'hut' };
    fromHut.checkpoints = [
        fork,
        { ...fork, ...echo },
        top,
        { ...back, ...echo },
        { ...back, segMinutes: 0 },
    ];
    const hiker = hikerOn(course);
    hiker.walk(spot(0, 0), spot(0, 580));
    const extended = extendedBy(hiker.route, hiker.state, { ...trip, lineIndex, detour: fromHut });
    expect(extended.course.checkpoints.flatMap(({ name }) => name ?? []).join()).toBe(
        'Hut,Hut,Peak,Hut,Top,Hut'
    );
});

test('a side trip brings forward the turn-back time of a checkpoint before it, and no other', () => {
    const turnBacks = ['Hut', 'Top'].map((checkpointName) => ({
        checkpointId: course.checkpoints.find(({ name }) => name === checkpointName).id,
        at: 0,
    }));
    const { route, state } = hikerOn(course, { turnBacks });
    const plan = withCourse(route.plan, state, extendedBy(route, state, trip).course);
    expect(plan.turnBacks.map(({ at }) => at)).toEqual([-trip.extraMinutes * 60_000, 0]);
});

describe('a reversed loop', () => {
    const [hut, top] = [spot(1500, 1500), spot(0, 2000)];
    const loop = courseThrough(along([spot(0, 0), top, hut, spot(0, 0)], 20), [
        landmark('Top', 'summit', top),
        landmark('Hut', 'hut', hut),
    ]);
    const [, { id: topId }, { id: hutId }] = loop.checkpoints;

    function reversePlan(changes) {
        const hiker = hikerOn(loop, changes);
        hiker.walk(spot(0, 0), spot(300, 300));
        const { course: reversed, schedule } = reverseFromProgress(hiker.route, hiker.state);
        return { ...withCourse(hiker.route.plan, hiker.state, reversed), schedule };
    }

    test('keeps its night’s stop', () => {
        const plan = reversePlan({ schedule: { [hutId]: { at: 0, nextDayStart: '05:00' } } });
        expect(guidedRoute(plan).legs.map(({ nightId }) => nightId)).toEqual([hutId, null]);
    });

    test('moves the turn-back time by the change in the descent', () => {
        const plan = reversePlan({ turnBacks: [{ checkpointId: topId, at: 0 }] });
        const oldDescentMinutes = loop.courseTimeMin - loop.checkpoints[1].segMinutes;
        const newDescentMinutes = plan.course.checkpoints[3].segMinutes;
        expect(plan.turnBacks).toEqual([
            { checkpointId: topId, at: (oldDescentMinutes - newDescentMinutes) * 60_000 },
        ]);
    });
});

describe('the way back', () => {
    const lengthM = (line) => cumulativeM(line)[line.length - 1];

    test('leaves out a wrong turn that was already walked back', () => {
        const way = wayBack(trackOf(along([spot(0, 0), FORK, PEAK, FORK, spot(0, 1500)], 13)));
        expect(lengthM(way)).toBeCloseTo(1500, -2);
        expect(way[way.length - 1]).toEqual(spot(0, 0));
    });

    test('never crosses a wide gap', () => {
        const parts = [
            [0, 300],
            [1500, 2000],
        ].map((ends) => along(ends.map((m) => spot(0, m))));
        expect(lengthM(wayBack(parts.flatMap(trackOf)))).toBeCloseTo(500, 0);
    });
});
