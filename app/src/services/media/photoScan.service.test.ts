import { Cancelled } from '@yamashiori/core/formats/pacing';
import { launch } from '../../../../dev/node/simulatedPhone';
import { dayOfPhotos } from '../../../../dev/standins/media/samplePhotos';
import { addHike, TAKAO, TSUKUBA } from './testing/hikes';

const TOKYO = [139.771, 35.684];
const TAKAO_TOP = [139.2436, 35.6252];

const likelyOf = async (services) =>
    (await services.photoScan.scan()).candidates.filter(({ likely }) => likely);
const allRecords = (services) => services.storage.records.table.where('TRUE ORDER BY date');

test('finds the summit days, a day that turned back, and a town day that is not ticked', async () => {
    const { services } = await launch();
    const { candidates } = await services.photoScan.scan();
    const summits = ({ mountains }) =>
        mountains.filter(({ summited }) => summited).map(({ name }) => name);

    expect(candidates.map(({ facts, likely }) => [facts.date, summits(facts), likely])).toEqual([
        ['2025-06-08', [], false],
        ['2025-05-18', [], true],
        ['2025-04-02', ['鶴見岳'], true],
        ['2024-09-22', ['燕岳'], true],
        ['2024-07-14', ['蓼科山'], true],
        ['2024-04-28', ['筑波山'], true],
        ['2023-11-23', ['高尾山'], true],
    ]);
    expect(candidates[1].facts).toMatchObject({
        mountains: [{ name: '塔ノ岳', summited: false }],
        distanceM: null,
        gainM: null,
    });
});

test('only the first import passes the limit, and scanning or cancelling does not use it', async () => {
    const { phone, services } = await launch();
    await expect(services.photoScan.scan({ signal: { aborted: true } })).rejects.toThrow(Cancelled);
    await services.photoScan.import([]);
    const [later, ...first] = await likelyOf(services);
    expect(await services.photoScan.import(first)).toEqual({ finished: 5, draft: 0, merged: 0 });
    await services.photoCopies.copyWaiting();

    const restarted = (await launch(phone)).services;
    expect(await restarted.photoScan.status()).toMatchObject({ freePass: false, room: 0 });
    expect(await restarted.photoScan.import([later])).toEqual({ finished: 0, draft: 1, merged: 0 });
    await restarted.photoCopies.copyWaiting();
    expect(await likelyOf(restarted)).toEqual([]);
});

test('an import that fails on a full disk keeps the first import', async () => {
    const { phone, services } = await launch();
    const chosen = await likelyOf(services);
    phone.conditions.set({ diskFull: true });
    await expect(services.photoScan.import(chosen)).rejects.toThrow('ENOSPC');
    expect((await services.photoScan.status()).freePass).toBe(true);
});

test('a hike already in the logbook is offered as a merge, which keeps what was typed', async () => {
    const { services } = await launch();
    const typed = await addHike(services, '2024-04-28', {
        note: 'Windy',
        distanceM: 6400,
        tops: { [TSUKUBA]: true },
    });
    const offers = (await likelyOf(services)).filter(({ same }) => same);
    expect(offers).toMatchObject([{ same: { id: typed.id } }]);

    for (let tap = 0; tap < 2; tap++) {
        await services.photoScan.import(offers);
        await services.photoCopies.copyWaiting();
    }
    expect(await allRecords(services)).toMatchObject([{ note: 'Windy', distanceM: 6400 }]);
    expect(await services.photos.ofRecord(typed.id)).toHaveLength(5);
    expect((await services.photoScan.status()).freePass).toBe(true);
    expect((await services.photoScan.scan()).importedCount).toBe(1);
});

