import { measureTrack } from '../track/measure';
import { beginPause, endPause } from './commands';
import { along, fixesAt, hikerOn, onTheDay, spot, withNoise } from './testing/walks';
import { walkedTrack } from './walkedTrack';

const START = onTheDay('06:00');
const north = (fromM, toM, everyM = 10) => along([spot(0, fromM), spot(0, toM)], everyM);
const measured = (points) => measureTrack(walkedTrack(fixesAt(points, START), []));

test('the running totals are those of the record, and a long rest adds to neither', () => {
    const rest = withNoise(new Array(360).fill(spot(0, 1000)), 2, 1);
    const points = [...north(0, 1000), ...rest, ...north(1000, 2000)];
    const hiker = hikerOn(null);
    hiker.visit(points);
    const { distanceM, movingMin } = measured(points);
    expect(distanceM).toBeCloseTo(2000, -2);
    expect(Math.abs(hiker.state.motion.walkedM - distanceM)).toBeLessThan(13);
    expect(Math.abs(movingMin - 33)).toBeLessThan(3);
    expect(Math.abs(hiker.state.motion.movingMs / 60_000 - movingMin)).toBeLessThan(3);
});

test('a stray fix and a drive home are left out', () => {
    const points = [
        ...north(0, 500),
        spot(900, 500),
        ...north(500, 1000),
        ...north(1000, 9000, 200),
    ];
    expect(measured(points).distanceM).toBeCloseTo(1000, -2);
});

test('a drive prompts once', () => {
    const hiker = hikerOn(null);
    hiker.visit(north(0, 9000, 120));
    expect(hiker.events).toEqual([{ type: 'in-vehicle' }]);
    expect(hiker.state.motion.walkedM).toBe(0);
});

test('a ropeway adds nothing to the running distance, even without a pause', () => {
    const hiker = hikerOn(null);
    hiker.visit(north(0, 1440, 40));
    expect(hiker.state.motion).toMatchObject({ walkedM: 0, movingMs: 0 });
});

function pausedFor(during) {
    const hiker = hikerOn(null);
    const points = [north(0, 500), during, north(1500, 2000)];
    hiker.visit(points[0]);
    hiker.state = beginPause(hiker.state, 'rest', hiker.now);
    hiker.visit(points[1]);
    hiker.state = endPause(hiker.state, hiker.now);
    hiker.visit(points[2]);
    return { hiker, track: walkedTrack(fixesAt(points.flat(), START), hiker.state.gaps) };
}

test('a ride during a pause adds no distance or ascent', () => {
    const { hiker, track } = pausedFor(north(500, 1500, 40));
    expect(hiker.events).toEqual([]);
    expect(track).toHaveLength(2);
    expect(measureTrack(track).distanceM).toBe(1000);
    expect(measureTrack(track).gainM).toBeLessThanOrEqual(200);
});

test.each([3, 5.5])('going on at %d km/h without resuming prompts once, and is kept', (kmh) => {
    const { hiker, track } = pausedFor(north(500, 1500, kmh / 0.36));
    expect(hiker.events).toEqual([{ type: 'walking-while-resting' }]);
    expect(measureTrack(track).distanceM).toBeGreaterThan(1950);
});
