import sharp from 'sharp';
import { launch } from '../../../../dev/node/simulatedPhone';
import { readUri } from '../../../../dev/standins/media/readUri';
import { addHike, positionTags } from './testing/hikes';

async function hikerWithRecord(facts = {}) {
    const { phone, services } = await launch();
    const record = await addHike(services, '2024-04-28', facts);
    await services.photos.requestAccess();
    return { phone, services, record, offered: (await services.photos.fromDaysOf(record)).photos };
}

test('offers the photos of the hike’s own Japanese day, less those already added', async () => {
    const { services, record, offered } = await hikerWithRecord();
    expect(offered.map(({ id }) => id.slice(0, 10))).toEqual(Array(5).fill('2024-04-28'));

    await services.photos.addFromLibrary(record.id, [offered[3], offered[0]]);
    expect((await services.photos.fromDaysOf(record)).photos).toEqual([
        offered[1],
        offered[2],
        offered[4],
    ]);
    expect(await services.photos.ofRecord(record.id)).toMatchObject([
        { takenAt: offered[0].takenAt },
        { takenAt: offered[3].takenAt },
    ]);
});

test('a hike of several days is offered the later days too', async () => {
    const { offered } = await hikerWithRecord({
        date: '2024-04-27',
        endedAt: Date.parse('2024-04-28T08:00+09:00'),
    });
    expect(offered).toHaveLength(5);
});

test('a saved photo has lost its position, even if the encoder kept it', async () => {
    const { phone, services, record, offered } = await hikerWithRecord();
    const original = await readUri(await phone.photoLibrary.uriOf(offered[0].id));
    expect((await positionTags(original)).sort()).toEqual([
        'exif.GPSLatitude',
        'exif.GPSLongitude',
        'gps.GPSLatitude',
        'gps.GPSLongitude',
    ]);

    await services.photos.addFromLibrary(record.id, [offered[0]]);
    const saved = await readUri((await services.photos.ofRecord(record.id))[0].uri);
    expect(await positionTags(saved)).toEqual([]);
    const pixelsOf = (jpeg) => sharp(Buffer.from(jpeg)).raw().toBuffer();
    expect((await pixelsOf(saved)).equals(await pixelsOf(original))).toBe(true);
});

test('a picture that cannot be read is counted, never copied, and stops no other', async () => {
    const { phone, services, record, offered } = await hikerWithRecord();
    const uri = await phone.photoLibrary.uriOf(offered[0].id);
    phone.photoPicker.toPick.push(
        { uri: 'data:,not-a-picture' },
        { uri, exifTime: '0000:00:00 00:00:00' },
        { uri, exifTime: '2024:04:28 10:00:00' },
        { uri, exifTime: '2024:04:28 10:00:00', exifOffset: '+02:00' }
    );

    await expect(services.photos.addFromPicker(record.id)).rejects.toMatchObject({
        key: 'media.errors.unreadPhotos',
        details: { number: 1 },
    });
    expect((await services.photos.ofRecord(record.id)).map(({ takenAt }) => takenAt)).toEqual([
        Date.parse('2024-04-28T01:00Z'),
        Date.parse('2024-04-28T08:00Z'),
        null,
    ]);
    expect(await phone.files.list('photos')).toHaveLength(3);
});

test('no file outlives its photo or its record', async () => {
    const { phone, services, record, offered } = await hikerWithRecord();
    await services.photos.addFromLibrary(record.id, [offered[0]]);
    await services.photos.remove((await services.photos.ofRecord(record.id))[0].id);
    expect(await phone.files.list('photos')).toEqual([]);

    await services.records.remove(record.id);
    await services.photos.addFromLibrary(record.id, [offered[1]]);
    expect(await phone.files.list('photos')).toEqual([]);
});

test.each([
    ['saved', false],
    ['cancelled', true],
])('the picker’s copies, which hold positions, are deleted once %s', async (_how, aborted) => {
    const { phone, services, record, offered } = await hikerWithRecord();
    const uri = await phone.photoLibrary.uriOf(offered[0].id);
    const discard = jest.spyOn(phone.photoPicker, 'discard');
    phone.photoPicker.toPick.push({ uri });

    await Promise.allSettled([services.photos.addFromPicker(record.id, { signal: { aborted } })]);
    expect(await services.photos.ofRecord(record.id)).toHaveLength(aborted ? 0 : 1);
    expect(discard.mock.calls).toEqual([[uri]]);
});
