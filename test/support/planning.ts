import { expect, type Hiker } from './hiker';

const shown = (testId: string) => (hiker: Hiker) =>
    hiker.phone.getByTestId(testId).filter({ visible: true });

export const stopRows = shown('stop');
export const dayCards = shown('day');
export const turnBacks = shown('turn-back');
export const planRows = shown('saved-plan');

export const openCurrentPlan = (hiker: Hiker) => shown('current-plan')(hiker).click();

export const storedPlans = (hiker: Hiker) =>
    hiker.backstage(({ services }) => services.plans.list());

/** Saves plans for Takao, named "Plan 1" and so on. */
export function givePlans(hiker: Hiker, count: number) {
    return hiker.backstage(async ({ services: { catalog, plans } }, total) => {
        const [takao] = await catalog.searchMountains('高尾山', 1);
        const course = await catalog.course((await catalog.coursesOf(takao.id))[0].id);
        if (!course) throw new Error('Takao has no course');
        const itinerary = {
            course,
            checkpoints: course.checkpoints.map((one) => ({
                ...one,
                breakMinutes: 0,
                nextDayStart: null,
            })),
            departureAt: '2025-08-09T07:00:00+09:00',
            paceFactor: 1,
            lastRide: null,
        };
        for (let n = 1; n <= total; n++) await plans.add(itinerary, `Plan ${n}`);
    }, count);
}

/** From the editor; ends on Saved Plans. */
export async function savePlanAs(hiker: Hiker, name: string) {
    await hiker.tap('Save Plan');
    await hiker.field('Plan name').fill(name);
    await hiker.tap('Save');
    await expect(hiker.heading('Saved Plans')).toBeVisible();
}

export async function swipeFirstPlan(hiker: Hiker) {
    const row = planRows(hiker).first();
    await row.hover();
    const box = await row.boundingBox();
    if (!box) throw new Error('No plan is in view');
    const { mouse } = hiker.page;
    const y = box.y + box.height * 0.7;
    await mouse.move(box.x + box.width - 20, y);
    await mouse.down();
    await mouse.move(box.x + 40, y, { steps: 12 });
    await mouse.up();
    return row;
}
