import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createPhone, launch } from '../../../dev/node/simulatedPhone';
import { restore } from '../services/safekeeping/testing/backups';
import { syncingDevice } from '../services/safekeeping/testing/devices';
import { TRACK } from '../services/safekeeping/testing/hikerData';
import { migrate, MIGRATIONS } from './migrations';
import { queueDatabase } from './userDatabase';

const sample = (version, name) =>
    readFileSync(join(__dirname, `testing/samples/v${version}`, name));
const decoded = (files) =>
    Object.entries(files).map(([name, text]) => [
        name,
        new Uint8Array(Buffer.from(text, 'base64')),
    ]);

async function storedPhone(version) {
    const { sql, keyValues, files } = JSON.parse(sample(version, 'phone.json'));
    const phone = createPhone();
    await phone.database.exec(sql.join(';\n'));
    for (const [key, value] of Object.entries(keyValues)) await phone.keyValues.setItem(key, value);
    for (const [path, bytes] of decoded(files)) await phone.files.write(path, bytes);
    return phone;
}

async function expectSampleData({ phone, services }) {
    const { records, photos, memos } = services.storage;
    const hikes = await records.table.where('TRUE');
    expect(hikes).toMatchObject([{ name: '高尾山 🗻', date: '2025-07-20', distanceM: 3800 }]);
    const [{ id }] = hikes;
    expect(await records.track(id)).toEqual(TRACK);
    const [[photo], [memo]] = [await photos.ofRecord(id), await memos.ofRecord(id)];
    expect(await phone.files.sizeOf(photos.pathOf(photo.id))).toBe(700);
    expect(await phone.files.sizeOf(memos.pathOf(memo.id))).toBe(512);
    expect(memo.transcript).toBe('水場');
    expect(await services.plans.list()).toMatchObject([{ name: '夏の計画' }]);
    expect(await services.unreadable.count()).toBe(0);
}

const schemaOf = ({ database }) =>
    database.all(`SELECT object.type, object.name, field.name AS field, field.type AS fieldType
        FROM sqlite_master AS object LEFT JOIN pragma_table_xinfo(object.name) AS field
        ORDER BY object.name, field.name`);

describe.each(MIGRATIONS.map((_, index) => index + 1))(
    'the stored sample of version %i',
    (version) => {
        test('opens with all its data', async () => {
            const device = await launch(await storedPhone(version));
            await expectSampleData(device);
            expect(device.services.settings.current().units).toBe('imperial');
            expect(await device.services.pro.isOwned()).toBe(true);
            expect((await device.services.sync.status()).waiting).toBe(0);
        });

        test('migrates to the tables of a new install', async () => {
            const { phone } = await launch(await storedPhone(version));
            expect(await schemaOf(phone)).toEqual(await schemaOf((await launch()).phone));
        });

        test('restores from its backup', async () => {
            const device = await launch();
            await restore(device.services, sample(version, 'backup.tar'));
            await expectSampleData(device);
        });

        test('arrives from its cloud', async () => {
            const cloud = new Map(decoded(JSON.parse(sample(version, 'cloud.json'))));
            const device = await syncingDevice(cloud, 'new-phone');
            await device.services.sync.now();
            await expectSampleData(device);
        });
    }
);

test('a step that fails changes nothing, and one that succeeds runs once', async () => {
    const phone = await storedPhone(MIGRATIONS.length);
    const database = queueDatabase(phone.database);
    const failing = [...MIGRATIONS, 'DELETE FROM records; SELECT no_such_column;'];
    await expect(migrate(database, failing)).rejects.toThrow('no such column');
    await expectSampleData(await launch(phone));

    const next = [...MIGRATIONS, 'CREATE TABLE gear (name); INSERT INTO gear VALUES (1);'];
    await migrate(database, next);
    await migrate(database, next);
    expect(await database.all('SELECT * FROM gear')).toHaveLength(1);
});

test('data from a newer app is refused, and left as it is', async () => {
    const phone = await storedPhone(MIGRATIONS.length);
    await phone.database.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
    await expect(launch(phone)).rejects.toThrow('newerData');
    expect(await phone.database.all('SELECT id FROM records')).toHaveLength(2);
});
