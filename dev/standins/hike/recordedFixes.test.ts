import { recordedFixes } from './recordedFixes';

const point = (clock) =>
    `<trkpt lat="36" lon="138">${clock ? `<time>2020-08-01T${clock}:00Z</time>` : ''}</trkpt>`;

test.each([
    ['no times', [null, null, null]],
    ['one time for all', ['01:00', '01:00', '01:00']],
    ['a first point with no time', [null, '01:00', '01:01']],
    ['times that run backwards', ['01:02', '01:01', '01:00']],
])('every point of a file with %s is a later fix', async (_case, clocks) => {
    const text = `<gpx><trk><trkseg>${clocks.map(point).join('')}</trkseg></trk></gpx>`;
    const file = { name: 'a.gpx', sizeBytes: 1, read: async () => new TextEncoder().encode(text) };
    const [first, second, third] = await recordedFixes(file, Date.parse('2025-08-01'));
    expect(second.at).toBeGreaterThan(first.at);
    expect(third.at).toBeGreaterThan(second.at);
});
