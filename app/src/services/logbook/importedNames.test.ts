import { DIFFERS_BY_ROW, NO_ANSWERS, reviewImport } from './importReview';
import { csv, openLogbook } from './testing/logbook';

const heightsOf = (records) =>
    records.map(({ mountains }) =>
        mountains.map(({ elevationM }) => elevationM && Math.round(elevationM / 100))
    );

describe('a name that several mountains share', () => {
    const TWO_ROWS = csv('日付,山名', '2023/8/3,駒ヶ岳', '2024/8/3,駒ケ岳');

    test('is one question, best known first, and is kept as written if unanswered', async () => {
        const { bringIn, all } = await openLogbook();
        const { questions } = await bringIn([TWO_ROWS]);
        expect(questions.map(({ hikes }) => hikes.map(({ row }) => row))).toEqual([[2, 3]]);
        const fames = questions[0].candidates.map(({ fame }) => fame);
        expect(fames).toEqual([...fames].sort((a, b) => b - a));
        expect((await all())[0].mountains).toMatchObject([{ mountainId: null, name: '駒ヶ岳' }]);
    });

    test('is not asked again once answered and imported', async () => {
        const { read, bringIn, all } = await openLogbook();
        const [{ key, candidates }] = reviewImport(await read([TWO_ROWS]), NO_ANSWERS).questions;
        await bringIn([TWO_ROWS], { mountains: { [key]: candidates[0].id } });
        expect(await bringIn([TWO_ROWS])).toMatchObject({ questions: [], counts: { skip: 2 } });
        expect((await all())[1].mountains).toMatchObject([{ mountainId: candidates[0].id }]);
    });

    test('can be answered at a later import, which adds no record', async () => {
        const { bringIn, all } = await openLogbook();
        const [{ key, candidates }] = (await bringIn([TWO_ROWS])).questions;
        await bringIn([TWO_ROWS], { mountains: { [key]: candidates[0].id } });
        const answered = { mountains: [{ mountainId: candidates[0].id }] };
        expect(await all()).toMatchObject([answered, answered]);
    });

    test('can be asked row by row', async () => {
        const reading = await (await openLogbook()).read([TWO_ROWS]);
        const [{ key }] = reviewImport(reading, NO_ANSWERS).questions;
        const answers = { ...NO_ANSWERS, mountains: { [key]: DIFFERS_BY_ROW } };
        expect(reviewImport(reading, answers).questions).toHaveLength(2);
    });

    test('is settled by a height, a prefecture or a neighbour', async () => {
        const { bringIn, all } = await openLogbook();
        const file = csv(
            '日付,山名,標高,都道府県',
            '2021/8/3,駒ヶ岳,"1,637",',
            '2022/8/3,高尾山,,東京都',
            '2023/8/3,奥穂高岳・中岳,,',
            '2024/8/3,Mt. Fuji,3776,'
        );
        expect((await bringIn([file])).questions).toEqual([]);
        expect(heightsOf(await all())).toEqual([[16], [6], [32, 31], [38]]);
    });
});

describe('a name with one famous bearer', () => {
    test('can be changed to another, which a later import keeps', async () => {
        const { read, bringIn, all } = await openLogbook();
        const file = csv('日付,山名', '2024/8/3,雲取山');
        const [{ key, candidates, answer }] = reviewImport(
            await read([file]),
            NO_ANSWERS
        ).questions;
        expect(answer).toBe(candidates[0].id);
        await bringIn([file], { mountains: { [key]: candidates[1].id } });
        expect((await bringIn([file])).counts.skip).toBe(1);
        expect(heightsOf(await all())).toEqual([[9]]);
    });

    test('is asked about when the row gives another height or prefecture', async () => {
        const { bringIn, all } = await openLogbook();
        await bringIn([csv('日付,山名,標高,県', '2024/8/3,燕岳,500,', '2024/8/4,燕岳,,高知')]);
        expect(heightsOf(await all())).toEqual([[null], [null]]);
    });
});

describe('a cell as a hiker writes it', () => {
    let logbook;
    beforeAll(async () => (logbook = await openLogbook()));
    async function factsOf(cell) {
        const reading = await logbook.read([csv('日付,山名', `2024/8/3,"${cell}"`)]);
        return reviewImport(reading, NO_ANSWERS).hikes[0].facts;
    }

    test.each([
        ['富士山', [38]],
        ['雲取山', [20]],
        ['燕岳', [28]],
        ['高尾山', [6]],
        ['北岳', [32]],
        ['Mt. Fuji', [38]],
        ['Aino-dake', [32]],
        ['Nasu-dake', [19]],
        ['大山', [null]],
        ['御岳山', [null]],
        ['城山', [null]],
        ['Akadake', [null]],
        ['大山（神奈川）', [13]],
        ['駒ヶ岳 2,133m', [21]],
        ['高尾山と陣馬山', [6, 9]],
        ['高尾山（1号路、6号路）', [6]],
        ['白峰三山（北岳・間ノ岳・農鳥岳）', [32, 32, 30]],
        ['八ヶ岳（硫黄岳）', [28]],
        ['硫黄岳（八ヶ岳）', [28]],
        ['北岳－間ノ岳', [32, 32]],
        ['北岳→間ノ岳→北岳', [32, 32]],
        ['高尾山～陣馬山縦走', [6, 9]],
        ['大菩薩嶺 雲取山', [21, 20]],
        ['富士山 吉田ルート', [38]],
        ['北アルプス 燕岳', [28]],
        ['涸沢（穂高岳）', [null]],
    ])('%s gives tops of %j hundred metres', async (cell, heights) => {
        expect(heightsOf([await factsOf(cell)])).toEqual([heights]);
    });

    test.each(['槍ヶ岳 ※悪天のため撤退', '槍ヶ岳　途中撤退', '槍ヶ岳、撤退', '槍ヶ岳 中止'])(
        '%s does not count as a summit',
        async (cell) => {
            expect((await factsOf(cell)).mountains).toMatchObject([
                { name: '槍ヶ岳', summited: false },
            ]);
        }
    );

    test('does not turn a catalog name with brackets into a title', async () => {
        expect((await factsOf('八ヶ岳（赤岳）')).name).toBeNull();
    });

    test('may say which top was not reached, and its words are kept', async () => {
        expect(await factsOf('槍ヶ岳、奥穂高岳（雨で撤退）')).toMatchObject({
            name: '槍ヶ岳、奥穂高岳（雨で撤退）',
            mountains: [{ summited: true }, { summited: false }],
        });
    });
});
