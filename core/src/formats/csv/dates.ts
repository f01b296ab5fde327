import { DAY_MS, japanDate } from '../../time/japanTime';
import type { DateOrder, DateQuestion } from '../found';
import { parseInstant } from '../instant';

const ORDERS: DateOrder[] = ['YMD', 'DMY', 'MDY'];
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const ERAS = { 令: 2018, r: 2018, 平: 1988, h: 1988, 昭: 1925, s: 1925 };
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const WEEKDAY =
    /[月火水木金土日]曜日?| [月火水木金土日](?= |$)|\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?/g;
const ANNOTATION = /\([^)]{1,9}\)|\[[^\]]{1,9}\]|日帰り|(?<= )\d泊(\d日)?|^['’]/g;
const CLOCK =
    /(?:^|[ t])(午前|午後)? ?(\d\d?)[:時](\d\d?)分?(?::?(\d\d?(?:\.\d+)?)秒?)? ?([ap]m|午前|午後)? ?(z|utc|jst|[+-]\d\d:?\d\d)?$/;
/** In 2024/08/03-06:30, the hyphen does not start a range. */
const HYPHEN_BEFORE_CLOCK = /(?<=[/.]\d\d?[/.]\d{1,4})-(?=\d\d?:)/;
/** Each matches the end of a range, of which only the start is read. */
const RANGE_ENDS = [
    // 2024/8/3〜5
    /([~〜–]|から|\s-\s).*$/,
    // 2024/8/3-8/5, 2024年8月3・4日
    /(?<=\d[/.年]\d\d?[/.月]\d{1,4}日?) *(-.*|([,、・] ?\d\d?日? *)+)$/,
    // 6:30-15:00, which is not a time with a UTC offset
    /(?<=(^| )\d\d?:\d\d)-\d\d?:\d\d$/,
];
/** The lookahead rejects 8/13-15, a range without a year. */
const THREE_PARTS = /^(?!\d+[/.月]\d+-)(\d{1,4})[-/.年 ]+(\d\d?)[-/.月 ]+(\d{1,4})[日.]?$/;

type Readings = Partial<Record<DateOrder, string | null>>;

function dateOf(year: string | number, month: string | number, day: string): string | null {
    const full = String(year).length === 2 ? +year + (+year < 60 ? 2000 : 1900) : +year;
    const date = new Date(Date.UTC(full, +month - 1, +day));
    const exists = date.getUTCMonth() === +month - 1 && date.getUTCDate() === +day;
    return exists && full >= 1900 && full < 2100 ? date.toISOString().slice(0, 10) : null;
}

function withMonthName(text: string): string | null {
    const month = MONTHS.indexOf(/[a-z]{3}/.exec(text)?.[0] ?? '') + 1;
    const [first, second, extra] = text.match(/\d+/g) ?? [];
    if (month === 0 || !first || !second || extra) return null;
    return first.length === 4 ? dateOf(first, month, second) : dateOf(second, month, first);
}

/** The day that a text names, under each order of year, month and day. */
function readingsOf(day: string): Readings {
    const text = day
        .replace(/^([令平昭rhs])[和成]?\.? ?(\d\d?|元)/, (_, era: keyof typeof ERAS, year) =>
            String(ERAS[era] + (Number(year) || 1))
        )
        .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
    const certain = (date: string | null) => ({ YMD: date, DMY: date, MDY: date });
    if (/^[2-6]\d{4}(\.\d+)?$/.test(text)) {
        return certain(new Date(EXCEL_EPOCH + +text * DAY_MS).toISOString().slice(0, 10));
    }
    const [, a, b, c] = THREE_PARTS.exec(text) ?? [];
    if (!a) return certain(withMonthName(text));
    if (a.length === 4 || text.includes('年')) return certain(dateOf(a, b, c));
    return { YMD: dateOf(a, b, c), DMY: dateOf(c, b, a), MDY: dateOf(c, a, b) };
}

function normalizeDateTime(cell: string): string {
    let text = cell
        .slice(0, 80)
        .normalize('NFKC')
        .toLowerCase()
        .replace(/[‐−ー]/g, '-');
    text = text
        .replace(HYPHEN_BEFORE_CLOCK, ' ')
        .replace(ANNOTATION, ' ')
        .replace(WEEKDAY, ' ')
        .trim();
    for (const rangeEnd of RANGE_ENDS) text = text.replace(rangeEnd, '');
    return text.trim();
}

/** A cell's day, and its clock time in the form that `parseInstant` takes. Either may be empty. */
export function splitDateTime(cell: string): { day: string; clock: string } {
    const text = normalizeDateTime(cell);
    const clock = CLOCK.exec(text);
    if (!clock) return { day: text, clock: '' };
    const [, before, hour, minute, second = '0', after, zone = ''] = clock;
    const half = before ?? after;
    const hours = half ? (+hour % 12) + (half === 'pm' || half === '午後' ? 12 : 0) : hour;
    return { day: text.slice(0, clock.index).trim(), clock: `${hours}:${minute}:${second}${zone}` };
}

/**
 * Reads a column of dates. One cell such as 25/08/2024 settles the order for all; where none does,
 * and `given` is not the hiker's answer, there is a question.
 */
export function dateReader(cells: { row: number; day: string }[], given?: DateOrder) {
    const seen = new Map<string, { row: number; readings: Readings }>();
    for (const { row, day } of cells) {
        if (!seen.has(day)) seen.set(day, { row, readings: readingsOf(day) });
    }
    const dated = [...seen].filter(([, { readings }]) => ORDERS.some((order) => readings[order]));
    const misfits = (order: DateOrder) => dated.filter(([, cell]) => !cell.readings[order]).length;
    const fitting = ORDERS.filter((order) => misfits(order) === 0);
    const orders = given ? [given] : fitting.length > 0 ? fitting : ORDERS;
    const choicesOf = (readings: Readings) =>
        orders.flatMap((order) => (readings[order] ? [{ order, date: readings[order] }] : []));

    let question: DateQuestion | null = null;
    let most = 1;
    for (const [value, { row, readings }] of dated) {
        const choices = choicesOf(readings);
        const distinct = new Set(choices.map(({ date }) => date)).size;
        if (distinct > most) question = { row, value, readings: choices };
        most = Math.max(most, distinct);
    }

    const dayOf = (day: string): string | null =>
        choicesOf(seen.get(day)?.readings ?? readingsOf(day))[0]?.date ?? null;

    return {
        question,
        /** The Japanese day, and the instant if there is a clock time. Null if it is no date. */
        read({ day, clock }: { day: string; clock: string }) {
            const date = dayOf(day);
            if (date === null || clock === '') return date === null ? null : { date, at: null };
            const at = parseInstant(`${date} ${clock}`);
            return at === null ? null : { date: japanDate(at), at };
        },
    };
}

export type DateReader = ReturnType<typeof dateReader>;
