import { point } from '../track/testing/walks';
import { summitsPassed } from './summits';
import { mountain } from './testing/mountains';

const reaches = (segment, own) => summitsPassed([segment], [mountain(own)]).length === 1;

test('summits come in the order walked, each at its nearest fix', () => {
    const walk = [36, 36.0095, 36.01, 36.02].map((lat, i) => point(lat, null, i * 30));
    const tops = [
        mountain({ id: 'far', lat: 36.02 }),
        mountain({ id: 'missed', lat: 36.022 }),
        mountain({ id: 'near', lat: 36.01 }),
    ];
    expect(summitsPassed([walk], tops)).toMatchObject([
        { mountainId: 'near', summitAt: walk[2].t },
        { mountainId: 'far', summitAt: walk[3].t },
    ]);
});

test('a short step over the top counts, but a long straight line does not', () => {
    expect(reaches([point(35.9985), point(36.0015)], {})).toBe(true);
    expect(reaches([point(35.99), point(36.01)], {})).toBe(false);
});

test('the top that hikers use counts for a closed summit', () => {
    const hikersTop = { name: '前掛山', lat: 36.01, lon: 138, elevationM: 1950 };
    expect(reaches([point(36.01)], { hikersTop })).toBe(true);
});

test('a crater rim counts, but not the slope below it', () => {
    expect(reaches([point(36.006, 1940)], { summitRadiusM: 800 })).toBe(true);
    expect(reaches([point(36.006, 1700)], { summitRadiusM: 800 })).toBe(false);
});
