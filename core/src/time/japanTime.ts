import moment from 'moment';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Japan has no daylight saving, so its offset is fixed. */
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

/** An instant (milliseconds since 1970, or ISO text with an offset) on a Japanese clock. */
export function inJapan(at: number | string): moment.Moment {
    return moment(at).utcOffset(JAPAN_OFFSET_MS / MINUTE_MS);
}

/** The Japanese calendar day of an instant, as `YYYY-MM-DD`. */
export function japanDate(at: number): string {
    return new Date(at + JAPAN_OFFSET_MS).toISOString().slice(0, 10);
}

/** The instant at which a Japanese clock shows `clock` (`HH:mm`) on `date` (`YYYY-MM-DD`). */
export function japanInstant(date: string, clock = '00:00'): number {
    return Date.parse(`${date}T${clock}:00Z`) - JAPAN_OFFSET_MS;
}

/** An instant as ISO text in Japan time, to the second. */
export function japanIso(at: number): string {
    return `${new Date(at + JAPAN_OFFSET_MS).toISOString().slice(0, 19)}+09:00`;
}
