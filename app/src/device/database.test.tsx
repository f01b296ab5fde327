import './testing/nativeModules';

import { openUserDatabase } from './database';

let database;
beforeAll(async () => {
    database = await openUserDatabase();
    await database.exec('CREATE TABLE items (value UNIQUE)');
});
afterEach(() => database.exec('DELETE FROM items'));

test.each([
    ['text', '槍ヶ岳 🗻'],
    ['timestamp', 1_754_000_000_123],
    ['fraction', 36.342],
    ['null', null],
    ['BLOB', Uint8Array.of(0, 1, 255)],
])('a %s value is read back unchanged', async (_type, value) => {
    await database.run('INSERT INTO items VALUES (?)', [value]);
    expect(await database.all('SELECT value FROM items')).toEqual([{ value }]);
});

test('a failed statement rejects', async () => {
    await expect(database.run('INSERT INTO items VALUES (1), (1)')).rejects.toThrow('UNIQUE');
});

test('opening the database again reuses the connection', async () => {
    await database.exec('CREATE TEMP TABLE connection_local (value)');
    expect(await (await openUserDatabase()).all('SELECT * FROM connection_local')).toEqual([]);
});
