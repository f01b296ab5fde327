import { expect, test } from './support/hiker';

test('settings take effect at once, survive a restart, and say when they cannot be saved', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.openTab('Settings');
    await hiker.radio('60 m').click();
    await hiker.toggle('GPS power saving').click();
    await hiker.radio('Imperial').click();
    await expect(hiker.radio('197 ft')).toBeChecked();
    await hiker.radio('×1.5').click();
    await expect(hiker.text('Text size')).toHaveCSS('font-size', '24px');
    await hiker.radio('日本語').click();
    await expect(hiker.heading('表示')).toBeVisible();

    await hiker.restart();
    await hiker.openTab('設定');
    await expect(hiker.radio('197 ft')).toBeChecked();
    await expect(hiker.toggle('GPS省電力')).toBeChecked();
    await hiker.radio('English').click();
    await hiker.tap(/^Credits/);
    for (const source of [/OpenStreetMap contributors \(ODbL/, /Meteorological Agency/, /M PLUS/]) {
        await expect(hiker.text(source)).toBeVisible();
    }
    await hiker.tap('Back');

    await hiker.panel.getByLabel('Storage full').check();
    await hiker.toggle('Alerts').click();
    await expect(hiker.text(/^Not saved/)).toBeVisible();
    await expect(hiker.toggle('Alerts')).toBeChecked();
});

test('a licence opens with its copyright notice and terms', async ({ hiker }) => {
    await hiker.launch();
    await hiker.openTab('Settings');
    await hiker.tap(/^Licences/);
    await hiker.tap(/m-plus-1p/);
    await expect(hiker.sheet).toContainText(/Copyright.*SIL OPEN FONT LICENSE/);
});
