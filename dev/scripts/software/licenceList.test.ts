import { readFileSync } from 'node:fs';
import { buildLicenceList, LICENCE_LIST_PATH } from './licenceList';

const list = buildLicenceList();
const findEntry = (name) => list.entries.find((entry) => entry.name === name);
const getText = (name) =>
    findEntry(name)
        .paragraphIndexes.map((index) => list.paragraphs[index])
        .join('\n');

test('the committed list matches the dependencies (update it with `npm run software -w dev`)', () => {
    expect(JSON.parse(readFileSync(LICENCE_LIST_PATH, 'utf8'))).toEqual(list);
});

test('a transitive dependency has its copyright notice and terms', () => {
    expect(getText('immer')).toMatch(
        /Copyright .* Michel Weststrate\nPermission is hereby granted/
    );
});

test('a package without a licence file gets the standard terms under its author', () => {
    expect(getText('saxes').match(/^Copyright.*/gm)).toEqual([
        'Copyright © Louis-Dominique Dubeau',
    ]);
    expect(getText('saxes')).toContain('Permission to use, copy, modify');
});

test('an MPL package names the location of its source code', () => {
    expect(getText('mediabunny')).toMatch(/^Source code: https:/);
});

test('build tools are excluded', () => {
    expect(findEntry('@expo/cli')).toBeUndefined();
});
