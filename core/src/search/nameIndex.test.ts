import { foldName } from './fold';
import { buildNameIndex, searchNameIndex } from './nameIndex';

const entries = [
    ['富士山', 'ふじさん'],
    ['槍ヶ岳', 'やりがたけ', 'Yariga Take'],
    ['水晶岳', 'すいしょうだけ', '黒岳'],
    ['塔ノ岳', 'とうのだけ'],
    ['袈裟丸山', 'けさまるやま'],
    ['黒岳', 'くろだけ'],
    ['大岳山', 'おおだけさん'],
    ['丸山', 'まるやま'],
    ['大岳', 'おおだけ'],
    ['富士', 'ふじ'],
];
const index = buildNameIndex(entries);
const find = (query, limit = 10) =>
    searchNameIndex(index, query, limit).map((entry) => entries[entry][0]);

test.each([
    [
        '槍ヶ岳',
        [
            '槍ケ岳',
            '槍が岳',
            '槍ガ岳',
            '槍ｹ岳',
            '槍ヶ嶽',
            'ヤリガタケ',
            'ﾔﾘｶﾞﾀｹ',
            'YARIGATAKE',
            'Mt. Yari',
            'ｙａｒｉ',
            ' 槍ケ',
        ],
    ],
    ['塔ノ岳', ['塔の岳', '塔之岳', 'Tōnodake', 'tounodake', 'Tohnodake', 'Mount Tono']],
    ['富士山', ['Mt.Fuji', 'huzisan', 'Fuji-san', '富士', 'ふじ']],
    ['水晶岳', ['suisyoudake', 'Suisho']],
])('%s comes first however it is typed', (name, queries) => {
    expect(queries.map((query) => find(query)[0])).toEqual(queries.map(() => name));
});

test('a name typed in full comes before better-known names that hold it', () => {
    expect(find('丸山')).toEqual(['丸山', '袈裟丸山']);
    expect(find('大岳')).toEqual(['大岳', '大岳山']);
});

test('a main name comes before the alias of a slightly better-known mountain', () => {
    expect(find('黒岳')).toEqual(['黒岳', '水晶岳']);
});

test('the limit keeps the best known', () => {
    expect(find('山', 2)).toEqual(['富士山', '袈裟丸山']);
});

test.each(['', '  ', 'Mt.', '%', '\n', '\t', '\ue000', 'zzz'])('%j finds nothing', (query) => {
    expect(find(query)).toEqual([]);
});

test('names of different mountains stay different', () => {
    expect(foldName('中ノ岳')).not.toBe(foldName('中岳'));
});

test('entry numbers survive in a large index', () => {
    const many = buildNameIndex(Array.from({ length: 5000 }, (_, entry) => [`${entry}山`]));
    expect(searchNameIndex(many, '4999山', 1)).toEqual([4999]);
});
