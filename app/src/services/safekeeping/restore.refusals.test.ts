import fc from 'fast-check';
import { packTar, unpackTar } from 'modern-tar';
import { launch } from '../../../../dev/node/simulatedPhone';
import { DEFAULT_SETTINGS } from '../../storage/settings.storage';
import { phoneWithBackup, refusalOf, repacked, restore } from './testing/backups';
import { everythingIn } from './testing/hikerData';

let old;
let target;
/** Each member's name, and the offsets at which its header starts and its padding ends. */
let members;

beforeAll(async () => {
    [old, target] = [await phoneWithBackup(), await launch()];
    let end = 0;
    members = (await unpackTar(old.bytes)).map(({ header }) => ({
        name: header.name,
        start: end,
        end: (end += 512 + Math.ceil(header.size / 512) * 512),
    }));
});

afterEach(async () => {
    expect(await everythingIn(target.services)).toEqual({});
    expect(target.services.settings.current()).toEqual(DEFAULT_SETTINGS);
    for (const folder of ['restore', 'photos', 'memos']) {
        expect(await target.phone.files.list(folder)).toEqual([]);
    }
});

const refusalTo = async (bytes) => refusalOf(restore(target.services, await bytes));
const memberNamed = (name) => members.find((member) => member.name === name);

function altered(offsets, mask = 1) {
    const bytes = old.bytes.slice();
    for (const offset of offsets) bytes[offset] ^= mask;
    return bytes;
}

async function expectNamed(offset, mask) {
    const member = members.find(({ end }) => offset < end);
    const message = await refusalTo(altered([offset], mask));
    if (!member) expect(message).toContain('the end of hikes.tar is damaged');
    else if (member.name.startsWith('manifest')) expect(message.split('\n')).toContain(member.name);
    else expect(message.split('\n').slice(1)).toEqual([member.name]);
}

test('one altered byte at each of 500 random places is refused, naming its file', async () => {
    const offsets = fc.noBias(fc.nat(old.bytes.length - 1));
    await fc.assert(fc.asyncProperty(offsets, fc.integer({ min: 1, max: 255 }), expectNamed), {
        seed: 11,
        numRuns: 500,
    });
});

test('every byte of the first header counts, even a NUL that tar would take for a space', async () => {
    for (let offset = 0; offset < 512; offset++) await expectNamed(offset, 0x20);
});

test('names every file that does not match, also after one with a damaged size', async () => {
    const names = [`records/${old.record.id}.json`, `photos/${old.photo.id}.jpg`];
    const offsets = [memberNamed(names[0]).start + 130, memberNamed(names[1]).start + 600];
    expect((await refusalTo(altered(offsets))).split('\n').slice(1)).toEqual(names);
});

test('a backup cut short anywhere, or with bytes added, is refused', async () => {
    expect(await refusalTo(old.bytes.slice(0, old.bytes.length / 2))).toMatch(/cut short at \w+\//);
    for (let length = 0; length < old.bytes.length; length += 256) {
        expect(await refusalTo(old.bytes.slice(0, length))).toMatch(/^Not restored|is not a/);
    }
    expect(await refusalTo(Buffer.concat([old.bytes, Buffer.alloc(1)]))).toMatch(/the end of/);
});

test.each([
    '../yamashiori.db',
    '/photos/a.jpg',
    'photos/00000000-0000-4000-8000-000000000000.jpg/../../../x',
    'photos\\..\\x.jpg',
    'entitlement.json',
])('the path %s is refused', async (path) => {
    expect(await refusalTo(repacked(old.bytes, { changed: { [path]: 'x' } }))).toContain(
        `does not belong in it (${path})`
    );
});

test('a newer format asks for an update, whatever else it holds', async () => {
    const label = { version: 2, files: 'laid out anew' };
    expect(await refusalTo(repacked(old.bytes, { label }))).toMatch(/newer Yamashiori/);
});

test('content that makes no sense is refused even when its checksum is right', async () => {
    const { record, photo } = old;
    const changed = {
        [`records/${record.id}.json`]: JSON.stringify({ ...record, date: 'yesterday' }),
        [`records/${record.id}.track.json`]: '[[[1,"north",139,null]]]',
        [`photos/${photo.id}.jpg`]: null,
    };
    expect((await refusalTo(repacked(old.bytes, { changed }))).split('\n').slice(1)).toEqual([
        `records/${record.id}.json`,
        `records/${record.id}.track.json`,
        `photos/${photo.id}.json`,
    ]);
});

test('any other file is told apart from a damaged backup', async () => {
    const otherTar = packTar([{ header: { name: 'notes.txt', size: 2 }, body: 'hi' }]);
    for (const bytes of ['', '<gpx/>'.repeat(500), new Uint8Array(4096), otherTar]) {
        expect(await refusalTo(bytes)).toMatch(/^hikes.tar is not a Yamashiori backup/);
    }
});
