import fc from 'fast-check';
import { projectOnLine } from '../geo/line';
import { HOUR_MS, MINUTE_MS } from '../time/japanTime';
import { beginPause, endPause, reachCheckpoint } from './commands';
import { outlookOf } from './outlook';
import { indexLine, nearestPassBeyond } from './passes';
import { passagesOf } from './reroute';
import { guidanceSchema } from './state';
import {
    along,
    courseThrough,
    hikerOn,
    landmark,
    roundTrip,
    spot,
    withNoise,
} from './testing/walks';

const atLatitude = (lat) => [138, lat, null];
const ticked = (hiker) =>
    hiker
        .heard('checkpoint')
        .map(({ name }) => name)
        .filter(Boolean);

test('a loop does not finish as it starts, though its end is nearer', () => {
    const hiker = hikerOn(courseThrough([36, 36.01, 35.9999].map(atLatitude)));
    hiker.stand(atLatitude(35.9999), 10);
    expect(hiker.state.progress.atM).toBe(0);
    expect(hiker.remainingM()).toBe(2235);
    expect(hiker.events).toEqual([]);
});

test('a car park on a loop’s last leg is not its end', () => {
    const hiker = hikerOn(courseThrough([spot(0, 0), spot(0, 1000), spot(1000, 0), spot(0, 0)]));
    hiker.walk(spot(300, 0), spot(0, 0), spot(0, 200));
    expect(hiker.state.progress.atM).toBeCloseTo(200, 0);
    expect(hiker.events).toEqual([]);
});

test('the way down stays the way down after the state is stored and read again', () => {
    const hiker = hikerOn(courseThrough([36, 36.01, 36].map(atLatitude)));
    hiker.walk(...[36, 36.01, 36.004].map(atLatitude));
    hiker.state = guidanceSchema.parse(JSON.parse(JSON.stringify(hiker.state)));
    hiker.visit([atLatitude(36.004)]);
    expect(hiker.remainingM()).toBe(445);
});

test('rejoining after a detour skips what was missed, and gives it no time', () => {
    const corners = [spot(0, 0), spot(0, 3000), spot(2000, 3000), spot(2000, 0), spot(0, 0)];
    const hiker = hikerOn(courseThrough(corners, [landmark('Hut', 'hut', spot(0, 2200))]));
    hiker.walk(spot(0, 0), spot(0, 2000), spot(150, 2100), spot(150, 2400), spot(0, 2500));
    expect(hiker.remainingM()).toBeCloseTo(7500, -1);
    const { stops, next } = outlookOf(hiker.route, hiker.state, hiker.now);
    const hut = stops.find(({ checkpoint }) => checkpoint.name === 'Hut');
    expect(hut).toMatchObject({ reachedAt: null, expectedAt: null });
    expect(next).not.toBe(hut);
});

test('a start in mid-route is on the way up, until the hiker walks down', () => {
    const hiker = hikerOn(roundTrip());
    hiker.visit(withNoise(new Array(100).fill(spot(0, 700)), 6, 1));
    expect(hiker.remainingM()).toBeCloseTo(3300, -2);
    hiker.walk(spot(0, 700), spot(0, 500));
    expect(hiker.remainingM()).toBe(500);
});

test('turning back early is the way down, and going up after all undoes it', () => {
    const hiker = hikerOn(roundTrip());
    hiker.walk(spot(0, 0), spot(0, 1300), spot(0, 800));
    expect(hiker.remainingM()).toBe(800);
    expect(hiker.heard('turned-back')).toHaveLength(1);
    expect(ticked(hiker)).toEqual(['Hut', 'Hut']);

    hiker.walk(spot(0, 800), spot(0, 2000), spot(0, 0));
    const times = passagesOf(hiker.route.plan, hiker.state).map(({ at }) => at);
    expect(times).toHaveLength(3);
    expect(times).toEqual([...times].sort());
    expect(hiker.heard('arrived')).toHaveLength(1);
});

test('a start on the way down is not announced as turning back', () => {
    const hiker = hikerOn(roundTrip());
    hiker.walk(spot(0, 1500), spot(0, 1100));
    expect(hiker.events).toEqual([]);
});

