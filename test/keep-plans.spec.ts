import { planFirstCourse } from './support/climb';
import { expect, test } from './support/hiker';
import {
    givePlans,
    planRows,
    savePlanAs,
    stopRows,
    storedPlans,
    swipeFirstPlan,
} from './support/planning';

test.beforeEach(({ hiker }) => hiker.launch({ offline: true }));

test('acceptance 5: with 20 plans saved, another gets the limit message and nothing changes', async ({
    hiker,
}) => {
    await givePlans(hiker, 20);
    const before = await storedPlans(hiker);
    await planFirstCourse(hiker, '鶴見岳');
    await hiker.tap('Save Plan');
    await expect(hiker.sheet).toContainText('You can keep up to 20 plans.');
    await expect(hiker.sheet).not.toContainText('Pro');
    await hiker.tap('Open Saved Plans');
    await expect(hiker.text('20 of 20 plans')).toBeVisible();
    expect(await storedPlans(hiker)).toEqual(before);
});

test('acceptance 6: swiping a saved plan to delete it leaves 19', async ({ hiker }) => {
    await givePlans(hiker, 20);
    const [first, ...others] = await storedPlans(hiker);
    await hiker.tap('Saved Plans');
    const name = planRows(hiker).getByText(first.name, { exact: true });
    await expect(name).toBeVisible();
    const row = await swipeFirstPlan(hiker);
    await row.getByRole('button', { name: 'Delete', exact: true }).click();
    await hiker.sheet.getByRole('button', { name: 'Delete' }).click();
    await expect(hiker.text('19 of 20 plans')).toBeVisible();
    await expect(name).toBeHidden();
    expect(await storedPlans(hiker)).toEqual(others);
});

test('a plan is saved, renamed without swiping, and opened as it was', async ({ hiker }) => {
    await givePlans(hiker, 1);
    await planFirstCourse(hiker, '鶴見岳');
    await hiker.tap('Slower');
    await hiker
        .field(/^Break at /)
        .first()
        .fill('15');
    await hiker.field('Departure time').fill('06:40');
    await expect(stopRows(hiker).first()).toContainText('06:40');
    const timetable = await stopRows(hiker).allTextContents();
    await savePlanAs(hiker, '別府');
    await expect(planRows(hiker).first().getByRole('group')).toHaveText([
        /\d:\d\dCourse time/,
        /\d kmDistance/,
        /\d mAscent/,
        /\dConstant/,
    ]);

    await hiker.tap('Rename or delete 別府');
    await hiker.tap('Rename');
    await hiker.field('Plan name').fill('山'.repeat(41));
    await hiker.tap('Save');
    await expect(hiker.sheet).toContainText('Use at most 40 characters.');
    await hiker.field('Plan name').fill('温泉と鶴見岳');
    await hiker.tap('Save');

    await hiker.tap(/^Plan 1/);
    await expect(hiker.heading('Plan 1')).toBeVisible();
    await hiker.tap('More');
    await hiker.tap('Saved Plans');
    await hiker.tap(/^温泉と鶴見岳/);
    await expect(stopRows(hiker)).toHaveText(timetable);
    await expect(hiker.field('Pace')).toHaveValue('1.1');
});
