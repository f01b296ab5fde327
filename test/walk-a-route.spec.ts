import { UNKNOWN_FACTS } from '../core/src/record/facts';
import { planFirstCourse } from './support/climb';
import {
    banner,
    finishHike,
    lockScreen,
    setOff,
    spoken,
    startPlannedHike,
    walkUntil,
} from './support/hike';
import { expect, test } from './support/hiker';
import { upgradeSheet } from './support/pro';

const liveRecords = (hiker) =>
    hiker.backstage(({ services }) =>
        services.storage.records.table.where("body ->> 'source' = 'live'")
    );

const walked = (hiker) =>
    hiker.phone.getByRole('group', { name: /^Walked (?!0\.0)/ }).filter({ visible: true });

test('acceptance 7: a fourth hike on the free version opens the upgrade sheet and is kept as a draft', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.backstage(async ({ services }, facts) => {
        for (const date of ['2025-07-01', '2025-07-02', '2025-07-03']) {
            await services.records.add(
                { ...facts, id: crypto.randomUUID(), source: 'manual', date },
                []
            );
        }
    }, UNKNOWN_FACTS);
    await planFirstCourse(hiker, '蓼科山');
    await startPlannedHike(hiker);
    await walkUntil(hiker, 300, () => walked(hiker).waitFor());

    await hiker.restart();
    await hiker.tap('Back to the hike');
    await walkUntil(hiker, 2400, () =>
        expect(spoken(hiker)).toContainText('reached the end', { timeout: 90_000 })
    );
    await finishHike(hiker);
    await upgradeSheet(hiker).getByRole('button', { name: 'Close' }).click();
    await expect(hiker.text(/draft/i).first()).toBeVisible();
    const [record] = await liveRecords(hiker);
    expect(record.state).toBe('draft');
    expect(record.distanceM).toBeGreaterThan(3000);
    expect(record.mountains).toContainEqual(
        expect.objectContaining({ name: '蓼科山', summited: true })
    );
});

test('acceptance 8: 60 m off route, a silent, locked phone speaks and vibrates', async ({
    hiker,
}) => {
    await hiker.launch();
    await planFirstCourse(hiker, '蓼科山');
    await startPlannedHike(hiker);
    for (const label of ['Silent mode', 'Locked', 'Stray 60 m'])
        await hiker.panel.getByLabel(label).check();
    await expect(hiker.panel).toContainText('Vibrations: 0');
    await walkUntil(hiker, 20, () =>
        expect(spoken(hiker)).toContainText('You are off route. The route is 60 metres')
    );
    await expect(hiker.panel).toContainText(/Vibrations: [1-9]/);

    await lockScreen(hiker).getByRole('button', { name: 'Descent' }).click();
    await expect(lockScreen(hiker)).toContainText('Descending since');
    await hiker.panel.getByLabel('Locked').uncheck();
    await expect(banner(hiker, 'Add This Trail to Route')).toBeVisible();
    await hiker.panel.getByLabel('Stray 60 m').uncheck();
    await walkUntil(hiker, 20, () => expect(spoken(hiker)).toContainText('Back on route'));
    await expect(banner(hiker, 'off route')).toBeHidden();
});

test('acceptance 9: a plan that finishes after sunset shows the sunset alert at the start', async ({
    hiker,
}) => {
    await hiker.launch({ now: '2025-08-01T17:00:00+09:00', offline: true });
    await planFirstCourse(hiker, '蓼科山');
    await hiker.tap('Start hike');
    await hiker.heading('Before you start').waitFor();
    await expect(banner(hiker, 'after sunset')).toBeVisible();
    await setOff(hiker);
    await expect(banner(hiker, /Sunset alert.*The sun sets at 18:5\d/)).toBeVisible();
    await expect(spoken(hiker)).toContainText('Sunset alert');

    await walkUntil(hiker, 300, () => walked(hiker).waitFor());
    await hiker.tap('Go back');
    await hiker.tap(/^The way I came/);
    await expect(hiker.text('The route and its times are updated.')).toBeVisible();
    await expect(banner(hiker, 'Sunset alert')).toBeHidden();
    await expect(hiker.text('No offline map for this route')).toBeVisible();
});

test('a hike without a plan says what is denied, and keeps its voice memo', async ({ hiker }) => {
    await hiker.launch({ locationDenied: true, microphoneDenied: true });
    await hiker.tap('Hike without a plan');
    await hiker.tap('Test the alert');
    await expect(spoken(hiker)).toContainText('This is a test alert');
    await setOff(hiker);
    await expect(banner(hiker, 'Location is not allowed')).toBeVisible();
    await expect(hiker.button('Memo')).toBeHidden();

    await hiker.panel.getByLabel('Deny location').uncheck();
    await hiker.panel.getByLabel('Deny microphone').uncheck();
    await expect(hiker.panel).toContainText('GPS on');
    await hiker.panel.getByLabel('Replay a GPX file').setInputFiles({
        name: 'fuji.gpx',
        mimeType: 'application/gpx+xml',
        buffer: Buffer.from(
            '<gpx><trk><trkseg><trkpt lat="35.3605" lon="138.7274"/><trkpt lat="35.3606" lon="138.7274"/></trkseg></trk></gpx>'
        ),
    });
    await hiker.tap(/^SOS/);
    await expect(hiker.text('35°21′38.2″ N')).toBeVisible();
    await hiker.tap('Back');

    await hiker.tap('Memo');
    await hiker.tap('Record a memo');
    await hiker.button('Stop and save').waitFor();
    await hiker.tap('Close');
    await finishHike(hiker);
    await expect(hiker.text('A stand-in transcript')).toBeVisible();
    await expect(hiker.text('35.36060, 138.72740')).toBeVisible();
    await hiker.tap(/^Play the memo/);
    await expect(hiker.button(/^Play the memo/)).toBeVisible();
    await expect(banner(hiker, 'did not work')).toBeHidden();
});
