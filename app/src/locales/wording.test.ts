import { Refusal } from '@yamashiori/core/refusal';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { wordingFor } from './wording';

const english = wordingFor('en', 'imperial');
const japanese = wordingFor('ja', 'metric');

test('figures follow the units, and an unknown one is not zero', () => {
    const figures = ({ format }) => [
        format.distance(16093),
        format.height(3776),
        format.temperature(-0.2),
        format.duration(119.7),
        format.height(null),
    ];
    expect(figures(english)).toEqual([
        '10.0\u00a0mi',
        '12,388\u00a0ft',
        '32\u00a0°F',
        '2\u00a0h',
        '–',
    ]);
    expect(figures(japanese)).toEqual(['16.1\u00a0km', '3,776\u00a0m', '0\u00a0°C', '2時間', '–']);
});

test('times are Japan time', () => {
    const at = Date.parse('2025-07-31T20:30:00Z');
    expect([english.format.date(at), japanese.format.date(at), english.format.clock(at)]).toEqual([
        'Fri 1 Aug 2025',
        '2025年8月1日(金)',
        '05:30',
    ]);
});

test('a hiker’s text is never read as a template', () => {
    const cause = '{{cause}} $t(common.back) <b>';
    expect(english.explain(new Refusal('common.errors.unexpected', { cause }))).toBe(
        `That did not work: ${cause}`
    );
});

test('every refusal in the source has its message', () => {
    const sources = ['app/src', 'core/src'].flatMap((folder) =>
        readdirSync(folder, { recursive: true })
            .filter((name) => /(?<!test)\.tsx?$/.test(name))
            .map((name) => readFileSync(join(folder, name), 'utf8'))
    );
    const keys = [...sources.join().matchAll(/Refusal\(\s*'([^']+)'/g)].map((match) => match[1]);
    expect(keys.length).toBeGreaterThan(20);
    expect(
        keys.filter((key) => japanese.explain(new Refusal(key, { count: 2 })).startsWith(key))
    ).toEqual([]);
});
