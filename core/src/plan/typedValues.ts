import { parseTypedNumber } from '../text/typedNumber';
import { PACE } from './model';

export const MAX_MINUTES = 24 * 60;

/** Whole minutes up to a day, with or without their unit; null for anything else. */
export function parseMinutes(text: string): number | null {
    const minutes = parseTypedNumber(text.normalize('NFKC').replace(/(分|min)\s*$/i, ''));
    if (minutes === null || !Number.isInteger(minutes)) return null;
    return minutes >= 0 && minutes <= MAX_MINUTES ? Math.abs(minutes) : null;
}

/** An empty field is no break. */
export const parseBreak = (text: string) => (text.trim() === '' ? 0 : parseMinutes(text));

export function parsePace(text: string): number | null {
    const pace = parseTypedNumber(text);
    if (pace === null || pace < PACE.min || pace > PACE.max) return null;
    return Math.round(pace * 100) / 100;
}

/** The next whole tenth above or below. */
export function stepPace(pace: number, direction: 1 | -1): number {
    const tenths = Math.round(pace * 100) / 10;
    const next = direction > 0 ? Math.floor(tenths) + 1 : Math.ceil(tenths) - 1;
    return Math.min(PACE.max, Math.max(PACE.min, next / 10));
}
