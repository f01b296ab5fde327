import { readFile } from 'node:fs/promises';
import { expect, test } from './support/hiker';
import { kumotoriGpx, pickForImport, recordCards } from './support/logbook';
import { upgradeSheet } from './support/pro';

test('a hiker brings in tracks and a spreadsheet at once, and is asked what is unclear', async ({
    hiker,
}) => {
    await hiker.launch();
    await pickForImport(hiker, {
        'dawn.gpx': kumotoriGpx(),
        'cut.gpx': '<gpx>\n<trk>',
        'log.csv': [
            'Date;Mountain;Distance (km);Note',
            '2025-07-20;雲取山;20;Sea of cloud',
            '03/08/2024;駒ヶ岳;8,5;',
            '04/05/2023;谷川岳;7;',
            '05/06/2022;塔ノ岳;14;',
        ].join('\n'),
    });
    await expect(
        hiker.text(/cut\.gpx\s+The GPX file is cut off at line 2, column 5/)
    ).toBeVisible();
    await hiker.tap('Sat 3 Aug 2024');
    await hiker.tap(/木曽駒ヶ岳/);
    await expect(hiker.text(/1 hike is past the free limit/)).toBeVisible();
    await hiker.tap('Import 5 hikes');
    await upgradeSheet(hiker).getByRole('button', { name: 'Close' }).click();

    await expect(recordCards(hiker)).toHaveText([
        /20 Jul 2025.*Draft.*Dawn walk/,
        /3 Aug 2024.*Kiso.*8\.5\skm/,
        /4 May 2023/,
        /5 Jun 2022/,
    ]);
    await hiker.field('Search records').fill('cloud');
    await expect(recordCards(hiker)).toHaveText([/Dawn walk/]);
});

test('a hiker imports two copies of a hike, and keeps the one with a title', async ({ hiker }) => {
    await hiker.launch();
    await pickForImport(hiker, {
        'watch.gpx': kumotoriGpx().replace('Dawn walk', 'Morning Hike'),
        'phone.gpx': kumotoriGpx(),
    });
    await expect(hiker.text('Looks like the same hike as “Dawn walk”')).toBeVisible();
    await expect(hiker.button('Import 1 hike')).toBeVisible();
});

test('a hiker sees which 雲取山 was taken, and changes it for one row', async ({ hiker }) => {
    await hiker.launch();
    await pickForImport(hiker, { 'log.csv': '日付,山名\n2023/5/4,雲取山\n2024/8/3,雲取山' });
    await hiker.tap(/Tokyo.*2,017\sm.*Change/);
    await hiker.tap('Choose row by row');
    await hiker.tap(/Kyoto/);
    await expect(hiker.button(/Change$/)).toHaveText([/Kyoto/, /Tokyo/]);
});

test('a hiker trims the drive home and exports the walk, which is then a duplicate', async ({
    hiker,
    page,
}) => {
    await hiker.launch();
    await pickForImport(hiker, { 'dawn.gpx': kumotoriGpx(10) });
    await hiker.tap('Import 1 hike');
    await expect(hiker.text(/Summited at 07:10/)).toBeVisible();
    await expect(hiker.field('Distance 7.1 km')).toBeVisible();

    await hiker.tap('More actions');
    await hiker.tap('Trim the track');
    await hiker.tap('Keep only the walk');
    await hiker.tap('Trim');
    await hiker.sheet.getByRole('button', { name: 'Trim' }).click();
    await expect(hiker.text('Sun 20 Jul 2025 05:30 – 07:10')).toBeVisible();
    await expect(hiker.field('Distance 1.1 km')).toBeVisible();

    await hiker.tap('More actions');
    const download = page.waitForEvent('download');
    await hiker.tap('Export GPX');
    const exported = await readFile(await (await download).path(), 'utf8');
    expect(exported.match(/<trkpt/g)).toHaveLength(101);

    await hiker.tap('Back');
    await pickForImport(hiker, { 'again.gpx': exported });
    await expect(hiker.text('Already in your logbook')).toBeVisible();
    await expect(hiker.button('Nothing to import')).toBeDisabled();
});
