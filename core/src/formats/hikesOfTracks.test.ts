import { DAY_MS } from '../time/japanTime';
import { DAWN, recording } from '../track/testing/walks';
import { hikesOfTracks } from './hikesOfTracks';

const WALK = recording([{ seconds: 100, northMps: 1 }]);

const shiftWalk = (dayCount, latitudeDelta) =>
    WALK.map((point) => ({
        ...point,
        t: point.t + dayCount * DAY_MS,
        lat: point.lat + latitudeDelta,
    }));

const splitSegment = (points) =>
    hikesOfTracks([{ name: null, note: '', track: [points] }], null).map(({ track }) => track);

test.each([
    ['a month later', shiftWalk(30, 0)],
    ['two days later and 111 km away', shiftWalk(2, 1)],
])('splits a segment that continues %s', (_, laterWalk) => {
    expect(splitSegment([...WALK, ...laterWalk])).toEqual([[WALK], [laterWalk]]);
});

test('splits before a segment whose first point has no time', () => {
    const [firstPoint, ...laterPoints] = shiftWalk(30, 1);
    const track = [WALK, [{ ...firstPoint, t: null }, ...laterPoints]];
    const hikes = hikesOfTracks([{ name: null, note: '', track }], null);
    expect(hikes).toMatchObject(track.map((segment) => ({ track: [segment] })));
});

test('clears one wrong time instead of splitting at it', () => {
    const setMiddleTime = (t) =>
        WALK.map((point, index) => (index === 5 ? { ...point, t } : point));
    expect(splitSegment(setMiddleTime(DAWN - 7168 * DAY_MS))).toEqual([[setMiddleTime(null)]]);
});

test('keeps a traverse whose logger was off for a day', () => {
    const points = [...WALK, ...shiftWalk(2, 0.2)];
    expect(splitSegment(points)).toEqual([[points]]);
});

test.each([
    ['cached two weeks earlier', shiftWalk(-14, 1)[0]],
    ['at 0, 0', { t: DAWN - 1000, lat: 0, lon: 0, ele: null }],
])('removes a first fix %s', (_, firstFix) => {
    expect(splitSegment([firstFix, ...WALK])).toEqual([[WALK]]);
});

test.each(['0001-01-01', '1970-01-01', '1989-12-31'])('clears the placeholder time %s', (date) => {
    const point = { ...WALK[0], t: Date.parse(date) };
    expect(splitSegment([point])).toEqual([[[{ ...point, t: null }]]]);
});

test.each(['Current Track: 03 AUG 2024 09:00', 'Hiking 31/1/25 8:32 am', 'Morning Hike'])(
    'ignores the default title %s',
    (name) => {
        expect(hikesOfTracks([{ name, note: '', track: [WALK] }], null)[0].facts.name).toBeNull();
    }
);
