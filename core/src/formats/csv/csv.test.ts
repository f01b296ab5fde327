import { UNKNOWN_FACTS } from '../../record/facts';
import { point } from '../../track/testing/walks';
import { readHikeFile } from '../readHikeFile';
import { encoded, fileOf } from '../testing/files';
import { formatLogbookCsvChunks, formatPointsCsvChunks } from './write';

const read = (content, options) => readHikeFile(fileOf('a.csv', content), options);
const factsIn = async (content, options) =>
    (await read(content, options)).hikes.map(({ facts }) => facts);
const problemsIn = async (content) =>
    (await read(content)).problems.map(({ key, details }) => [key.split('.').pop(), details.row]);

const CLEAN = '日付,山名,距離(km),累積標高(m)\n2024/8/3,燕岳,12.5,1450\n';

describe('a logbook as people keep it', () => {
    test.each([
        ['UTF-8', CLEAN],
        ['Shift_JIS', encoded(CLEAN, 'SJIS')],
        ['UTF-16 with tabs', encoded(CLEAN.replaceAll(',', '\t'), 'UTF16')],
        ['semicolons', 'DATE;Mountain;Distance (km);Gain (m)\r\n2024.08.03;燕岳;12,5;1.450\r\n'],
        ['a title, empty rows and a total', `山行記録,,\n\n${CLEAN},,,\n合計,,12.5,1450\n`],
        [
            'full width',
            '日付,山名,距離（ｋｍ）,累積標高（ｍ）\n２０２４年８月３日(土),燕岳,１２．５,１４５０',
        ],
        ['units in cells', '山,登山日,距離,登り\n燕岳,R6.8.3,約12.5km,"1,450 m"'],
        ['other units', 'date,peak,distance_m,gain [ft]\n"Aug 3, 2024",燕岳,12500,4757'],
        [
            'a column each for year, month and day',
            '年,月,日,山名,距離,のぼり\n2024,8,3,燕岳,12.5,1450',
        ],
        ['a row of units', '日付,山名,距離,のぼり\n,,(m),(ft)\n2024/8/3,燕岳,12500,4757'],
        ['a span of days', CLEAN.replace('8/3', '8/3〜4')],
        ['a date left as Excel’s number', CLEAN.replace('2024/8/3', '45507')],
    ])('reads the same with %s', async (_, content) => {
        expect(await read(content)).toMatchObject({
            problems: [],
            hikes: [
                {
                    facts: { date: '2024-08-03', distanceM: 12_500, gainM: 1450 },
                    written: { text: '燕岳' },
                },
            ],
        });
    });

    test.each(['UTF8', 'SJIS'])('keeps a comma, a quote and a line break in %s', async (to) => {
        const facts = await factsIn(encoded('日付,タイトル\n2024/8/3,"槍, ""穂高""\n縦走"', to));
        expect(facts.map(({ name }) => name)).toEqual(['槍, "穂高"\n縦走']);
    });

    test.each(['5:30', '5:30:00', '5時間30分', '5時間半', '5h 30m', '5.5', '330'])(
        'reads %s as a time',
        async (time) => {
            expect(await factsIn(`日付,行動時間\n2024/8/3,${time}`)).toMatchObject([
                { movingMin: 330 },
            ]);
        }
    );

    test('keeps columns that a record lacks in its note', async () => {
        const [{ note }] = await factsIn('No,日付,山名,天気,メモ\n1,2024/8/3,燕岳,晴れ,雷鳥');
        expect(note).toBe('雷鳥\n天気: 晴れ');
    });

    test.each(['×', 'Ｘ', '❌', '△', '八合目まで', '予定', 'Turned back', ''])(
        'does not count “%s” as a summit where others are ticked',
        async (mark) => {
            const { hikes } = await read(
                `日付,山名,登頂\n2024/8/3,燕岳,○\n2024/8/4,富士山,${mark}`
            );
            expect(hikes.map(({ written }) => written.summited)).toEqual([[true], [false]]);
        }
    );

    test('counts an empty mark as a summit where only failures are marked', async () => {
        const { hikes } = await read('日付,山名,登頂\n2024/8/3,燕岳,\n2024/8/4,富士山,撤退');
        expect(hikes.map(({ written }) => written.summited)).toEqual([[true], [false]]);
    });

    test('keeps a length in days as a note', async () => {
        expect(await factsIn('日付,所要時間\n2024/8/3,1泊2日')).toMatchObject([
            { movingMin: null, note: '所要時間: 1泊2日' },
        ]);
    });

    test('does not take a time of day for the time on foot', async () => {
        expect(await factsIn('日付,時刻,山名\n2024/8/3,10:30,燕岳')).toMatchObject([
            { movingMin: null, startedAt: Date.parse('2024-08-03T10:30+09:00') },
        ]);
    });

    test('may give a height for each of a cell’s mountains', async () => {
        expect(await problemsIn('日付,山名,標高\n2024/8/3,北岳・間ノ岳,3193m・3190m')).toEqual([]);
    });

    test('is not a track for giving each top’s position', async () => {
        const text =
            'Date,Name,Lat,Lon\n2024-08-03,Fuji,35.36,138.73\n2024-08-05,Takao,35.63,139.24';
        expect(await factsIn(text)).toMatchObject([{ name: 'Fuji' }, { name: 'Takao' }]);
    });

    test('names each bad row, and reads the others', async () => {
        const text = `${CLEAN}2024/2/30,a,1,1\n\n2024/8/4,a,far,1\n2024/8/5,a,12,5,100\n,a,1,1\n2024/8/6,a,-3,1`;
        expect(await problemsIn(text)).toEqual([
            ['csvDate', 3],
            ['csvNumber', 5],
            ['csvShifted', 6],
            ['csvNoDate', 7],
            ['csvNumber', 8],
        ]);
        expect(await factsIn(text)).toHaveLength(1);
    });

    test('refuses a control character, rather than garble the names', async () => {
        await expect(read('Date,Mountain\n2024/8/3,燕\0岳')).rejects.toThrow(/csvBinary.*"line":2/);
    });

    test('refuses an open quotation mark, which would swallow the rows after it', async () => {
        await expect(read(`${CLEAN}2024/8/4,"a,1,1\n2024/8/5,b,1,1`)).rejects.toMatchObject({
            details: { row: 3 },
        });
    });
});

