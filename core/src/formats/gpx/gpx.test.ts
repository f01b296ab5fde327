import fc from 'fast-check';
import { japanDate } from '../../time/japanTime';
import { measureTrack } from '../../track/measure';
import { point, recording } from '../../track/testing/walks';
import { Cancelled } from '../pacing';
import { readHikeFile } from '../readHikeFile';
import { encoded, fileOf } from '../testing/files';
import { readGpx, readGpxFile } from './read';
import { writeGpx } from './write';

const trkpt = (lat, inner = '') => `<trkpt lat="${lat}" lon="138">${inner}</trkpt>`;
const gpxOf = (points, open = '<gpx version="1.1">') =>
    `${open}<trk><trkseg>${points.join('')}</trkseg></trk></gpx>`;
const trackIn = async (text) => (await readGpxFile(fileOf('a.gpx', text))).tracks[0].track;
const trk = (name, ...track) => ({ name, note: '', track });
const hikesIn = async (...tracks) =>
    (await readHikeFile(fileOf('a.gpx', writeGpx({ tracks })))).hikes;
const longText = writeGpx({ tracks: [trk('long', recording([{ seconds: 5000, northMps: 1 }]))] });

describe('reading', () => {
    const NAMED = writeGpx({ tracks: [trk('表銀座・燕岳', [point(36, 1000, 0)])] });

    test.each([
        ['Shift_JIS', 'SJIS'],
        ['UTF-16', 'UTF16'],
    ])('gives the same hike in %s, even without an extension', async (label, to) => {
        const file = fileOf('a', encoded(NAMED.replace('UTF-8', label), to));
        expect(await readHikeFile(file)).toEqual(await readHikeFile(fileOf('a.gpx', NAMED)));
    });

    test('tells that a file which ends inside a character is cut', async () => {
        const bytes = encoded(NAMED, 'UTF8').slice(0, NAMED.indexOf('表') + 4);
        await expect(readGpxFile(fileOf('a.gpx', bytes))).rejects.toThrow(/gpxCut.*"line":4/);
    });

    test('names the line where a crash left zeros', async () => {
        const text = NAMED.slice(0, NAMED.indexOf('</trkseg>')) + '\0'.repeat(512);
        await expect(readGpxFile(fileOf('a.gpx', text))).rejects.toThrow(/gpxBroken.*"line":7/);
    });

    test.each([
        ['a byte order mark', '\ufeff<?xml version="1.0"?><gpx version="1.1">'],
        ['an empty line first', '\n<?xml version="1.0"?><gpx version="1.1">'],
        ['an empty creator', '<gpx version="1.1" creator="">'],
        ['no version', '<gpx creator="Yamareco">'],
        [
            'an e-mail element',
            '<gpx><metadata><author><email id="a" domain="b"/></author></metadata>',
        ],
    ])('is not stopped by %s', async (_, open) => {
        expect(await trackIn(gpxOf([trkpt(36), trkpt(36.001)], open))).toEqual([
            [point(36), point(36.001)],
        ]);
    });

    test('takes a missing height as unknown', async () => {
        const inner = ['<ele>2000</ele>', '', '<ele/>', '<ele>2050</ele>'];
        const track = await trackIn(gpxOf(inner.map((ele, i) => trkpt(36 + i / 1000, ele))));
        expect(measureTrack(track)).toMatchObject({ gainM: 50, lossM: 0, lowestM: 2000 });
    });

    test.each([
        '2025-07-31T20:30:00Z',
        '2025-08-01T05:30:00+09:00',
        '2025-07-31T13:30:00.0000-0700',
        '2025-07-31T20:30:00',
    ])('starts %s at 05:30 on 1 August', async (time) => {
        const [[{ t }]] = await trackIn(gpxOf([trkpt(36, `<time>${time}</time>`)]));
        expect([t, japanDate(t)]).toEqual([Date.UTC(2025, 6, 31, 20, 30), '2025-08-01']);
    });

    test('takes a point off the globe as a pause', async () => {
        const track = await trackIn(gpxOf([36, 100, 200, 37].map((lat) => trkpt(lat))));
        expect(track).toEqual([[point(36)], [point(37)]]);
    });

    test('reads plain points as the XML parser would, and never from a comment', async () => {
        const expected = await trackIn(longText.replaceAll('<trkpt ', '<trkpt  '));
        expect(await trackIn(longText)).toEqual(expected);
        const hidden = `<!--${trkpt(10).repeat(500)}--></trkseg>`;
        expect(await trackIn(longText.replace('</trkseg>', hidden))).toEqual(expected);
    });

    test('can be cancelled', async () => {
        await expect(readGpx(longText, { signal: { aborted: true } })).rejects.toThrow(Cancelled);
    });
});

