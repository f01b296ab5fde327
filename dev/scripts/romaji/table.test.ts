import { lookUpRomaji } from '@yamashiori/app/src/locales/romaji/lookup';
import { buildRomajiTable } from './table';

const NAGANO = { lat: 36.3, lon: 137.7 };
const KYUSHU = { lat: 33, lon: 131 };

const createPlace = (name, position, isUsed = true) => ({ name, ...position, isUsed });
const createSource = (name, romaji, position) => ({ name, romaji, ...position });

test('stores only the stems of used places', () => {
    const table = buildRomajiTable(
        [createPlace('横尾山荘', NAGANO), createPlace('徳沢バス停', NAGANO, false)],
        [createSource('横尾', 'Yokoo', NAGANO), createSource('徳沢', 'Tokusawa', NAGANO)]
    );
    expect(table).toEqual({ 横尾: 'Yokoo' });
});

test('takes no reading from a distant place of the same name', () => {
    const table = buildRomajiTable(
        [createPlace('御池', NAGANO)],
        [createSource('御池', 'Oike', KYUSHU)]
    );
    expect(lookUpRomaji(table, '御池')).toBeNull();
});

test('omits a name whose places are read differently', () => {
    const table = buildRomajiTable(
        [createPlace('折立', NAGANO), createPlace('折立', KYUSHU)],
        [createSource('折立', 'Oritate', NAGANO), createSource('折立', 'Oritachi', KYUSHU)]
    );
    expect(lookUpRomaji(table, '折立')).toBeNull();
});

test('omits a name whose reading conflicts with that of its stem', () => {
    const table = buildRomajiTable(
        [createPlace('三伏峠小屋', NAGANO)],
        [
            createSource('三伏峠小屋', 'Mitsubuse Pass Hut', NAGANO),
            createSource('三伏峠', 'Sanpuku Pass', NAGANO),
        ]
    );
    expect(lookUpRomaji(table, '三伏峠小屋')).toBeNull();
});

test('a stored stem does not apply to a place that has no nearby source', () => {
    const table = buildRomajiTable(
        [createPlace('横尾山荘', NAGANO), createPlace('横尾', KYUSHU)],
        [createSource('横尾', 'Yokoo', NAGANO)]
    );
    expect(lookUpRomaji(table, '横尾')).toBeNull();
    expect(lookUpRomaji(table, '横尾山荘')).toBe('Yokoo Sanso');
});
