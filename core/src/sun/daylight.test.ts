import { japanIso } from '../time/japanTime';
import { daylightOn } from './daylight';

test('in Tokyo the sun rises and sets on the Japanese day asked for', () => {
    const { sunriseAt, sunsetAt } = daylightOn('2025-06-21', [139.7414, 35.6581]);
    expect(japanIso(sunriseAt)).toMatch(/^2025-06-21T04:2[56]/);
    expect(japanIso(sunsetAt)).toMatch(/^2025-06-21T(18:59|19:00)/);
});

test('a polar night has no daylight', () => {
    const { sunriseAt, sunsetAt } = daylightOn('2025-12-21', [15.6, 78.2]);
    expect(sunsetAt).toBe(sunriseAt);
});
