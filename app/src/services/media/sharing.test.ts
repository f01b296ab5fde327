import { writeGpx } from '@yamashiori/core/formats/gpx/write';
import { TIMELAPSE } from '@yamashiori/core/timelapse/scene';
import { createPhone, launch } from '../../../../dev/node/simulatedPhone';
import { outsideFile } from '../../../../dev/standins/scriptedDocuments';
import { cardFigures, postText } from '../../locales/highlights';
import { openLogbook } from '../logbook/testing/logbook';
import { addHike, TAKAO, TSUKUBA } from './testing/hikes';

const START = Date.parse('2025-07-31T23:00:00Z');
const UP_TAKAO = [
    Array.from({ length: 101 }, (_, i) => ({
        t: START + i * 60_000,
        lat: 35.6252,
        lon: 139.2636 - i * 0.0002,
        ele: 199 + i * 4,
    })),
];
const FIGURES = { distanceM: 1800, gainM: 400, movingMin: 100, tops: { [TAKAO]: true } };

test('a timelapse runs from the first fix to the record’s own figures, in Japan time', async () => {
    const { services } = await launch();
    const { id } = await addHike(services, '2025-08-01', { ...FIGURES, track: UP_TAKAO });
    const { frames, labels, summits, credit } = await services.timelapse.sceneOf(id);

    expect(labels).toEqual(['Time', 'Height', 'Distance']);
    expect(frames[0]).toMatchObject({
        date: 'Fri 1 Aug 2025',
        figures: ['08:00', '199\u00a0m', '0.0\u00a0km'],
    });
    expect(frames.at(-1).figures).toEqual(['09:40', '599\u00a0m', '1.8\u00a0km']);
    expect(summits[0].progress).toBeGreaterThan(0.98);
    expect(credit).toContain('国土地理院');
    const inView = ({ at: [x, y] }) =>
        x > 0 && x < TIMELAPSE.width && y > 0 && y < TIMELAPSE.mapHeight;
    expect(frames.every(inView)).toBe(true);
});

test('a ride down by ropeway is not shown as walked', async () => {
    const { services } = await launch();
    const ride = [...UP_TAKAO[0]]
        .reverse()
        .map((point, i) => ({ ...point, t: START + 6_003_000 + i * 3000 }));
    const track = [[...UP_TAKAO[0], ...ride]];
    const { id } = await addHike(services, '2025-08-01', { ...FIGURES, track });

    const { frames } = await services.timelapse.sceneOf(id);
    expect(frames[180].figures).toEqual(['08:50', '400\u00a0m', '0.9\u00a0km']);
});

test('a timelapse shows no figure that the track lacks, and needs a track', async () => {
    const { services } = await launch();
    const track = [UP_TAKAO[0].map((point) => ({ ...point, t: null, ele: null }))];
    const bare = await addHike(services, '2025-08-01', { ...FIGURES, track });
    const typed = await addHike(services, '2025-08-02', FIGURES);

    expect(await services.timelapse.sceneOf(bare.id)).toMatchObject({
        labels: ['Distance'],
        profile: [],
    });
    expect(await services.timelapse.sceneOf(typed.id)).toBeNull();
});

test('offline, the card of a typed hike still maps its mountain among the trails', async () => {
    const { phone, services } = await launch();
    phone.conditions.set({ offline: true });
    const { id } = await addHike(services, '2025-08-01', FIGURES);
    const map = await services.cards.mapOf(id, { width: 720, height: 600 });

    expect(map).toMatchObject({ tiles: [], lines: [] });
    expect(map.summits[0][0]).toBeCloseTo(360, 0);
    expect(map.trails.length).toBeGreaterThan(0);
});

test('a draft makes no card and no timelapse', async () => {
    const { services } = await launch();
    for (const day of [1, 2, 3]) await addHike(services, `2025-01-0${day}`);
    const { id } = await addHike(services, '2025-08-01', { track: UP_TAKAO });

    await expect(services.cards.contentOf(id)).rejects.toMatchObject({ key: 'media.errors.draft' });
    await expect(services.timelapse.sceneOf(id)).rejects.toMatchObject({
        key: 'media.errors.draft',
    });
});

test('the card and its post give the record’s figures, and claim only tops reached', async () => {
    const { services } = await launch(createPhone({ language: 'ja' }));
    const wording = services.settings.wording();
    const climbed = await addHike(services, '2025-08-01', { ...FIGURES, note: 'private' });
    const missed = await addHike(services, '2025-08-02', { tops: { [TSUKUBA]: false } });

    expect(cardFigures(climbed, wording).map(({ value }) => value)).toEqual([
        '1.8\u00a0km',
        '400\u00a0m',
        '1:40',
    ]);
    expect(postText(climbed, wording).split('\n')).toEqual([
        '2025年8月1日(金)、高尾山（599 m）に登りました。',
        '距離 1.8 km / のぼり 400 m / 歩行時間 1:40',
        '#登山 #高尾山 #山しおり',
    ]);
    expect(postText(missed, wording)).toBe(
        '2025年8月2日(土)、筑波山を歩きました。\n#登山 #筑波山 #山しおり'
    );
});

test('the card, its post and the timelapse are in miles and feet when those are chosen', async () => {
    const { services } = await launch();
    await services.settings.update({ units: 'imperial' });
    const wording = services.settings.wording();
    const record = await addHike(services, '2025-08-01', { ...FIGURES, track: UP_TAKAO });
    const { frames } = await services.timelapse.sceneOf(record.id);

    expect(cardFigures(record, wording).map(({ value }) => value)).toEqual([
        '1.1\u00a0mi',
        '1,312\u00a0ft',
        '1:40',
    ]);
    expect(postText(record, wording)).toMatch(/1,96\d ft.*1\.1 mi.*1,312 ft/s);
    expect(frames.at(-1).figures).toEqual(['09:40', '1,965\u00a0ft', '1.1\u00a0mi']);
});

test('one noisy GPX has one ascent: as a course, a record, a card, a total and a best', async () => {
    const { services, ascent, bringIn, all } = await openLogbook();
    const track = [ascent()[0].map((point, i) => ({ ...point, ele: point.ele + (i % 2) * 17.3 }))];
    const file = outsideFile('walk.gpx', writeGpx({ tracks: [{ name: null, note: '', track }] }));
    await bringIn([file]);
    const [{ id, gainM }] = await all();
    const { months, bests } = await services.stats.overview();
    const wording = services.settings.wording();
    const onCard = cardFigures((await services.cards.contentOf(id)).record, wording)[1].value;
    const elsewhere = [
        gainM,
        months[0].gainM,
        bests.find(({ kind }) => kind === 'mostGain').value,
        (await services.gpxCourses.fromFile(file)).gainM,
    ];

    expect(Math.abs(gainM - 500)).toBeLessThan(50);
    expect(elsewhere.map(wording.format.height)).toEqual(Array(4).fill(onCard));
});
