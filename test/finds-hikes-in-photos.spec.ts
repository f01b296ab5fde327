import sharp from 'sharp';
import { geotag } from '../dev/standins/media/geotag';
import { landscapeSvg } from '../dev/standins/media/landscape';
import { expect, test } from './support/hiker';
import { giveHikes, savedPhotos } from './support/media';

async function openScan(hiker) {
    await hiker.openTab('Stats');
    await hiker.tap('Find hikes in my photos');
}

async function expectBare(jpeg) {
    const { format, exif, xmp } = await sharp(jpeg).metadata();
    expect({ format, exif, xmp }).toEqual({ format: 'jpeg' });
}

test('acceptance 10: the first Photo Scan imports five summit days, and no photo keeps its GPS', async ({
    hiker,
}) => {
    await hiker.launch({ offline: true });
    await openScan(hiker);
    await hiker.tap('Scan my photos');
    const candidate = (name) => hiker.phone.getByRole('checkbox', { name });
    await expect(candidate(/Takao.*23 Nov 2023 · 5 photos.*Summit/)).toBeChecked();
    await expect(candidate(/May not be a hike/)).not.toBeChecked();
    await candidate(/No summit photo/).click();
    await hiker.tap('Import 5 hikes');
    await expect(hiker.text('5 hikes imported')).toBeVisible();

    const states = await hiker.backstage(async ({ services }) =>
        (await services.storage.records.table.where('TRUE')).map(({ state }) => state)
    );
    expect(states).toEqual(Array(5).fill('finished'));
    const photos = await savedPhotos(hiker);
    expect(photos).toHaveLength(25);
    for (const photo of photos) await expectBare(photo);

    await hiker.tap(/Takao/);
    await expect(hiker.button(/^Photo \d of 5$/)).toHaveCount(5);
});

test('Photo Scan explains a refusal, and offers to widen limited access', async ({ hiker }) => {
    await hiker.launch({ photosDenied: true });
    await openScan(hiker);
    await hiker.tap('Scan my photos');
    await expect(hiker.text('No access to your photos')).toBeVisible();

    await hiker.panel.getByLabel('Deny photos').uncheck();
    await hiker.panel.getByLabel('Limited access').check();
    await hiker.tap('Scan my photos');
    await expect(hiker.text('in 12 photos')).toBeVisible();
    await hiker.tap('Allow more photos');
    await hiker.tap('Scan my photos');
    await expect(hiker.text('in 24 photos')).toBeVisible();
});

test('adds that day’s photos and one from the picker, then deletes one', async ({
    hiker,
    page,
}) => {
    await hiker.launch();
    await giveHikes(hiker, [{ date: '2024-04-28', name: 'Spring walk' }]);
    await hiker.openTab('Records');
    await hiker.tap(/Spring walk/);
    await hiker.tap('Add photos');
    await hiker.tap('Show that day’s photos');
    await hiker.field('Photo taken at 07:30').click();
    await hiker.field('Photo taken at 09:10').click();
    await hiker.tap('Add 2 photos');

    const large = await sharp(Buffer.from(landscapeSvg(1)))
        .resize(2400)
        .jpeg()
        .toBuffer();
    const buffer = Buffer.from(geotag(large, 0, { lat: 36, lon: 138 }));
    await hiker.tap('Add photos');
    const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        hiker.tap('Choose from all photos'),
    ]);
    await chooser.setFiles({ name: 'view.jpg', mimeType: 'image/jpeg', buffer });

    await hiker.tap('Photo 1 of 3');
    await hiker.tap('Next photo');
    await expect(hiker.text('Sun 28 Apr 2024 09:10')).toBeVisible();
    await hiker.tap('Delete photo');
    await hiker.tap('Delete');
    await expect(hiker.heading('Photo 2 of 2')).toBeVisible();

    const widths = [];
    for (const photo of await savedPhotos(hiker)) {
        await expectBare(photo);
        widths.push((await sharp(photo).metadata()).width);
    }
    expect(widths.sort()).toEqual([1200, 2048]);

    for (const title of ['Photo 2 of 2', 'Photo 1 of 1']) {
        await expect(hiker.heading(title)).toBeVisible();
        await hiker.tap('Delete photo');
        await hiker.tap('Delete');
    }
    await expect(hiker.button('Add photos')).toBeVisible();
    expect(await savedPhotos(hiker)).toEqual([]);
});

test('every deletion counts while other photos are still being copied', async ({ hiker }) => {
    await hiker.launch({ offline: true });
    await hiker.backstage(async ({ phone: { photoLibrary }, services: { photoScan } }) => {
        const outing = (await photoScan.scan()).candidates.at(-1);
        const { uriOf } = photoLibrary;
        photoLibrary.uriOf = (id) =>
            id === outing.photos[4].id ? new Promise(() => {}) : uriOf(id);
        await photoScan.import([outing]);
    });
    await hiker.openTab('Records');
    await hiker.tap(/Takao/);
    await hiker.tap('Photo 1 of 4');
    for (let left = 4; left > 0; left--) {
        await hiker.tap('Delete photo');
        await hiker.tap('Delete');
    }
    await expect(hiker.button('Add photos')).toBeVisible();
    await expect(hiker.button(/^Photo \d/)).toHaveCount(0);
});
