import { writeGpx } from '@yamashiori/core/formats/gpx/write';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import { HOUR_MS } from '@yamashiori/core/time/japanTime';
import { outsideFile } from '../../../../dev/standins/scriptedDocuments';
import { NO_ANSWERS, reviewImport } from './importReview';
import { csv, openLogbook } from './testing/logbook';

const ROW = csv('日付,山名,距離,メモ', '2025/8/1,雲取山,20,雲海');

describe('importing', () => {
    test('a GPX file gives its Japanese day, its figures and its summit', async () => {
        const { bringIn, gpx, all, top } = await openLogbook();
        await bringIn([gpx()]);
        expect(await all()).toMatchObject([
            {
                date: '2025-08-01',
                distanceM: 1112,
                gainM: 500,
                movingMin: 100,
                mountains: [{ mountainId: top.id, summited: true }],
            },
        ]);
    });

    test('one file has the same ascent as a course and as a record', async () => {
        const { services, bringIn, gpx, all } = await openLogbook();
        await bringIn([gpx()]);
        const [{ gainM, distanceM }] = await all();
        expect(await services.gpxCourses.fromFile(gpx())).toMatchObject({ gainM, distanceM });
    });

    test('a second time adds nothing', async () => {
        const { bringIn, gpx, all } = await openLogbook();
        const twice = csv('日付,山名,距離', '2024/8/3,裏の山,3', '2024/8/3,裏の山,4');
        await bringIn([gpx(), gpx(), twice]);
        expect((await bringIn([gpx(), twice])).counts).toEqual({ add: 0, merge: 0, skip: 3 });
        expect(await all()).toHaveLength(3);
    });

    test('a broken file changes nothing and does not stop the others', async () => {
        const { read, bringIn, gpx, all } = await openLogbook();
        const files = [outsideFile('cut.gpx', '<gpx><trk>'), gpx()];
        expect((await read(files)).files[0].problems).toMatchObject([
            { details: { line: 1, column: 10 } },
        ]);
        await bringIn(files);
        expect(await all()).toHaveLength(1);
    });

    test('skips a row dated after today, which would tick a peak not yet climbed', async () => {
        const { bringIn } = await openLogbook();
        const { hikes } = await bringIn([csv('日付,山名', '2025/8/1,燕岳', '2025/8/2,燕岳')]);
        expect(hikes).toMatchObject([{ action: 'add' }, { action: 'skip', isFuture: true }]);
    });

    test('past the free limit keeps drafts, whole', async () => {
        const { services, bringIn, gpx, all, ascent } = await openLogbook();
        expect((await bringIn([0, 1, 2, 3].map(gpx))).drafts).toBe(1);
        const draft = (await all()).find(({ state }) => state === 'draft');
        expect(await services.records.track(draft.id)).toEqual(ascent(0));
    });

    test('an exported logbook is the same hikes on another phone, without a question', async () => {
        const [first, second] = [await openLogbook(), await openLogbook()];
        await first.bringIn([first.gpx(), csv('日付,山名,標高,登頂', '2024/8/3,富士山,3776,撤退')]);
        await first.services.recordExports.shareLogbook();
        const exported = outsideFile('log.csv', first.phone.documents.shared[0].bytes);
        expect((await second.bringIn([exported])).questions).toEqual([]);
        const told = ({ date, gainM, mountains: [{ mountainId, summited }] }) => [
            date,
            gainM,
            mountainId,
            summited,
        ];
        expect((await second.all()).map(told)).toEqual((await first.all()).map(told));
        expect((await first.bringIn([exported])).counts.skip).toBe(2);
    });
});

describe('one hike from several sources', () => {
    test.each(['together', 'row first', 'track first'])('is merged, %s', async (order) => {
        const { services, bringIn, gpx, all, ascent } = await openLogbook();
        const batches = {
            together: [[ROW, gpx()]],
            'row first': [[ROW], [gpx()]],
            'track first': [[gpx()], [ROW]],
        };
        for (const files of batches[order]) await bringIn(files);
        const records = await all();
        expect(records).toMatchObject([
            { source: 'gpx', note: '雲海', distanceM: 1112, mountains: [{}] },
        ]);
        expect(await services.records.track(records[0].id)).toEqual(ascent());
    });

    test('stays two if the hiker says so', async () => {
        const { read, bringIn, gpx } = await openLogbook();
        await bringIn([gpx()]);
        const reading = await read([ROW]);
        const actions = { [reading.files[0].hikes[0].id]: 'add' };
        expect(reviewImport(reading, { ...NO_ANSWERS, actions }).counts.add).toBe(1);
    });

    test('photos never replace a recorded track', async () => {
        const { services, bringIn, gpx, ascent } = await openLogbook();
        const { records } = services;
        await bringIn([gpx()]);
        const photos = [ascent()[0].slice(-2)];
        const facts = {
            ...UNKNOWN_FACTS,
            ...(await records.describeTrack(photos)),
            source: 'photo',
        };
        const { id } = await records.findSame(facts);
        expect(await records.merge(id, facts, photos)).toMatchObject({ source: 'gpx', gainM: 500 });
        expect(await records.track(id)).toEqual(ascent());
    });

    test('a watch completes the track of a phone whose battery died', async () => {
        const { services, bringIn, gpx, ascent, all, phone, top } = await openLogbook();
        const { records } = services;
        const half = [ascent()[0].slice(0, 50)];
        const facts = { ...UNKNOWN_FACTS, ...(await records.describeTrack(half)), source: 'live' };
        const { id } = await records.add({ ...facts, id: phone.ids.uuid() }, half);
        expect((await bringIn([gpx()])).counts.merge).toBe(1);
        expect(await records.track(id)).toEqual(ascent());
        expect(await all()).toMatchObject([
            { source: 'live', gainM: 500, mountains: [{ mountainId: top.id }] },
        ]);
        expect((await bringIn([gpx()])).counts.skip).toBe(1);
    });

    test('a shorter track elsewhere never replaces a recording, whatever its times', async () => {
        const { bringIn, gpx, ascent } = await openLogbook();
        await bringIn([gpx()]);
        const [[{ t }]] = ascent();
        const track = [
            [-1, 5].map((hours) => ({
                t: t + hours * HOUR_MS,
                lat: 35 + hours / 1e4,
                lon: 135,
                ele: 90,
            })),
        ];
        const stroll = outsideFile(
            'a.gpx',
            writeGpx({ tracks: [{ name: null, note: '', track }] })
        );
        expect((await bringIn([stroll])).counts).toEqual({ add: 1, merge: 0, skip: 0 });
    });

    test('importing a file again does not undo its trim', async () => {
        const { services, bringIn, gpx, all } = await openLogbook();
        await bringIn([gpx()]);
        await services.recordEdits.trim((await all())[0], [0, 50]);
        expect((await bringIn([gpx()])).counts.skip).toBe(1);
    });
});
