import { readFile } from 'node:fs/promises';
import { planFirstCourse } from './support/climb';
import { expect, test } from './support/hiker';
import { giveHikes } from './support/media';
import { dayCards, openCurrentPlan, stopRows, turnBacks } from './support/planning';

const firstWalk = (hiker) => hiker.field(/^Minutes to /).first();
const firstBreak = (hiker) => hiker.field(/^Break at /).first();
const times = (hiker, index) => stopRows(hiker).nth(index).getByRole('group');

test.beforeEach(({ hiker }) => hiker.launch({ offline: true }));

test('acceptance 4: from 06:00, a walk of 60 and a break of 10 arrive at 07:00 and leave at 07:10', async ({
    hiker,
}) => {
    await planFirstCourse(hiker, '高尾山');
    await hiker.field('Departure time').fill('06:00');
    await firstWalk(hiker).fill('60');
    await firstBreak(hiker).fill('10');
    await expect(stopRows(hiker).nth(1).getByLabel('Arrive 07:00')).toBeVisible();
    await expect(stopRows(hiker).nth(1).getByLabel('Leave 07:10')).toBeVisible();

    await test.step('full-width digits work, and pace leaves the break alone', async () => {
        await firstBreak(hiker).fill('２０');
        await hiker.field('Pace').fill('１．５');
        await expect(times(hiker, 1)).toHaveText(['07:30', '07:50']);
    });

    await test.step('nonsense is refused in place and changes nothing', async () => {
        await firstBreak(hiker).clear();
        await firstBreak(hiker).pressSequentially('9999');
        await expect(stopRows(hiker).nth(1)).toContainText('Enter whole minutes from 0 to 1440.');
        await hiker.field('Pace').fill('2.5');
        await expect(hiker.text('Enter a pace from 0.5 to 2.0.')).toBeVisible();
        await expect(times(hiker, 1)).toHaveText(['07:30', '07:50']);
    });

    await test.step('the pace of past hikes is offered, and replaces what was refused', async () => {
        await expect(hiker.text(/^My pace/)).toBeHidden();
        await giveHikes(hiker, [{ date: '2024-04-28', movingMin: 240, standardMin: 300 }]);
        await hiker.tap('My pace: 0.8×, from 1 hike');
        await expect(hiker.field('Pace')).toHaveValue('0.8');
        await expect(times(hiker, 1)).toHaveText(['06:48', '07:08']);
    });
});

test('unsaved edits outlast a restart and the start of another plan', async ({ hiker }) => {
    await planFirstCourse(hiker, '高尾山');
    await firstBreak(hiker).fill('25');
    await expect(times(hiker, 1)).toHaveCount(2);
    await hiker.restart();
    await openCurrentPlan(hiker);
    await expect(firstBreak(hiker)).toHaveValue('25');

    await hiker.tap('Back');
    await planFirstCourse(hiker, '鶴見岳');
    await expect(hiker.text(/^Unsaved plan kept: .*Takao/)).toBeVisible();
    await hiker.tap('Continue it');
    await expect(firstBreak(hiker)).toHaveValue('25');

    await hiker.tap('More');
    await hiker.tap('Close this plan');
    await hiker.sheet.getByRole('button', { name: 'Discard' }).click();
    await expect(hiker.button('Plan with this course')).toBeVisible();
    expect(await hiker.backstage(({ services }) => services.draftPlan.current())).toBeNull();
});

test('a late start is mended, and a last bus brings the turn-back time forward', async ({
    hiker,
}) => {
    await planFirstCourse(hiker, '高尾山');
    await hiker.field('Departure time').fill('18:00');
    await expect(hiker.text('Finishes after sunset')).toBeVisible();
    await hiker.tap(/^Start at /);
    await expect(hiker.text(/^Finishes /)).toBeHidden();

    await expect(turnBacks(hiker)).toContainText('before sunset');
    await hiker.toggle('Catch a last bus or ropeway').click();
    await hiker.field('Last ride leaves at').fill('15:00');
    await expect(turnBacks(hiker)).toContainText(/1[1-4]:\d\d.*before the last ride/);
    await expect(hiker.text('You may miss the last ride')).toBeVisible();
});

test('a plan that runs into the dark offers a hut, and warns of the season', async ({ hiker }) => {
    await planFirstCourse(hiker, '富士山');
    await hiker.field('Departure time').fill('12:00');
    await expect(times(hiker, 0)).toHaveText('12:00');
    await hiker.tap(/^Stay at /);
    await hiker.field('Start of day 2').fill('05:15');
    await expect(dayCards(hiker)).toContainText([/Day 1.*before sunset/, /Day 2.*05:15/]);
    await expect(hiker.text(/^Active volcano/)).toBeVisible();

    await hiker.field('Departure date').fill('2025-11-03');
    await expect(hiker.text('Outside Fuji’s climbing season')).toBeVisible();
    await expect(hiker.text('Snow season')).toBeVisible();
    await expect(dayCards(hiker).last()).toContainText('Tue 4 Nov');

    await hiker.tap(/^Remove the night/);
    await expect(dayCards(hiker)).toHaveCount(1);
});

test('a plan goes out as GPX and as a climbing notice, whose party is remembered', async ({
    hiker,
    page,
}) => {
    await planFirstCourse(hiker, '高尾山');
    const download = page.waitForEvent('download');
    await hiker.tap(/^Export as GPX/);
    expect(await readFile(await (await download).path(), 'utf8')).toMatch(
        /<name>高尾山<\/name><\/wpt>/
    );

    await hiker.tap(/^Climbing notice/);
    await expect(hiker.text('The app does not submit this notice')).toBeVisible();
    await hiker.tap('Print');
    await expect(hiker.text(/^Enter a name/)).toBeVisible();
    await hiker.field('Name').fill('<b>山田</b> 花子');
    await hiker.tap('Add a member');
    await hiker.field('Name').last().fill('Ann Lee');
    await hiker.phone.getByRole('checkbox', { name: 'Headlamp' }).click();
    await hiker.tap('Share PDF');
    const printed = page.frameLocator('#printed-page').locator('body');
    await expect(printed).toContainText(/<b>山田<\/b> 花子.*Ann Lee.*高尾山.*■\s+ヘッドランプ/s);

    await hiker.restart();
    await planFirstCourse(hiker, '鶴見岳');
    await hiker.tap(/^Climbing notice/);
    await expect(hiker.field('Name').last()).toHaveValue('Ann Lee');
});
