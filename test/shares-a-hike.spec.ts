import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from './support/hiker';
import { giveHikes, sharedBy } from './support/media';

const START = Date.parse('2025-07-20T08:00:00+09:00');
const ROUTE_COLOR = [0xd1, 0x40, 0x6c];
const UP_TAKAO = Array.from({ length: 101 }, (_, i) => ({
    t: START + i * 60_000,
    lat: 35.6252 + Math.sin((i * Math.PI) / 50) * 0.003,
    lon: 139.2636 - i * 0.0002,
    ele: 199 + i * 4,
}));

async function routePixels(picture) {
    const pixels = await sharp(picture).removeAlpha().raw().toBuffer();
    let count = 0;
    for (let i = 0; i < pixels.length; i += 3) {
        if (ROUTE_COLOR.every((value, channel) => Math.abs(pixels[i + channel] - value) < 30))
            count++;
    }
    return count;
}

/** Runs in the page, which has the decoder. */
async function decode({ base64, seconds }) {
    const { Input, BlobSource, CanvasSink, MP4 } = window.Mediabunny;
    const blob = await (await fetch(`data:video/mp4;base64,${base64}`)).blob();
    const video = await new Input({
        source: new BlobSource(blob),
        formats: [MP4],
    }).getPrimaryVideoTrack();
    const frames = [];
    for await (const { canvas } of new CanvasSink(video).canvasesAtTimestamps(seconds)) {
        frames.push(canvas.toDataURL().split(',')[1]);
    }
    const { packetCount } = await video.computePacketStats();
    return { codec: video.codec, packetCount, duration: await video.computeDuration(), frames };
}

test.beforeEach(async ({ hiker }) => {
    await hiker.launch();
    await giveHikes(hiker, [{ name: 'Morning walk', track: [UP_TAKAO] }]);
    await hiker.openTab('Records');
    await hiker.tap(/Morning walk/);
});

test('shares a card in each layout, with post text of the hiker’s own', async ({
    hiker,
    context,
}) => {
    await context.grantPermissions(['clipboard-write']);
    await hiker.tap(/highlight card/i);
    const mapped = {};
    for (const layout of ['Map', 'Album', 'Poster']) {
        await hiker.radio(layout).click();
        const { name, bytes } = await sharedBy(hiker, 'Share image');
        expect(name).toBe('2025-07-20_Morning_walk.png');
        expect(await sharp(bytes).metadata()).toMatchObject({
            format: 'png',
            width: 1080,
            height: 1350,
        });
        mapped[layout] = (await routePixels(bytes)) > 3000;
    }
    expect(mapped).toEqual({ Map: true, Album: true, Poster: false });

    await expect(hiker.field('Post text')).toHaveValue(
        /^Climbed Takao.* \(599 m\).* on Sun 20 Jul 2025/
    );
    await hiker.field('Post text').fill('Fuji was out! <3');
    await hiker.tap('Back');
    await hiker.tap('Cancel');
    await hiker.tap('Share text');
    expect(await hiker.backstage(({ phone }) => phone.documents.sharedTexts)).toEqual([
        'Fuji was out! <3',
    ]);
});

test('says so on a phone that cannot encode video', async ({ hiker, page }) => {
    await page.evaluate(() => delete window.VideoEncoder);
    await hiker.tap(/timelapse/i);
    await expect(hiker.text('This phone cannot make videos')).toBeVisible();
});

test('plays and shares an MP4 in which the track grows', async ({ hiker, page }) => {
    await hiker.tap(/timelapse/i);
    await expect(hiker.button('Share video')).toBeEnabled({ timeout: 120_000 });
    await expect
        .poll(() => page.locator('video').evaluate((video) => video.currentTime))
        .toBeGreaterThan(0);
    const { name, bytes } = await sharedBy(hiker, 'Share video');
    expect(name).toBe('2025-07-20_Morning_walk.mp4');

    await page.route('/blank', (route) =>
        route.fulfill({ contentType: 'text/html', body: '<link rel="icon" href="data:,">' })
    );
    await page.goto('/blank');
    await page.addScriptTag({
        path: join(dirname(require.resolve('mediabunny')), 'mediabunny.min.cjs'),
    });
    const { frames, ...video } = await page.evaluate(decode, {
        base64: bytes.toString('base64'),
        seconds: [0, 6, 13],
    });
    expect(video).toEqual({ codec: 'avc', packetCount: 420, duration: 14 });
    const [start, middle, end] = await Promise.all(
        frames.map((frame) => routePixels(Buffer.from(frame, 'base64')))
    );
    expect(middle).toBeGreaterThan(start + 500);
    expect(end).toBeGreaterThan(middle + 500);
});
