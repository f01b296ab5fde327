import { courseRows, openCourses } from './support/climb';
import { expect, test } from './support/hiker';

const gains = async (hiker) =>
    (
        await courseRows(hiker)
            .getByLabel(/^Ascent/)
            .allInnerTexts()
    ).map((text) => Number(text.replace(/\D/g, '')));

test('acceptance 1: a fresh install in airplane mode lists courses with four figures each', async ({
    hiker,
}) => {
    await hiker.launch({ offline: true });
    await openCourses(hiker, 'ﾔﾘｶﾞﾀｹ');
    await expect(hiker.text(/槍ヶ岳 · .*Nagano.* · 3,180\sm/)).toBeVisible();
    expect(await courseRows(hiker).count()).toBeGreaterThan(1);
    for (const row of await courseRows(hiker).all()) {
        await expect(row.getByRole('group')).toHaveText([
            /^\d+:\d\dCourse time$/,
            /^[\d.]+ kmDistance$/,
            /^[\d,]+ mAscent$/,
            /^[\d.]+Constant$/,
        ]);
    }
});

test('acceptance 2: sorting by gain puts the highest first, and again reverses it', async ({
    hiker,
}) => {
    await hiker.launch();
    await openCourses(hiker, 'Mt. Fuji');
    await hiker.radio('Ascent').click();
    await expect(hiker.text('High to low')).toBeVisible();
    const descending = await gains(hiker);
    expect(new Set(descending).size).toBeGreaterThan(2);
    expect(descending).toEqual([...descending].sort((a, b) => b - a));

    await hiker.radio('Ascent').click();
    await expect(hiker.text('Low to high')).toBeVisible();
    const ascending = await gains(hiker);
    expect(ascending).toEqual([...ascending].sort((a, b) => a - b));
});

test('search tells namesakes apart, and offers the map where there is no course', async ({
    hiker,
}) => {
    await hiker.launch();
    await hiker.field('Search mountains').fill('takaosan');
    await expect(hiker.heading('Mountains with courses')).toBeVisible();
    await expect(hiker.button(/courses?$/).first()).toContainText('Tokyo · 599 m');
    await hiker.field('Search mountains').fill('no such hill');
    await expect(hiker.text('No mountain by that name')).toBeVisible();
    await expect(hiker.heading('Create a course on the map')).toBeVisible();
});

test('a course shows its checkpoints, its source and the point touched on its profile', async ({
    hiker,
}) => {
    await hiker.launch();
    await openCourses(hiker, '槍ケ岳');
    await courseRows(hiker).filter({ hasText: 'Round trip from 上高地' }).first().click();
    await expect(hiker.text(/closures as of/)).toBeVisible();
    await expect(hiker.text(/槍沢ロッ/)).toHaveCount(2);
    await hiker.field(/^Elevation profile/).click();
    await expect(hiker.text(/^[\d.]+\skm · [23],\d{3}\sm$/)).toBeVisible();
});
