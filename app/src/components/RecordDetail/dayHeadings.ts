import type { Passage } from '@yamashiori/core/record/model';
import { japanDate } from '@yamashiori/core/time/japanTime';

/**
 * Returns one value per passage: its Japan date if it is the first passage reached on that date,
 * otherwise null. All values are null for a single-day hike.
 */
export function findDayHeadings(passages: Pick<Passage, 'at'>[]): (string | null)[] {
    const dates = passages.map(({ at }) => (at === null ? null : japanDate(at)));
    const isMultiDay = new Set(dates.filter((date) => date !== null)).size > 1;
    return dates.map((date, index) => (isMultiDay && dates.indexOf(date) === index ? date : null));
}
