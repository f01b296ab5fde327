import { startSampleForecastServer } from '../dev/node/sampleForecastServer';
import { openCourses, planFirstCourse } from './support/climb';
import { expect, test } from './support/hiker';

test('with no signal and nothing cached, only the sun is shown', async ({ hiker }) => {
    await hiker.launch({ offline: true });
    await openCourses(hiker, '槍ヶ岳');
    await hiker.tap('Weather');
    await expect(hiker.text('Forecast unavailable')).toBeVisible();
    await expect(hiker.text(/Sunrise 04:5\d · Sunset 18:5\d/)).toHaveCount(3);
});

test('a plan shows its day’s thunder', async ({ hiker }) => {
    await hiker.launch({ now: '2025-08-01T20:00:00+09:00' });
    await planFirstCourse(hiker, '高尾山');
    await expect(hiker.text('Thunder is forecast')).toBeVisible();
});

test.describe('with the real server', () => {
    test.skip(!process.env.DATABASE_URL && !process.env.CI, 'DATABASE_URL is not set');
    test.use({ expectedErrors: /ERR_CONNECTION_REFUSED/ });

    test('a forecast file reaches the screen, and stays with its age once the server stops', async ({
        hiker,
        page,
    }) => {
        const server = await startSampleForecastServer(process.env.DATABASE_URL, 8191);
        try {
            await page.goto(`/?forecast=${server.url}`);
            await openCourses(hiker, '常念岳');
            await hiker.tap('Weather');
            await expect(hiker.text('Thunder is forecast')).toBeVisible();
            await expect(hiker.text('Nagano, Central Region')).toBeVisible();
            await expect(
                hiker
                    .text(/Matsumoto \(610\sm\), not the summit. The summit is 2,247\sm higher/)
                    .first()
            ).toBeVisible();
        } finally {
            await server.stop();
        }
        await hiker.backstage(({ phone }) => phone.clock.advance(20 * 60_000));
        await hiker.tap('Refresh the forecast');
        await expect(hiker.text('Saved forecast from 20 minutes ago')).toBeVisible();
        await expect(hiker.field('High 26 °C')).toBeVisible();
    });
});