test('a top that was passed during a gap in the fixes is not announced as turning back', () => {
    const hiker = hikerOn(roundTrip());
    hiker.walk(spot(0, 0), spot(0, 1700));
    hiker.now += 30 * MINUTE_MS;
    hiker.walk(spot(0, 1700), spot(0, 1300));
    expect(hiker.remainingM()).toBe(1300);
    expect(hiker.heard('turned-back')).toEqual([]);
});

describe('leaving a hut downhill is announced as turning back', () => {
    const course = roundTrip();

    function walkToHut(planChanges = {}) {
        const hiker = hikerOn(course, planChanges);
        hiker.walk(spot(0, 0), spot(0, 1000));
        return hiker;
    }

    test('after a rest without fixes that is too short to visit the top', () => {
        const hiker = walkToHut();
        hiker.now += 20 * MINUTE_MS;
        hiker.walk(spot(0, 1000), spot(0, 600));
        expect(hiker.heard('turned-back')).toHaveLength(1);
    });

    test('after stopping for the night', () => {
        const hiker = walkToHut();
        const paused = beginPause(hiker.state, 'night', hiker.now);
        hiker.now += 22 * HOUR_MS;
        hiker.state = endPause(paused, hiker.now);
        hiker.walk(spot(0, 1000), spot(0, 600));
        expect(hiker.heard('turned-back')).toHaveLength(1);
    });

    test('after a planned night without fixes', () => {
        const hutId = course.checkpoints[1].id;
        const hiker = walkToHut({ schedule: { [hutId]: { at: 0, nextDayStart: '04:00' } } });
        hiker.now += 22 * HOUR_MS;
        hiker.walk(spot(0, 1000), spot(0, 600));
        expect(hiker.heard('turned-back')).toHaveLength(1);
    });
});

test('noisy fixes announce a turn back once', () => {
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e6 }), (seed) => {
            const hiker = hikerOn(roundTrip());
            hiker.visit(withNoise(along([spot(0, 0), spot(0, 800), spot(0, 400)], 4), 6, seed));
            expect(hiker.events).toEqual([{ type: 'turned-back' }]);
        }),
        { seed: 5, numRuns: 25 }
    );
});

test('taking the wrong branch at a lollipop’s fork is the wrong way, not turning back', () => {
    const fork = spot(0, 500);
    const ring = [fork, spot(-500, 1000), spot(0, 1500), spot(500, 1000), fork];
    const hiker = hikerOn(courseThrough([spot(0, 0), ...ring, spot(0, 0)]));
    hiker.walk(spot(0, 0), fork, spot(300, 800));
    expect(hiker.events).toEqual([{ type: 'wrong-way' }]);
});

test('walking on past a loop’s end to the car keeps every time', () => {
    const corners = [spot(0, 0), spot(0, 2000), spot(1000, 0), spot(0, 0)];
    const hiker = hikerOn(courseThrough(corners, [landmark('Top', 'summit', corners[1])]));
    hiker.walk(...corners);
    const { reached } = hiker.state;
    hiker.walk(spot(0, 0), spot(0, 400));
    expect(hiker.state.reached).toEqual(reached);
    expect(outlookOf(hiker.route, hiker.state, hiker.now).remainingM).toBe(0);
});

test('reaching a loop’s start along its last leg does not leave the hike finished', () => {
    const hiker = hikerOn(courseThrough([spot(0, 0), spot(0, 2000), spot(1000, 0), spot(0, 0)]));
    hiker.walk(spot(700, -300), spot(700, 0), spot(0, 0), spot(0, 400));
    const { remainingM, next } = outlookOf(hiker.route, hiker.state, hiker.now);
    expect(remainingM).toBeCloseTo(hiker.route.lengthM - 400, 0);
    expect(next).not.toBeNull();
});

test('taking the ropeway down from half-way keeps the times of the climb', () => {
    const hiker = hikerOn(
        courseThrough([spot(0, 0), spot(0, 2000)], [landmark('Hut', 'hut', spot(0, 1000))])
    );
    hiker.walk(spot(0, 0), spot(0, 1200));
    const { reached } = hiker.state;
    hiker.visit(along([spot(0, 1200), spot(500, 600), spot(100, 0), spot(0, 0)], 50));
    expect(hiker.state.reached).toEqual(reached);
});

