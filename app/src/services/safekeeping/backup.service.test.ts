import { Cancelled } from '@yamashiori/core/formats/pacing';
import { unpackTar } from 'modern-tar';
import { createPhone, launch } from '../../../../dev/node/simulatedPhone';
import {
    backUp,
    phoneWithBackup,
    refusalOf,
    restore,
    sha256,
    watchingWrites,
} from './testing/backups';
import { addHike, addOneOfEach, addPhoto } from './testing/hikerData';

afterEach(() => jest.restoreAllMocks());

test('is a tar of JSON and media with a SHA-256 for each file, without maps or Pro', async () => {
    const { phone, services } = await launch();
    const { record, photo, memo, plan } = await addOneOfEach(services);
    await services.pro.buy();
    await phone.files.write('maps/15/1/2.png', new Uint8Array(9));
    await services.backup.offer(await services.backup.make());

    const [{ name, bytes }] = phone.documents.shared;
    const [manifest, , ...members] = await unpackTar(bytes, { strict: true });
    expect(name).toBe('yamashiori-2025-08-01-0600.tar');
    expect(members.map(({ header }) => header.name)).toEqual([
        'settings.json',
        `records/${record.id}.json`,
        `records/${record.id}.track.json`,
        `plans/${plan.id}.json`,
        `memos/${memo.id}.json`,
        `memos/${memo.id}.m4a`,
        `photos/${photo.id}.json`,
        `photos/${photo.id}.jpg`,
    ]);
    expect(JSON.parse(Buffer.from(manifest.data).toString())).toEqual({
        format: 'yamashiori-backup',
        version: 1,
        createdAt: '2025-07-31T21:00:00.000Z',
        files: members.map(({ header, data }) => ({
            path: header.name,
            size: data.length,
            sha256: sha256(data),
        })),
    });
    expect(Buffer.from(bytes).includes('test-purchase')).toBe(false);
    expect(await services.backup.lastOfferedAt()).toBe(phone.clock.now());
});

test('says so, and leaves no file, when storage fills at any point', async () => {
    const phone = createPhone();
    let writesLeft = Infinity;
    const fillUp = () => phone.conditions.set({ diskFull: writesLeft-- <= 0 });
    const { services } = await launch(watchingWrites(phone, fillUp));
    await addOneOfEach(services);

    for (let allowed = 0; allowed < 30; allowed++) {
        writesLeft = allowed;
        phone.conditions.set({ diskFull: false });
        expect(await refusalOf(services.backup.make())).toMatch(/Free some space/);
        expect(await phone.files.list('outbox')).toEqual([]);
    }
});

test('is not offered when storage has silently changed a byte of it', async () => {
    const { phone, services } = await launch();
    await addOneOfEach(services);
    const { openWriter } = phone.files;
    phone.files.openWriter = async (path) => {
        const writer = await openWriter(path);
        const spoil = (bytes) => bytes.map((byte, index) => (index === 600 ? byte ^ 1 : byte));
        return {
            ...writer,
            write: (bytes) => writer.write(bytes.length === 700 ? spoil(bytes) : bytes),
        };
    };
    expect(await refusalOf(services.backup.make())).toMatch(/did not read back/);
    expect(await phone.files.list('outbox')).toEqual([]);
});

test('reports rising progress, and leaves nothing when cancelled', async () => {
    const { phone, services } = await phoneWithBackup();
    let time = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
    const signal = { aborted: false };
    const fractions = [];
    const onProgress = (fraction) => {
        fractions.push(fraction);
        signal.aborted = fraction > 0.8;
    };
    await expect(services.backup.make({ signal, onProgress })).rejects.toThrow(Cancelled);
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(await phone.files.list('outbox')).toEqual([]);
});

test('writes each photo before it reads the next', async () => {
    const phone = createPhone();
    let log = '';
    const watched = watchingWrites(phone, () => (log += 'w'));
    watched.files.read = (path) => ((log += 'r'), phone.files.read(path));
    const { services } = await launch(watched);
    const { id } = await addHike(services);
    for (let count = 0; count < 20; count++) await addPhoto(services, id);

    log = '';
    await services.backup.make();
    expect(log.match(/r+/g)).toEqual(Array(40).fill('r'));
});

test('saves the rest, and says how many, when a photo’s file or a track is damaged', async () => {
    const { phone, services, record, photo } = await phoneWithBackup();
    await phone.files.remove(`photos/${photo.id}.jpg`);
    await phone.database.run("UPDATE tracks SET points = x'010203'");
    expect(await services.backup.make()).toMatchObject({ unreadable: 2 });

    const other = (await launch()).services;
    expect(await restore(other, await backUp(services))).toEqual({
        records: 1,
        plans: 1,
        memos: 1,
        photos: 0,
    });
    expect(await other.records.get(record.id)).toEqual(record);
});
