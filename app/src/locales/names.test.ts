import { wordingFor } from './wording';

jest.mock('./romaji/table.generated', () => ({
    ROMAJI_TABLE: {
        上高地: 'Kamikochi',
        槍沢: 'Yarisawa',
        横尾: 'Yokoo',
        横尾駅: null,
        yn1: 'Daisen',
    },
}));

const { names } = wordingFor('en', 'metric');

test.each([
    ['上高地', 'Kamikochi'],
    ['横尾山荘', 'Yokoo Sanso'],
    ['横尾避難小屋', 'Yokoo Shelter'],
    ['横尾登山口バス停付近', 'Yokoo Trailhead Bus Stop area'],
    ['五合目', '5th Station'],
])('romanizes %s as %s', (name, expected) => {
    expect(names.getRomaji({ name })).toBe(expected);
});

test.each(['徳沢小屋', '横尾本谷', 'constructor', '', null])('has no romaji for %j', (name) => {
    expect(names.getRomaji({ name })).toBeNull();
});

test('a null entry overrides a known stem', () => {
    expect(names.getRomaji({ name: '横尾駅' })).toBeNull();
});

test('a mountain with an ambiguous name is found by its id', () => {
    expect(names.getRomaji({ name: '大山', mountainId: 'yn1' })).toBe('Daisen');
});

test('Japanese has no romaji', () => {
    expect(wordingFor('ja', 'metric').names.getRomaji({ name: '上高地' })).toBeNull();
});

test.each([
    ['round-trip', '上高地', '上高地', '横尾・槍沢', 'Kamikochi via Yokoo, Yarisawa'],
    ['traverse', '上高地', '横尾', null, 'Kamikochi to Yokoo'],
    ['traverse', '徳沢', '横尾', null, 'to Yokoo'],
    ['loop', '徳沢', '徳沢', '涸沢', null],
])('romanizes a %s from %s to %s via %s', (shape, startName, endName, via, expected) => {
    expect(names.getCourseRomaji({ shape, startName, endName, via })).toBe(expected);
});
