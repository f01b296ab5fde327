import { launch } from '../../../../dev/node/simulatedPhone';
import { addHike, TAKAO, TATESHINA, TSUKUBA } from './testing/hikes';

const FAMOUS = { listId: 'hyakumeizan', search: '', show: 'all' };
let services;

beforeAll(async () => {
    ({ services } = await launch());
    await addHike(services, '2023-05-03', { tops: { [TSUKUBA]: true } });
    await addHike(services, '2024-11-03', { tops: { [TSUKUBA]: true, [TAKAO]: true } });
    await addHike(services, '2024-12-01', { tops: { [TATESHINA]: false } });
});

const idsOf = async (filter) =>
    (await services.peaks.list({ ...FAMOUS, ...filter }, 200)).peaks.map(
        ({ mountain }) => mountain.id
    );

test('completion covers the 18 lists, Other and All, and counts a mountain once', async () => {
    const lists = await services.peaks.completion();
    expect(lists).toHaveLength(20);
    expect(lists.find(({ id }) => id === 'hyakumeizan')).toMatchObject({ climbed: 1, total: 100 });
    expect(lists.slice(-2)).toMatchObject([
        { id: 'other', climbed: 0 },
        { id: 'all', climbed: 2 },
    ]);
});

test('a tick carries the date of every ascent, latest first', async () => {
    const { peaks } = await services.peaks.list({ ...FAMOUS, show: 'climbed' }, 10);
    expect(peaks).toMatchObject([
        { mountain: { id: TSUKUBA }, ascents: [{ date: '2024-11-03' }, { date: '2023-05-03' }] },
    ]);
});

test('a mountain whose top was missed is still left', async () => {
    const left = await idsOf({ show: 'left' });
    expect(left).toHaveLength(99);
    expect(left).toContain(TATESHINA);
});

test('a search stays inside the list, in any spelling', async () => {
    for (const search of ['筑波', 'つくば', 'tsukuba'])
        expect(await idsOf({ search })).toEqual([TSUKUBA]);
    expect(await idsOf({ search: '高尾山' })).not.toContain(TAKAO);
    expect((await idsOf({ search: '高尾山', listId: 'all' }))[0]).toBe(TAKAO);
});

test('only the rows asked for are loaded', async () => {
    const { peaks, count } = await services.peaks.list({ ...FAMOUS, listId: 'all' }, 40);
    expect(peaks).toHaveLength(40);
    expect(count).toBeGreaterThan(10_000);
});

test('the map of all mountains keeps every climbed one, and the best known of the rest', async () => {
    const { dots } = await services.peaks.onMap({ ...FAMOUS, listId: 'all' });
    expect(dots).toHaveLength(1502);
    expect(
        dots
            .filter(({ climbed }) => climbed)
            .map(({ id }) => id)
            .sort()
    ).toEqual([TSUKUBA, TAKAO]);
});

test.each([
    ['浅間山', '前掛山', { lat: 36.4037, lon: 138.51331, ele: 2524 }],
    ['富士山', 'the crater rim', { lat: 35.36553, lon: 138.73294, ele: 3715 }],
])('%s is ticked by reaching %s', async (name, _top, point) => {
    const { services } = await launch();
    const track = [
        [
            { ...point, lat: point.lat + 0.001, t: null },
            { ...point, t: null },
        ],
    ];
    const { mountains } = await services.records.describeTrack(track);
    await addHike(services, '2024-08-01', { mountains });

    const { peaks } = await services.peaks.list({ ...FAMOUS, show: 'climbed' }, 10);
    expect(peaks.map(({ mountain }) => mountain.name)).toEqual([name]);
});