describe('refusing', () => {
    const lines = longText.split('\n');
    const withLine = (text) => [...lines.slice(0, 799), text, ...lines.slice(800)].join('\n');

    test.each([
        ['gpxCut', `${lines.slice(0, 799).join('\n')}\n<trkpt la`, 9],
        ['gpxBroken', withLine('<trkpt lat="1" lon="1"></trk>'), 29],
        ['gpxPosition', withLine('<trkpt lat="" lon="1"></trkpt>'), 22],
        ['gpxTime', withLine(trkpt(1, '<time>2025-13-01T00:00:00Z</time>')), 58],
    ])('names the line and column of %s', async (fault, text, column) => {
        await expect(readGpx(text)).rejects.toMatchObject({
            key: `logbook.errors.${fault}`,
            details: { line: 800, column },
        });
    });

    test.each([
        ['many lines', '\n', { line: 3001, column: 6 }],
        ['one line', '', { line: 1, column: 32 + 3000 * trkpt(36).length + 6 }],
    ])('locates a fault past the first chunk of a file with %s', async (_, separator, expected) => {
        const text = gpxOf([(trkpt(36) + separator).repeat(3000), '</trk>']);
        await expect(trackIn(text)).rejects.toMatchObject({ details: expected });
    });

    test('does not report a bare ampersand as truncation', async () => {
        const text = gpxOf([trkpt(36)], '<gpx><name>槍 & 穂高</name>');
        await expect(readGpx(text)).rejects.toThrow(/gpxUnescaped/);
    });

    test('a file over the limit is not even read', async () => {
        const file = { name: 'a.gpx', sizeBytes: 50_000_001, read: jest.fn() };
        await expect(readHikeFile(file)).rejects.toMatchObject({ details: { limitMb: 50 } });
        expect(file.read).not.toHaveBeenCalled();
    });

    test.each([
        ['notGpx', 'a.gpx', '<kml></kml>'],
        ['noTrack', 'a.gpx', '<gpx><wpt lat="1" lon="1"/></gpx>'],
        ['emptyFile', 'a.gpx', ''],
        ['otherFormat', 'a.xlsx', 'PK'],
    ])('says %s', async (key, name, text) => {
        await expect(readHikeFile(fileOf(name, text))).rejects.toThrow(key);
    });
});

describe('the tracks of one file', () => {
    const out = [point(36, null, 0), point(36.05, null, 180)];
    const back = (minute) => [point(36.05, null, minute), point(36, null, minute + 120)];

    test.each([
        ['an hour', 240],
        ['a night', 1400],
    ])('out, and back after %s, are one hike', async (_, minute) => {
        const hikes = await hikesIn(
            trk('大岩山（往路）', out),
            trk('大岩山（復路）', back(minute))
        );
        expect(hikes.map(({ facts, track }) => [facts.name, track.length])).toEqual([
            ['大岩山', 2],
        ]);
    });

    test('a round trip and the next day’s are two hikes', async () => {
        const nextDay = [point(36, null, 1440), point(36.02, null, 1500)];
        expect(await hikesIn(trk('a', [...out, ...back(200)]), trk('b', nextDay))).toHaveLength(2);
    });

    test('a log that was never cleared is split, and its name is no title', async () => {
        const hikes = await hikesIn(trk('ACTIVE LOG', out, back(20_000)));
        expect(hikes.map(({ facts }) => facts.name)).toEqual([null, null]);
    });
});

describe('writing', () => {
    test('gives 06:00 in Japan as 21:00 UTC', () => {
        expect(writeGpx({ tracks: [trk(null, [point(36, 1, 60)])] })).toContain(
            '<time>2025-07-31T21:00:00Z</time>'
        );
    });

    test('comes back the same', async () => {
        const degrees = (most) =>
            fc.integer({ min: -most * 1e7, max: most * 1e7 }).map((n) => n / 1e7);
        const anyPoint = fc.record({
            t: fc.option(fc.integer({ min: 0, max: 2e12 })),
            lat: degrees(90),
            lon: degrees(179),
            ele: fc.option(fc.double({ min: 1, max: 8000, noNaN: true })),
        });
        const anyTrack = fc.array(fc.array(anyPoint, { minLength: 1, size: 'medium' }), {
            minLength: 1,
        });
        await fc.assert(
            fc.asyncProperty(anyTrack, async (track) => {
                const tracks = [{ name: '槍 & 穂高 <2泊> ⛰', note: '"晴れ"\nのち雨', track }];
                expect((await readGpx(writeGpx({ tracks }))).tracks).toEqual(tracks);
            }),
            { seed: 6, numRuns: 40 }
        );
    });
});

test('a route whose points were created on different dates is one hike without times', async () => {
    const points = ['2019-01-01', '2021-05-01', '2020-03-01'].map(
        (date, index) =>
            `<rtept lat="36.0${index}" lon="138"><time>${date}T00:00:00Z</time></rtept>`
    );
    const { hikes } = await readHikeFile(
        fileOf('a.gpx', `<gpx><rte>${points.join('')}</rte></gpx>`)
    );
    expect(hikes).toMatchObject([{ track: [[{ t: null }, { t: null }, { t: null }]] }]);
});