test('a summit that falls between two fixes a minute apart is ticked off', () => {
    const hiker = hikerOn(roundTrip());
    const up = along([spot(0, 10), spot(0, 1960)], 50);
    hiker.visit([...up, ...[...up].reverse()], { everyS: 60 });
    expect(ticked(hiker)).toEqual(['Hut', 'Top', 'Hut']);
});

test('walking a traverse backwards is announced once', () => {
    const hiker = hikerOn(courseThrough([spot(0, 0), spot(0, 3000)]));
    hiker.walk(spot(0, 0), spot(0, 1000), spot(0, 400));
    expect(hiker.heard('wrong-way')).toHaveLength(1);
    expect(hiker.remainingM()).toBe(2600);
    hiker.walk(spot(0, 400), spot(0, 600));
    expect(hiker.state.wrongWay).toBe(false);
});

test('noisy fixes on tight switchbacks tick every checkpoint in order, and nothing else', () => {
    const up = Array.from({ length: 41 }, (_, i) => spot((i % 2) * 70, i * 14));
    const line = [...up, ...up.slice(0, -1).reverse()];
    const course = courseThrough(line, [
        landmark('Hut', 'hut', up[20]),
        landmark('Top', 'summit', up[40]),
    ]);
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e6 }), (seed) => {
            const hiker = hikerOn(course);
            hiker.visit(withNoise(along(line, 5), 8, seed));
            expect(ticked(hiker)).toEqual(['Hut', 'Top', 'Hut']);
            const others = hiker.events.filter(({ type }) => type !== 'checkpoint');
            expect(others).toEqual([{ type: 'arrived' }]);
        }),
        { seed: 5, numRuns: 25 }
    );
});

test('noisy fixes keep to their own lobe at the crossing of a figure of eight', () => {
    const corners = [spot(0, 0), spot(600, 1200), spot(0, 1300), spot(600, 0), spot(0, 0)];
    const course = courseThrough(corners, [
        landmark('Crossing', 'hut', spot(312, 624)),
        landmark('Top', 'summit', corners[2]),
    ]);
    fc.assert(
        fc.property(fc.integer({ min: 1, max: 1e6 }), (seed) => {
            const hiker = hikerOn(course);
            hiker.visit(withNoise(along(corners), 8, seed));
            expect(ticked(hiker)).toEqual(['Crossing', 'Top', 'Crossing']);
        }),
        { seed: 5, numRuns: 25 }
    );
});

test('the index finds the same nearest distance as reading the whole line', () => {
    const anySpot = fc.tuple(fc.nat(40), fc.nat(40)).map(([x, y]) => spot(x * 25, y * 25));
    fc.assert(
        fc.property(
            fc.array(anySpot, { minLength: 2, maxLength: 30 }),
            anySpot,
            (corners, point) => {
                const line = corners.flatMap((corner, i) =>
                    i % 3 === 0 ? [corner, corner] : [corner]
                );
                const { distanceM } = nearestPassBeyond(indexLine(line), point, 1);
                expect(distanceM).toBeCloseTo(projectOnLine(line, point).distanceM, 6);
            }
        ),
        { seed: 5, numRuns: 300 }
    );
});

describe('times', () => {
    test('move on by hand when there is no position', () => {
        const { route, state, now } = hikerOn(roundTrip());
        const { stops, remainingM } = outlookOf(route, reachCheckpoint(route, state, now), now);
        expect(stops[1].reachedAt).toBe(now);
        expect(remainingM).toBeCloseTo(route.lengthM - route.checkpointsM[1]);
    });

    test('a tick by hand beside a checkpoint that ticked itself does not take the next', () => {
        const hiker = hikerOn(roundTrip());
        hiker.walk(spot(0, 0), spot(0, 1000));
        const { reached } = reachCheckpoint(hiker.route, hiker.state, hiker.now);
        expect(Object.keys(reached)).toEqual(Object.keys(hiker.state.reached));
    });
});