describe('what is ambiguous', () => {
    const DATES = 'Date,Mountain\n03/08/2024,a';

    test('a date is asked about', async () => {
        expect(await read(DATES)).toMatchObject({
            hikes: [],
            dateQuestion: { row: 2, readings: [{ date: '2024-08-03' }, { date: '2024-03-08' }] },
        });
        expect(await factsIn(DATES, { dateOrder: 'MDY' })).toMatchObject([{ date: '2024-03-08' }]);
    });

    test('unless another row settles the order', async () => {
        expect((await factsIn(`${DATES}\n25/08/2024,b`))[0].date).toBe('2024-08-03');
    });

    test('a number that may be thousands is named with its row', async () => {
        expect(await problemsIn('Date;Gain (m)\n2024/8/3;12.345')).toEqual([['csvDecimal', 2]]);
    });
});

describe('a track', () => {
    const track = [[point(36, 1000.5, 0), point(36.001, null, 1)], [point(36.02, 2000, 30)]];

    test.each(['ja', 'en'])('comes back the same from an export in %s', async (language) => {
        const { hikes } = await read(
            [...formatPointsCsvChunks({ name: '=燕岳', note: 'a\nb', track }, language)].join('')
        );
        expect(hikes).toMatchObject([{ track, facts: { name: '=燕岳', note: 'a\nb' } }]);
    });

    test('may have its date and time apart, decimal commas, and the newest row first', async () => {
        const text =
            '日付;時刻;緯度;経度;標高\n2025年8月1日;5:01;36,001;138;\n2025年8月1日;5:00;36;138;1000,5';
        expect((await read(text)).hikes[0].track).toEqual([track[0]]);
    });

    test.each(['2025-08-01T05:0#:00Z', '175399200#'])(
        'may name points timed as %s',
        async (time) => {
            const rows = [1, 2, 3].map((n) => `${time.replace('#', `${n}`)},P${n},36.00${n},138`);
            const { hikes } = await read(`timestamp,name,lat,lon\n${rows.join('\n')}`);
            expect(hikes.map(({ track: [points] }) => points.length)).toEqual([3]);
        }
    );

    test('is refused for one bad row', async () => {
        await expect(read('lat,lon\n36,138\n138,36')).rejects.toMatchObject({
            details: { row: 3, value: '138' },
        });
    });
});

describe.each(['ja', 'en'])('an exported logbook in %s', (language) => {
    const facts = {
        date: '2025-08-01',
        name: '@home',
        note: '=SUM(A1)',
        startedAt: point(0, 0, 0).t,
        endedAt: point(0, 0, 2000).t,
        distanceM: 1234,
        gainM: 1234,
        lossM: 0,
        highestM: 2763,
        movingMin: 15,
    };
    const text = [...formatLogbookCsvChunks([{ ...UNKNOWN_FACTS, ...facts }], language)].join('');

    test('opens in Excel with plain numbers and no formula', () => {
        expect(text).toMatch(/^\ufeff.*\r\n.*,1234,.*,"'=SUM\(A1\)",\r\n$/);
    });

    test('comes back the same', async () => {
        expect(await factsIn(text)).toEqual([facts]);
    });
});
