import { forgetFalseHeights } from './falseHeights';
import { measureTrack } from './measure';
import { point, recording } from './testing/walks';
import { rangeOnFoot, sliceTrack } from './trim';

const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const CLIMB = { seconds: 3600, northMps: 0.5, riseMps: 0.1 };

describe('ascent', () => {
    test('leaves out the wobble of a receiver', () => {
        const wobble = times(1000, (i) => point(36 + i / 1e4, 1000 + (i % 2) * 3));
        expect(measureTrack([wobble]).gainM).toBeLessThanOrEqual(3);
    });

    test('keeps a rise made of small steps, however fast they were logged', () => {
        const slope = times(1001, (i) => point(36 + i / 1e4, 1000 + i / 2, i / 60));
        expect(measureTrack([slope]).gainM).toBe(500);
    });

    test('does not depend on how often the receiver logged', () => {
        const legs = [CLIMB, { ...CLIMB, riseMps: -0.05 }, CLIMB];
        const [often, seldom] = [1, 60].map((everyS) => measureTrack([recording(legs, everyS)]));
        expect(often).toEqual(seldom);
        expect(often.gainM).toBeGreaterThan(700);
    });

    test('includes the full rise to a summit', () => {
        const track = [recording([CLIMB, { ...CLIMB, riseMps: -0.1 }])];
        expect(measureTrack(track)).toMatchObject({ gainM: 360, lossM: 360 });
    });

    test('is unknown, not zero, without heights', () => {
        expect(measureTrack([[point(36), point(36.001)]])).toMatchObject({
            distanceM: 111,
            gainM: null,
            highestM: null,
            movingMin: null,
        });
    });

    test.each([
        ['a zero amid mountain heights', [2000, 0, 2010], [2000, null, 2010]],
        ['zero throughout', [0, 0], [null, null]],
        ['a no-data value', [-9999, 120], [null, 120]],
        ['a start on the shore', [0, 0, 12], [0, 0, 12]],
    ])('judges %s', (_, heights, expected) => {
        const points = heights.map((ele, i) => point(36 + i / 1000, ele));
        forgetFalseHeights(points);
        expect(points.map(({ ele }) => ele)).toEqual(expected);
    });
});

describe('what was not walked', () => {
    test('a single fix that jumps 1 km adds no distance', () => {
        const points = recording([CLIMB]);
        points[100].lat += 0.01;
        expect(measureTrack([points]).distanceM).toBe(1800);
    });

    test('the gap between two segments adds nothing', () => {
        const track = [
            [point(36, 1000), point(36.001, 1050)],
            [point(36.02, 2000), point(36.021, 2050)],
        ];
        expect(measureTrack(track)).toMatchObject({ distanceM: 222, gainM: 100, lossM: 0 });
    });

    test.each([2, -2])('nor does a ropeway inside a segment, at %d m/s', (riseMps) => {
        const track = [recording([CLIMB, { seconds: 420, northMps: 4, riseMps }, CLIMB])];
        expect(measureTrack(track)).toMatchObject({
            distanceM: 3600,
            gainM: 720,
            lossM: 0,
            movingMin: 120,
        });
    });

    test('a run downhill is no ride', () => {
        const run = { seconds: 900, northMps: 3, riseMps: -0.6 };
        expect(measureTrack([recording([CLIMB, run])]).distanceM).toBe(4500);
    });

    test('moving on overnight adds nothing', () => {
        const days = [
            point(36, 100, 0),
            point(36.01, 100, 20),
            point(36.2, 900, 1000),
            point(36.21, 900, 1020),
        ];
        expect(measureTrack([days])).toMatchObject({ distanceM: 2224, gainM: 0, movingMin: 40 });
    });

    test('a rest is not moving time', () => {
        expect(measureTrack([recording([CLIMB, { seconds: 1800 }, CLIMB])]).movingMin).toBe(120);
    });
});

describe('moving time', () => {
    test('includes a steep climb at 5 m of horizontal distance a minute', () => {
        const steepClimb = { seconds: 3600, northMps: 5 / 60, riseMps: 0.05 };
        expect(measureTrack([recording([steepClimb, CLIMB])]).movingMin).toBe(120);
    });

    test('excludes a rest during which the position drifts 3 m a minute', () => {
        const rest = { seconds: 540, northMps: 3 / 60 };
        expect(measureTrack([recording([CLIMB, rest, CLIMB])]).movingMin).toBe(120);
    });
});

describe('trimming', () => {
    const drive = { seconds: 600, northMps: 12 };

    test('finds the walk between two drives, past a stop at a shop', () => {
        const track = [recording([drive, CLIMB, drive, { seconds: 300, northMps: 0.2 }, drive])];
        expect(measureTrack(sliceTrack(track, rangeOnFoot(track))).distanceM).toBe(1800);
    });

    test('suggests nothing for a bus between two halves of a hike', () => {
        expect(rangeOnFoot([recording([CLIMB, drive, CLIMB])])).toBeNull();
    });

    test('counts through segments', () => {
        const [a, b, c, d, e] = times(5, (i) => point(36 + i));
        expect(sliceTrack([[a], [b, c], [d, e]], [2, 3])).toEqual([[c], [d]]);
    });
});
