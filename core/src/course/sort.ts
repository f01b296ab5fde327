import type { ListedCourse } from './model';

export const SORT_KEYS = ['constant', 'courseTimeMin', 'distanceM', 'gainM'] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface CourseOrder {
    key: SortKey;
    descending: boolean;
}

/** A newly chosen key sorts from high to low, and choosing it again reverses that. */
export function chooseOrder(current: CourseOrder | null, key: SortKey): CourseOrder {
    return { key, descending: current?.key !== key || !current.descending };
}

/** With no order chosen, and among equals, the usual course comes first. */
export function sortCourses(
    courses: readonly ListedCourse[],
    order: CourseOrder | null
): ListedCourse[] {
    const value = (course: ListedCourse) =>
        order ? (course[order.key] ?? 0) * (order.descending ? -1 : 1) : 0;
    return [...courses].sort((a, b) => value(a) - value(b) || a.rank - b.rank);
}
