import { japanInstant, MINUTE_MS } from '../time/japanTime';
import { highlightsOf, outingsOf } from './outings';
import { surveyor } from './surroundings';

const mountain = (id, lat, elevationM) => ({
    id,
    name: id,
    lat,
    lon: 138,
    elevationM,
    listIds: [],
});
const trail = (kind, ...line) => ({
    id: line[0][0],
    kind,
    line: line.map(([lat, ele]) => [138, lat, ele]),
});

const survey = surveyor(
    [mountain('peak', 36.02, 1500), mountain('castle hill', 36.5, 80)],
    [trail('path', [36, 700], [36.02, 1500], [36.04, 700]), trail('paved', [37, 200], [37.02, 900])]
);

function outings(lats, everyMinutes = 60) {
    return outingsOf(
        lats.map((lat, index) => ({
            id: String(index),
            takenAt: japanInstant('2024-08-01', '05:00') + index * everyMinutes * MINUTE_MS,
            lat,
            lon: 138,
            ...survey([138, lat]),
        }))
    );
}

test('a photo counts within 1 km of a trail or a summit, and no further', () => {
    expect(survey([138.0105, 36.005])).toMatchObject({ onFoot: false, eleM: null });
    expect(survey([138.0117, 36.005])).toBeNull();
    expect(survey([138, 36.5085])).not.toBeNull();
    expect(survey([138, 36.5095])).toBeNull();
});

test('a summit is climbed only with a photo taken on it', () => {
    expect(outings([36, 36.0185, 36.0215])[0].facts.mountains).toMatchObject([
        { name: 'peak', summited: false },
    ]);
    expect(outings([36, 36.0195])[0].facts).toMatchObject({
        date: '2024-08-01',
        mountains: [{ summited: true, summitAt: japanInstant('2024-08-01', '06:00') }],
    });
});

test.each([
    ['one photo on a summit', [36.02], true],
    ['a climb that turns back', [36, 36.01], true],
    ['snapshots by the trailhead', [35.995, 36, 36.001], false],
    ['a castle hill in town', [36.497, 36.5], false],
    ['a mountain road', [37, 37.02], false],
])('judges whether a day was a hike: %s', (_day, lats, likely) => {
    expect(outings(lats)).toMatchObject([{ likely }]);
});

test('sightseeing by cable car is not taken for a climb', () => {
    expect(outings([36, 36.012, 36], 20)).toMatchObject([{ likely: false }]);
});

test('photos from home, before and after the drive, stay out of the hike', () => {
    const groups = outings([36.497, 36, 36.02, 36, 36.497], 150);
    expect(groups.map(({ photos }) => photos.map(({ id }) => id).join(''))).toEqual(['123', '04']);
});

test('of a long day, the summit photo is kept with others from start to end', () => {
    const [day] = outings(
        Array.from({ length: 201 }, (_, i) => 36 + i * 0.0002),
        2
    );
    const kept = highlightsOf(day, 5).map(({ id }) => Number(id));
    expect(kept).toEqual([25, 75, 100, 126, 176]);
});
