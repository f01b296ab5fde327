import { courseRows, openCourses } from './support/climb';
import { expect, test, type Hiker } from './support/hiker';
import { drawnOnMap, tapMapAt } from './support/map';

const YOKOO = [137.699, 36.2935] as const;
const YARI = [137.6476, 36.342] as const;

const DAIKIRETTO = `<gpx><trk><name>南岳 &amp; 北穂</name><trkseg>
<trkpt lat="36.3190" lon="137.6508"><ele>3032</ele><time>2024-08-03T21:00:00Z</time></trkpt>
<trkpt lat="36.3100" lon="137.6490"><ele>2748</ele><time>2024-08-03T22:30:00Z</time></trkpt>
<trkpt lat="36.3025" lon="137.6520"><ele>3106</ele><time>2024-08-04T00:30:00Z</time></trkpt>
</trkseg></trk></gpx>`;

const distanceShown = (hiker: Hiker) =>
    hiker.phone.getByRole('group', { name: /^Distance/ }).filter({ visible: true });
const kilometres = async (hiker: Hiker) => parseFloat(await distanceShown(hiker).innerText());

function openFromAnotherApp(hiker: Hiker, gpx: string) {
    return hiker.backstage(({ phone }, text) => {
        const bytes = new TextEncoder().encode(text);
        const file = { name: 'route.gpx', sizeBytes: bytes.length, read: async () => bytes };
        phone.documents.openFromAnotherApp(file);
    }, gpx);
}

async function importGpx(hiker: Hiker, gpx: string) {
    const chooser = hiker.page.waitForEvent('filechooser');
    await hiker.tap('Import GPX');
    await (await chooser).setFiles({ name: 'route.gpx', mimeType: '', buffer: Buffer.from(gpx) });
}

test('climbs 槍ヶ岳 from 上高地 and changes the descent to 新穂高', async ({ hiker }) => {
    await hiker.launch();
    await openCourses(hiker, '槍ヶ岳');
    await courseRows(hiker).filter({ hasText: 'Round trip from 上高地' }).first().click();
    await hiker.tap('Change Descent');
    await hiker
        .radio(/^新穂高/)
        .first()
        .click();
    await hiker.tap(/^Descend to 新穂高/);
    await expect(hiker.text(/^上高地.* to 新穂高/)).toBeVisible();
    await expect(hiker.text('Ungraded')).toBeVisible();
    await hiker.tap('Plan with this course');
    await expect(hiker.text('槍平小屋').first()).toBeVisible();
});

test('finds a hut on the trail map, and builds a round trip from it', async ({ hiker }) => {
    await hiker.launch({ offline: true });
    await hiker.tap('Trail map');
    await expect(hiker.text('Forest road')).toBeVisible();
    await hiker.field('Search summits, huts and trailheads').fill('槍沢ロッ');
    await hiker.tap(/^槍沢ロッ/);
    await hiker.tap('Start here');
    await expect(hiker.button(/^Start 槍沢ロッ/)).toBeVisible();

    await tapMapAt(hiker, YOKOO);
    await expect(hiker.button(/^End 横尾/)).toBeVisible();
    await hiker.tap('Undo');
    await expect(hiker.button('Plan with this course')).toBeDisabled();

    await tapMapAt(hiker, YARI);
    const upKm = await kilometres(hiker);
    await hiker.tap('Back the same way');
    await expect.poll(() => kilometres(hiker)).toBeCloseTo(2 * upKm, 0);
    expect(await drawnOnMap(hiker, 'route')).not.toEqual([]);

    await hiker.tap('Back');
    await hiker.sheet.getByRole('button', { name: 'Cancel' }).click();
    await hiker.tap('Plan with this course');
    await expect(hiker.button('Save Plan')).toBeVisible();
});

test('picks the ends by name, and keeps them when a GPX file is broken', async ({ hiker }) => {
    await hiker.launch();
    await hiker.tap('Trail map');
    await hiker.field('Search summits, huts and trailheads').fill('燕岳');
    await hiker.tap(/^Tsubakuro/);
    await hiker.tap('End here');
    await hiker.tap('Start Choose');
    await hiker.sheet.getByRole('button', { name: /^中房/ }).first().click();
    const climbKm = await kilometres(hiker);
    expect(climbKm).toBeCloseTo(5, -0.5);

    await importGpx(hiker, DAIKIRETTO.replace('</trkseg>', ''));
    await expect(hiker.sheet.getByRole('alert')).toContainText(/line 5/i);
    await hiker.sheet.getByRole('button', { name: 'Close' }).click();
    expect(await kilometres(hiker)).toBe(climbKm);
});

test('opens a GPX from another app as a plan, and then for the logbook', async ({ hiker }) => {
    await hiker.launch();
    await openFromAnotherApp(hiker, DAIKIRETTO);
    await expect(hiker.sheet).toContainText('南岳 & 北穂');
    await hiker.tap('Plan it as a course');
    await expect(hiker.button('Save Plan')).toBeVisible();
    await expect(hiker.phone.getByRole('alert').filter({ hasText: 'Expert' })).toBeVisible();

    await openFromAnotherApp(hiker, DAIKIRETTO);
    await hiker.tap('Add it to the logbook');
    await expect(hiker.text(/4 Aug 2024/)).toBeVisible();
});
