import { expect, hikerAt, test, watchForErrors, type Hiker } from './support/hiker';
import { recordCards } from './support/logbook';
import { giveHikes, sharedBy } from './support/media';

/** A hike with a track, a photo and a transcribed memo. */
async function giveWholeHike(hiker: Hiker) {
    const t = Date.parse('2025-07-20T08:00:00+09:00');
    const points = [0, 1, 2].map((n) => ({
        t: t + n * 120_000,
        lat: 35.63,
        lon: 139.26 - n / 1000,
        ele: 300 + 9 * n,
    }));
    await giveHikes(hiker, [{ name: 'Takao with Aki', track: [points] }]);
    await hiker.backstage(async ({ services: { storage, photos, memos } }) => {
        const [{ id: recordId }] = await storage.records.table.versions();
        const canvas = document.createElement('canvas');
        canvas.getContext('2d').fillRect(0, 0, 100, 100);
        await photos.save({ id: crypto.randomUUID(), recordId, takenAt: null }, async () =>
            canvas.toDataURL()
        );
        await memos.record(recordId, null);
        await memos.stop();
        await memos.transcribe((await memos.ofRecord(recordId))[0].id);
    });
}

const storedOn = (hiker: Hiker) =>
    hiker.backstage(async ({ phone, services: { storage } }) => {
        const [record] = await storage.records.table.where('TRUE');
        const stored: unknown[] = [record, await storage.records.track(record.id)];
        for (const media of [storage.photos, storage.memos]) {
            const [item] = await media.ofRecord(record.id);
            stored.push(item, (await phone.files.read(media.pathOf(item.id))).join());
        }
        return stored;
    });

async function backUp(hiker: Hiker) {
    await hiker.openTab('Settings');
    await hiker.tap('Back up now');
    await expect(hiker.sheet).toContainText('Checked and ready');
    const backup = await sharedBy(hiker, 'Save or send the file');
    await hiker.tap('Close');
    return backup;
}

async function restore(hiker: Hiker, { name, bytes }: { name: string; bytes: Buffer }) {
    await hiker.openTab('Settings');
    const [chooser] = await Promise.all([
        hiker.page.waitForEvent('filechooser'),
        hiker.tap(/^Restore from a backup/),
    ]);
    await chooser.setFiles({ name, mimeType: 'application/x-tar', buffer: bytes });
}

test('acceptance 11: a backup with one altered byte is refused, naming the file', async ({
    hiker,
}) => {
    await hiker.launch();
    await giveWholeHike(hiker);
    const backup = await backUp(hiker);
    const id = await hiker.backstage(async ({ services: { storage, records } }) => {
        const [record] = await storage.records.table.versions();
        await records.remove(record.id);
        return record.id;
    });

    backup.bytes[backup.bytes.indexOf('Takao with Aki')] ^= 1;
    await restore(hiker, backup);
    await expect(hiker.sheet.getByRole('alert')).toContainText('Not restored');
    await expect(hiker.sheet.getByRole('alert')).toContainText(`records/${id}.json`);
    await hiker.tap('Done');
    await hiker.openTab('Records');
    await expect(hiker.heading('Records')).toBeVisible();
    expect(
        await hiker.backstage(({ services }, gone) => services.records.get(gone), id)
    ).toBeNull();
    await expect(recordCards(hiker)).toHaveCount(0);
});

test('a backup says that it lacks the hike under way', async ({ hiker }) => {
    await hiker.launch();
    await hiker.openTab('Settings');
    await hiker.backstage(({ services }) => services.hike.start(null));
    await hiker.tap('Back up now');
    await expect(hiker.sheet).toContainText('The hike under way is not in it');
});

test('a backup from one browser profile restores whole in an empty one', async ({
    hiker,
    browser,
}) => {
    await hiker.launch();
    await giveWholeHike(hiker);
    await hiker.openTab('Settings');
    await hiker.radio('Imperial').click();
    const backup = await backUp(hiker);
    await expect(hiker.text('Last: Fri 1 Aug 2025')).toBeVisible();

    const profile = await browser.newContext();
    const moved = hikerAt(await profile.newPage());
    const errors = await watchForErrors(moved.page);
    await moved.launch();
    await restore(moved, backup);
    for (const count of ['Records 1', 'Photos 1', 'Memos 1']) {
        await expect(moved.sheet.getByRole('group', { name: count })).toBeVisible();
    }
    await moved.tap('Done');
    await expect(moved.radio('Imperial')).toBeChecked();
    expect(await storedOn(moved)).toEqual(await storedOn(hiker));

    await moved.openTab('Records');
    await recordCards(moved).filter({ hasText: 'Takao with Aki' }).click();
    await expect(moved.button('Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 300);
    await expect(moved.button(/^Play the memo/)).toBeVisible();
    expect(errors).toEqual([]);
    await profile.close();
});
