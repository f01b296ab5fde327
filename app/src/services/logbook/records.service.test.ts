import { openLogbook } from './testing/logbook';

test('deleting a record takes its photos and memos, and promotes the oldest draft', async () => {
    const { services, phone, bringIn, gpx, all } = await openLogbook();
    const { photos, memos, records } = services.storage;
    await bringIn([0, 1, 2, 3, 4].map(gpx));
    const [{ id: recordId }] = await all();
    const attached = [
        [photos, { id: phone.ids.uuid(), recordId, takenAt: null }],
        [
            memos,
            {
                id: phone.ids.uuid(),
                recordId,
                at: 1,
                durationMs: 1,
                lat: null,
                lon: null,
                transcript: null,
            },
        ],
    ];
    for (const [kind, item] of attached) {
        await phone.files.write(kind.pathOf(item.id), new Uint8Array(1));
        await kind.save(item);
    }

    await services.records.remove(recordId);

    expect((await all()).map(({ state }) => state)).toEqual([
        'finished',
        'finished',
        'finished',
        'draft',
    ]);
    expect(await records.track(recordId)).toEqual([]);
    for (const [kind, { id }] of attached) {
        expect(await kind.table.version(id)).toMatchObject({ deleted: true });
        expect(await phone.files.sizeOf(kind.pathOf(id))).toBeNull();
    }
});

test('trimming measures again and drops the summit that was cut off', async () => {
    const { services, bringIn, gpx, all } = await openLogbook();
    await bringIn([gpx()]);
    expect(await services.recordEdits.trim((await all())[0], [0, 50])).toMatchObject({
        distanceM: 556,
        gainM: 250,
        movingMin: 50,
        mountains: [],
    });
});

test('a new date takes the track and the summit time along', async () => {
    const { services, bringIn, gpx, all, ascent } = await openLogbook();
    await bringIn([gpx()]);
    const moved = await services.recordEdits.edit((await all())[0], { date: '2025-07-30' });
    expect(await services.records.track(moved.id)).toEqual(ascent(2));
    expect(moved.mountains[0].summitAt).toBe(ascent(2)[0][100].t);
});

describe('the list', () => {
    async function twoHikes() {
        const logbook = await openLogbook();
        await logbook.bringIn([logbook.gpx()]);
        await logbook.services.recordEdits.enter({
            date: '2024-05-03',
            name: '裏山',
            note: 'ライチョウ 100%',
        });
        return logbook;
    }

    test.each([
        ['', ['2025-08-01', '2024-05-03']],
        ['雲取', ['2025-08-01']],
        ['くもとり', ['2025-08-01']],
        ['KUMOTORI', ['2025-08-01']],
        ['らいちょう', ['2024-05-03']],
        ['２０２４年５月', ['2024-05-03']],
        ['雲取 2024', []],
    ])('finds “%s”', async (query, dates) => {
        const { rows } = await (await twoHikes()).services.recordList.page({ query, count: 9 });
        expect(rows.map(({ record }) => record.date)).toEqual(dates);
    });

    test('draws a page without loading a track', async () => {
        const { services, phone } = await twoHikes();
        const reads = jest.spyOn(phone.database, 'all');
        const page = await services.recordList.page({ query: '', count: 1 });
        expect(page).toMatchObject({
            hasMore: true,
            rows: [{ outline: expect.stringMatching(/^M50 100L.*L50 0$/) }],
        });
        expect(reads.mock.calls.join()).toMatch(/FROM records/);
        expect(reads.mock.calls.join()).not.toMatch(/FROM tracks/);
    });
});