test('photos in the cloud follow their record once there is a signal', async () => {
    const { phone, services } = await launch();
    phone.photoLibrary.state.set({ inCloud: true });
    phone.conditions.set({ offline: true });
    await services.photoScan.import((await likelyOf(services)).slice(-1));
    await services.photoCopies.copyWaiting();
    const [{ id }] = await allRecords(services);
    expect(await services.photoCopies.waitingFor(id)).toEqual({ count: 5, copying: false });

    phone.conditions.set({ offline: false });
    const restarted = (await launch(phone)).services;
    await restarted.photoCopies.copyWaiting();
    expect(await restarted.photos.ofRecord(id)).toHaveLength(5);
    expect(await restarted.photoCopies.waitingFor(id)).toMatchObject({ count: 0 });
});

test('reads one photo a half hour, and a whole day only near a mountain', async () => {
    const { phone, services } = await launch();
    phone.photoLibrary.fillWith([
        ...dayOfPhotos('2024-01-01', Array(60).fill(TOKYO), 1),
        ...dayOfPhotos('2024-01-02', [null, null, ...Array(10).fill(TAKAO_TOP)], 1),
    ]);
    const positionOf = jest.spyOn(phone.photoLibrary, 'positionOf');
    positionOf.mockRejectedValueOnce(new Error('Cannot open the file'));

    const { candidates } = await services.photoScan.scan();
    expect(candidates.map(({ photos }) => photos.length)).toEqual([19]);
    expect(positionOf.mock.calls.filter(([id]) => id.startsWith('2024-01-01'))).toHaveLength(4);
});

test('asks for the unredacted files before saying that no photo has a position', async () => {
    const { phone, services } = await launch();
    phone.photoLibrary.state.set({ redacted: true });
    expect(await likelyOf(services)).toHaveLength(6);

    phone.photoLibrary.fillWith(dayOfPhotos('2024-01-01', [null, null]));
    expect(await services.photoScan.scan()).toMatchObject({ photoCount: 3, anyPosition: false });
});

test('stops when photos are denied, and sees only the selection under limited access', async () => {
    const { phone, services } = await launch();
    phone.conditions.set({ photosDenied: true });
    await expect(services.photoScan.scan()).rejects.toMatchObject({
        key: 'media.errors.photosDenied',
    });

    phone.conditions.set({ photosDenied: false });
    phone.photoLibrary.state.set({ limited: true });
    expect((await services.photoScan.scan()).photoCount).toBe(12);
    expect((await services.photoScan.status()).access).toBe('limited');
});

test('the first import makes a record of a draft that it adds to, and a later one does not', async () => {
    const { services } = await launch();
    for (const day of [1, 2, 3]) await addHike(services, `2020-01-0${day}`);
    const drafts = [
        await addHike(services, '2024-04-28', { tops: { [TSUKUBA]: true } }),
        await addHike(services, '2023-11-23', { tops: { [TAKAO]: true } }),
    ];
    const [first, later] = (await likelyOf(services)).filter(({ same }) => same);

    expect(await services.photoScan.import([first])).toEqual({ finished: 1, draft: 0, merged: 0 });
    expect(await services.photoScan.import([later])).toEqual({ finished: 0, draft: 1, merged: 0 });
    await services.photoCopies.copyWaiting();
    expect(await Promise.all(drafts.map(({ id }) => services.records.get(id)))).toMatchObject([
        { state: 'finished' },
        { state: 'draft' },
    ]);
});

test.each(['', '筑波山'])(
    'the record list for the query %j shows a draft as finished after the first import merges into it',
    async (query) => {
        const { services } = await launch();
        for (const day of [1, 2, 3]) await addHike(services, `2020-01-0${day}`);
        const draft = await addHike(services, '2024-04-28', { tops: { [TSUKUBA]: true } });
        async function getListedState() {
            const { rows } = await services.recordList.page({ query, count: 20 });
            return rows.find(({ record }) => record.id === draft.id).record.state;
        }
        expect(await getListedState()).toBe('draft');

        await services.photoScan.import(await likelyOf(services));
        await services.photoCopies.copyWaiting();

        expect(await getListedState()).toBe('finished');
    }
);
