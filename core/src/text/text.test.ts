import { safeFileName } from './fileName';
import { escapeMarkup } from './markup';
import { parseTypedNumber } from './typedNumber';

test.each([
    ['60', 60],
    [' ６０ ', 60],
    ['１．５', 1.5],
    ['1,234', 1234],
    ['1,5', 1.5],
    ['.5', 0.5],
    ['-3', -3],
    ['', null],
    ['1e3', null],
    ['0x10', null],
    ['1.2.3', null],
    ['0,500', null],
    ['ten', null],
])('%j is read as %p', (text, value) => expect(parseTypedNumber(text)).toBe(value));

test('text stays text in markup, without the characters that XML forbids', () => {
    expect(escapeMarkup('槍 & <b a="1">⛰🥾\u0000\ud800')).toBe(
        '槍 &amp; &lt;b a=&quot;1&quot;&gt;⛰🥾'
    );
});

test.each([
    ['../../槍/穂高 100%.gpx', '槍_穂高_100.gpx'],
    ['???.csv', 'yamashiori.csv'],
    ['高尾山', '高尾山'],
    [`${'山'.repeat(200)}.gpx`, `${'山'.repeat(56)}.gpx`],
])('file name %j', (name, safe) => expect(safeFileName(name)).toBe(safe));
