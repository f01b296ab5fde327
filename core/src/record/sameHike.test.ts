import { UNKNOWN_FACTS } from './facts';
import { isSameHike, mergeHikes } from './sameHike';
import { unlistedMountain } from './summits';

const createPhotoAccount = (date, points) => ({
    facts: { ...UNKNOWN_FACTS, source: 'photo', date },
    points,
});

test('merging the photos of a second day keeps the date and track of the first', () => {
    const merged = mergeHikes(
        createPhotoAccount('2024-08-03', 5),
        createPhotoAccount('2024-08-04', 9)
    );
    expect(merged).toMatchObject({ takesTrack: false, facts: { date: '2024-08-03' } });
});

test.each([
    ['大岩山（往路）', true],
    ['朝の散歩', false],
])('a track titled %s matches a row for 大岩山 on the same day: %s', (name, expected) => {
    const date = '2024-08-03';
    const row = { date, ...UNKNOWN_FACTS, mountains: [unlistedMountain('大岩山', true)] };
    expect(isSameHike({ date, ...UNKNOWN_FACTS, name }, row)).toBe(expected);
});
