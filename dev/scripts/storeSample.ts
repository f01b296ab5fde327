import { addHike, addOneOfEach } from '@yamashiori/app/src/services/safekeeping/testing/hikerData';
import type { SqlReader } from '@yamashiori/app/src/interfaces/database';
import { MIGRATIONS } from '@yamashiori/app/src/storage/migrations';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createPhone, launch } from '../node/simulatedPhone';
import { writeJson } from '../node/writeJson';

// Stores what a phone, its backup and its cloud hold at the newest storage version, for the tests
// to open with every later version of the app. Run it when a version is added, until it is released.

const FOLDER = join(__dirname, `../../app/src/storage/testing/samples/v${MIGRATIONS.length}`);

/** Triggers come after the rows, so that loading these does not count anything twice. */
async function dump(database: SqlReader): Promise<string[]> {
    const column = async (sql: string) =>
        (await database.all<{ text: string }>(sql)).map((row) => row.text);
    const objects = (test: string) =>
        column(`SELECT sql AS text FROM sqlite_master WHERE name NOT LIKE 'sqlite_%' AND ${test}`);

    const statements = await objects("type <> 'trigger'");
    for (const table of await column(
        "SELECT name AS text FROM sqlite_master WHERE type = 'table'"
    )) {
        const names = await column(`SELECT name AS text FROM pragma_table_info('${table}')`);
        const values = names.map((name) => `quote("${name}")`).join(" || ', ' || ");
        const rows = await column(`SELECT ${values} AS text FROM ${table}`);
        statements.push(...rows.map((row) => `INSERT INTO ${table} VALUES (${row})`));
    }
    return [
        ...statements,
        ...(await objects("type = 'trigger'")),
        `PRAGMA user_version = ${MIGRATIONS.length}`,
    ];
}

const base64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

async function main() {
    let count = 0;
    const uuid = () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`;
    const { phone, services } = await launch({ ...createPhone(), ids: { uuid } });

    const { photo, memo } = await addOneOfEach(services);
    await services.records.remove((await addHike(services)).id);
    await services.settings.update({ units: 'imperial' });
    await services.pro.buy();
    await services.sync.turnOn();
    await services.sync.now();

    const keyValues: Record<string, string | null> = {};
    for (const key of await phone.keyValues.getAllKeys())
        keyValues[key] = await phone.keyValues.getItem(key);
    const files: Record<string, string> = {};
    const { photos, memos } = services.storage;
    for (const path of [photos.pathOf(photo.id), memos.pathOf(memo.id)]) {
        files[path] = base64(await phone.files.read(path));
    }
    const cloud = Object.fromEntries(
        [...phone.syncStore.folder].map(([name, bytes]) => [name, base64(bytes)])
    );

    await mkdir(FOLDER, { recursive: true });
    await writeJson(join(FOLDER, 'phone.json'), {
        sql: await dump(phone.database),
        keyValues,
        files,
    });
    await writeJson(join(FOLDER, 'cloud.json'), cloud);
    const backup = await services.backup.make();
    await writeFile(join(FOLDER, 'backup.tar'), await phone.files.read(backup.path));
}

void main();
