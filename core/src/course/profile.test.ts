import { profileOf } from './profile';

test('a long line is thinned without losing its highest point', () => {
    const line = Array.from({ length: 10_000 }, (_, i) => [
        138,
        36 + i / 1e5,
        i === 4321 ? 2000 : 1000 + (i % 7),
    ]);
    const profile = profileOf([line], 100);
    expect(profile.points.length).toBeLessThan(210);
    expect([profile.lowestM, profile.highestM]).toEqual([1000, 2000]);
});

test('gaps between segments add no distance, and unknown heights draw nothing', () => {
    const leg = (lat, ele) => [
        [138, lat, ele],
        [138, lat + 0.001, ele],
    ];
    expect(profileOf([leg(36, 1000), leg(36.02, 2000)]).lengthM).toBeCloseTo(222, 0);
    expect(profileOf([leg(36, null)])).toBeNull();
});
