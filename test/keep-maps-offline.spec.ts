import { planFirstCourse } from './support/climb';
import { expect, test, type Hiker } from './support/hiker';
import { drawnOnMap, mapOf, waitForMap } from './support/map';
import { upgradeSheet } from './support/pro';

const areas = (hiker: Hiker) => hiker.phone.getByTestId('map-area').filter({ visible: true });
const savedZooms = (hiker: Hiker) => hiker.backstage(({ phone }) => phone.files.list('maps/tiles'));

async function chooseMountain(hiker: Hiker, name: string) {
    await hiker.field('Download by mountain name').fill(name);
    await hiker.tap(new RegExp(name));
    await expect(hiker.text(/^About [\d.]+\sMB$/)).toBeVisible();
}

test('acceptance 3: planning a course opens the editor, and its map becomes ready', async ({
    hiker,
}) => {
    await hiker.launch();
    await planFirstCourse(hiker, '鶴見岳');
    await expect(hiker.button('Save Plan')).toBeVisible();
    await expect(hiker.text('Offline map ready')).toBeVisible();
    expect(await drawnOnMap(hiker, 'route')).not.toEqual([]);
    expect(await drawnOnMap(hiker, 'checkpoints')).toContainEqual(
        expect.objectContaining({ label: expect.stringContaining('鶴見岳') })
    );

    await hiker.panel.getByLabel('Airplane mode').check();
    await hiker.restart();
    await hiker.tap('Offline maps');
    await expect(areas(hiker)).toHaveText([/Ready.*MB/]);
    await hiker.tap(/^View the map of/);
    await waitForMap(hiker);
    const withTiles = await mapOf(hiker).screenshot();
    await hiker.backstage(({ phone }) => phone.files.remove('maps/tiles'));
    await hiker.tap('Back');
    await hiker.tap(/^View the map of/);
    expect(await drawnOnMap(hiker, 'bold-trails')).not.toEqual([]);
    // Contours take far more bytes to store than a plain ground does.
    expect(withTiles.length).toBeGreaterThan(2 * (await mapOf(hiker).screenshot()).length);
});

test('a map chosen by name waits for a network, fails on a sign-in page, is retried and deleted', async ({
    hiker,
}) => {
    await hiker.launch({ offline: true });
    await hiker.tap('Offline maps');
    await chooseMountain(hiker, '筑波山');
    await hiker.tap('Download when online');
    await expect(areas(hiker)).toHaveText([/Waiting.*starts by itself/]);

    await hiker.panel.getByLabel('Wi-Fi sign-in page').check();
    await hiker.panel.getByLabel('Airplane mode').uncheck();
    await expect(areas(hiker)).toHaveText([/Failed.*Sign in to the Wi-Fi/]);
    await hiker.panel.getByLabel('Wi-Fi sign-in page').uncheck();
    await hiker.tap('Try again');
    await expect(areas(hiker)).toHaveText([/Ready/]);
    expect(await savedZooms(hiker)).toContain('16');

    await hiker.tap(/^Delete the map of/);
    await hiker.tap('Delete');
    await expect(hiker.text('No maps on this phone yet')).toBeVisible();
    expect(await savedZooms(hiker)).toEqual([]);
});

test('a download shows its progress, and cancelling it leaves nothing', async ({ hiker }) => {
    await hiker.launch();
    await hiker.tap('Offline maps');
    await chooseMountain(hiker, '筑波山');
    await hiker.panel.getByLabel('Slow tiles').check();
    await hiker.tap('Download');
    await expect(areas(hiker).getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await hiker.tap(/^Cancel the download of/);
    await expect(hiker.text('No maps on this phone yet')).toBeVisible();
    expect(await savedZooms(hiker)).toEqual([]);
});

test('at the free limit a plan says that it has no map, and an old area can be replaced', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.backstage(async ({ services }) => {
        for (const [index, name] of ['First', 'Second', 'Third'].entries()) {
            const lon = 138 + index / 2;
            await services.maps.download({
                name,
                romaji: null,
                bbox: [lon, 36, lon, 36],
                zooms: [9, 16],
            });
        }
    });
    await planFirstCourse(hiker, '筑波山');
    await expect(hiker.text('No offline map for this route')).toBeVisible();
    await hiker.tap('Replace a map or get Pro');
    await hiker.radio('Second').click();
    await hiker.tap('Delete and replace');
    await expect(upgradeSheet(hiker)).toBeHidden();
    await expect(hiker.text('Offline map ready')).toBeVisible();

    await hiker.restart();
    await hiker.tap('Offline maps');
    await expect(areas(hiker)).toHaveText([/Tsukuba/, /Third/, /First/]);
});
