import { readHikeFile } from '../readHikeFile';
import { fileOf } from '../testing/files';

const readRows = (...rows) => readHikeFile(fileOf('a.csv', rows.join('\n')));
const readFacts = async (...rows) => (await readRows(...rows)).hikes.map(({ facts }) => facts);
const readDates = async (...rows) => (await readFacts(...rows)).map(({ date }) => date);

describe('dates', () => {
    test.each([
        '令和６年８月３日（土）',
        '令6.8.3',
        '2024/8/3 土',
        '2024年8月3・4日',
        '2024/8/3(土)-4(日)',
        '2024年08月03日(土) [日帰り]',
        '2024年08月03日(土) ～ 2024年08月04日(日)',
        '2024−08−03',
    ])('parses %s', async (cell) => {
        expect(await readDates('日付,山名', `${cell},燕岳`)).toEqual(['2024-08-03']);
    });

    test.each([
        ['a time range with a hyphen', '日時,山名', '2024/8/3 6:30-15:00,燕岳'],
        ['a time range with a tilde', '日時,山名', '2024/8/3 6:30～15:00,燕岳'],
        ['a hyphen after the date', '日時,山名', '2024/08/03-06:30:00,燕岳'],
        ['a negative UTC offset', '日時,山名', '2024-08-02T14:30-07:00,燕岳'],
        ['a UTC heading', 'Date (UTC),Mountain', '2024-08-02 21:30,Fuji'],
        [
            'Strava in English',
            'Activity ID,Activity Date,Distance',
            '1,"Aug 2, 2024, 9:30:00 PM",9',
        ],
        [
            'Strava in Japanese',
            'アクティビティID,アクティビティ実行日,距離',
            '1,2024/08/02 21:30:00,9',
        ],
    ])('parses the start time of %s', async (_, header, row) => {
        expect(await readFacts(header, row)).toMatchObject([
            { date: '2024-08-03', startedAt: Date.parse('2024-08-03T06:30+09:00') },
        ]);
    });

    test('does not parse the last day of 8/13-15 as a year', async () => {
        expect(await readDates('年,月日,山名', '2024,8/13-15,北岳')).toEqual(['2024-08-13']);
    });

    test.each(['8/13-15', '2010/8/1、2015/7/20'])('rejects %s', async (cell) => {
        const { problems } = await readRows('日付,山名', `${cell},北岳`);
        expect(problems).toMatchObject([{ key: 'logbook.errors.csvDate' }]);
    });

    test('fills down a year that is written once', async () => {
        const dates = await readDates('年,月日,山名', '2024年,8/3,北岳', ',9/4,燕岳');
        expect(dates).toEqual(['2024-08-03', '2024-09-04']);
    });

    test('rejects an empty year if other rows repeat theirs', async () => {
        const { problems } = await readRows('年,月日,山名', '2024,8/3,a', '2024,8/4,b', ',9/4,c');
        expect(problems).toMatchObject([{ details: { row: 4 } }]);
    });

    test('replaces a ditto mark with the cell above', async () => {
        const dates = await readDates('日付,山名', '2024/8/3,北岳', '〃,間ノ岳');
        expect(dates).toEqual(['2024-08-03', '2024-08-03']);
    });

    test('combines the end time with the end date', async () => {
        const [{ endedAt }] = await readFacts('入山日,下山日,到着', '2024/8/3,2024/8/4,15:00');
        expect(endedAt).toBe(Date.parse('2024-08-04T15:00+09:00'));
    });
});

test.each([
    ['行動時間', '約5時間30分', { movingMin: 330 }],
    ['行動時間', '5時間30分20秒', { movingMin: 330 }],
    ['行動時間', '0.229166667', { movingMin: 330 }],
    ['タイム,移動時間', '08:12:45,05:30:10', { movingMin: 330 }],
    ['Duration (days)', '2', { movingMin: null, note: 'Duration (days): 2' }],
    ['距離', '往復12km', { distanceM: 12_000 }],
    ['累積標高', '"1,234m程度"', { gainM: 1234 }],
    ['下り', '-1200', { lossM: 1200 }],
])('parses %s written as %s', async (headings, cells, expected) => {
    expect(await readFacts(`日付,${headings}`, `2024/8/3,${cells}`)).toMatchObject([expected]);
});

test('joins numbered mountain columns', async () => {
    const { hikes } = await readRows('日付,山名1,山名２,山名3', '2024/8/3,北岳,間ノ岳,');
    expect(hikes[0].written.text).toBe('北岳、間ノ岳');
});

test('rejects a sensor log without positions', async () => {
    const rows = Array(601).fill('2024/8/3 6:30,1500');
    await expect(readRows('Date,Altitude', ...rows)).rejects.toThrow(/csvSameDate.*"limit":600/);
});
