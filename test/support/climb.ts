import type { Hiker } from './hiker';

export const courseRows = (hiker: Hiker) =>
    hiker.phone.getByTestId('course').filter({ visible: true });

/** From Climb, in either language: searches, and opens the first mountain that has courses. */
export async function openCourses(hiker: Hiker, name: string) {
    await hiker.phone.getByRole('searchbox').fill('');
    await hiker.phone.getByRole('searchbox').fill(name);
    await hiker.tap(/\d+ courses?$|\d+コース$/);
    await courseRows(hiker).first().waitFor();
}

export async function planFirstCourse(hiker: Hiker, name: string) {
    await openCourses(hiker, name);
    await courseRows(hiker).first().click();
    await hiker.tap(/Plan with this course|このコースで計画する/);
}
