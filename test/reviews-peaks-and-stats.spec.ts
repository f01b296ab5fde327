import { expect, test } from './support/hiker';
import { tapMapAt } from './support/map';
import { giveHikes } from './support/media';

const TSUKUBA = 'yn263';
const TATESHINA = 'yn443';

test.beforeEach(async ({ hiker }) => {
    await hiker.launch();
    await giveHikes(hiker, [
        {
            date: '2023-10-08',
            tops: { [TATESHINA]: false },
            distanceM: 14_000,
            note: 'Turned back in fog',
        },
        { date: '2024-04-28', tops: { [TSUKUBA]: true }, distanceM: 6000, gainM: 700 },
        { date: '2024-11-03', tops: { [TSUKUBA]: true }, distanceM: 7500, gainM: 650 },
    ]);
});

test('ticks climbed peaks in a list and on its map', async ({ hiker }) => {
    await hiker.openTab('Peaks');
    await expect(hiker.text('1 / 100')).toBeVisible();
    await hiker.radio('Climbed').click();
    await expect(hiker.button(/Tsukuba.*Climbed 2 times, last Sun 3 Nov 2024/)).toBeVisible();

    await hiker.tap('Show on the map');
    await tapMapAt(hiker, [140.107, 36.2254]);
    await expect(hiker.sheet.getByRole('button', { name: /2024/ })).toHaveCount(2);
    await hiker.tap('Close');
    await hiker.tap('Back');

    await hiker.tap(/^Change list/);
    await hiker.tap(/^3,000 m Peaks/);
    await expect(hiker.text('None climbed yet')).toBeVisible();
    await hiker.field('Search this list').fill('たかおさん');
    await hiker.tap('Search all mountains');
    await hiker.tap(/^Takao.*599\sm/);
    await hiker.tap('Climb this mountain');
    await expect(hiker.text('Course time').first()).toBeVisible();
});

test('charts months and years, and a personal best opens its record', async ({ hiker }) => {
    await hiker.openTab('Stats');
    const activity = hiker.phone.getByTestId('activity');
    await expect(hiker.field('Distance 27.5 km')).toBeVisible();
    await expect(hiker.text('67%')).toBeVisible();
    await expect(activity.getByLabel('Hikes: April 2024 1, November 2024 1')).toBeVisible();
    await hiker.tap('Previous year');
    await expect(activity.getByLabel('Distance 14.0 km')).toBeVisible();
    await hiker.radio('Yearly').click();
    await hiker.radio('Distance').click();
    await expect(activity.getByLabel('Distance: 2023 14.0 km, 2024 13.5 km')).toBeVisible();

    await hiker.backstage(({ services }) =>
        services.settings.update({ units: 'imperial', textScale: 1.5 })
    );
    await expect(activity.getByLabel('Distance: 2023 8.7 mi, 2024 8.4 mi')).toBeVisible();
    await expect(activity.locator('svg text', { hasText: /^0 mi$/ })).toHaveCSS(
        'font-size',
        '16.5px'
    );

    await hiker.tap(/^Longest 8.7\smi/);
    await expect(hiker.text('Turned back in fog')).toBeVisible();
    await hiker.tap('Back');
    await hiker.tap(/^All mountains/);
    await expect(hiker.button('Change list: All mountains')).toBeVisible();
});
