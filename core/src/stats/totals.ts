export interface Totals {
    hikes: number;
    distanceM: number;
    gainM: number;
    movingMin: number;
    /** Mountains set out for, and how many of them were summited. */
    attempts: number;
    summits: number;
}

/** The totals of a month (`YYYY-MM`) or a year (`YYYY`). */
export interface PeriodTotals extends Totals {
    period: string;
}

export function sumTotals(parts: readonly Totals[]): Totals {
    const sum = { hikes: 0, distanceM: 0, gainM: 0, movingMin: 0, attempts: 0, summits: 0 };
    for (const part of parts) {
        for (const key of Object.keys(sum) as (keyof Totals)[]) sum[key] += part[key];
    }
    return sum;
}

export function totalsOf(months: readonly PeriodTotals[], period: string): PeriodTotals {
    return { period, ...sumTotals(months.filter((month) => month.period.startsWith(period))) };
}

/** January to December, the months without a hike included. */
export function monthsOfYear(months: readonly PeriodTotals[], year: string): PeriodTotals[] {
    return Array.from({ length: 12 }, (_, index) =>
        totalsOf(months, `${year}-${String(index + 1).padStart(2, '0')}`)
    );
}

/** Every year from the first hike to the last. `months` is in order. */
export function yearlyTotals(months: readonly PeriodTotals[]): PeriodTotals[] {
    if (months.length === 0) return [];
    const first = parseInt(months[0].period, 10);
    const last = parseInt(months[months.length - 1].period, 10);
    return Array.from({ length: last - first + 1 }, (_, index) =>
        totalsOf(months, String(first + index).padStart(4, '0'))
    );
}

/** A whole percentage that reads 0 only for none and 100 only for all. */
export function percentOf(part: number, whole: number): number {
    if (part === 0) return 0;
    return part === whole ? 100 : Math.min(99, Math.max(1, Math.round((100 * part) / whole)));
}
