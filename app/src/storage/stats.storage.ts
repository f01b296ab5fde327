import { PACE_SAMPLE } from '@yamashiori/core/stats/pace';
import type { PeriodTotals } from '@yamashiori/core/stats/totals';
import type { SqlReader } from '../interfaces/database';

const BEST_COLUMNS = {
    highest: 'highest_m',
    longest: 'distance_m',
    mostGain: 'gain_m',
    longestTime: 'moving_min',
};
type BestKind = keyof typeof BEST_COLUMNS;

export interface Ascent {
    mountainId: string;
    date: string;
    recordId: string;
}

/** What finished records add up to. Drafts are in none of these tables. */
export function createStatsStorage(database: SqlReader) {
    return {
        months: () =>
            database.all<PeriodTotals>(
                `SELECT month AS period, hikes, round(distance_m, 3) AS distanceM,
                     round(gain_m, 3) AS gainM, round(moving_min, 3) AS movingMin, attempts, summits
                 FROM month_totals WHERE hikes > 0 ORDER BY month`
            ),

        /** Of equal figures, the earliest hike holds the best. */
        bests: () =>
            database.all<{ kind: BestKind; value: number; recordId: string }>(
                Object.entries(BEST_COLUMNS)
                    .map(
                        ([kind, column]) => `SELECT * FROM (
                            SELECT '${kind}' AS kind, ${column} AS value, record_id AS recordId
                            FROM hike_figures WHERE ${column} > 0
                            ORDER BY ${column} DESC, date LIMIT 1)`
                    )
                    .join(' UNION ALL ')
            ),

        async paceRatios(): Promise<number[]> {
            const { leastStandardMin, leastRatio, mostRatio, latest } = PACE_SAMPLE;
            const rows = await database.all<{ ratio: number }>(
                `SELECT moving_min / standard_min AS ratio FROM hike_figures
                 WHERE standard_min >= ? AND ratio BETWEEN ? AND ? ORDER BY date DESC LIMIT ?`,
                [leastStandardMin, leastRatio, mostRatio, latest]
            );
            return rows.map((row) => row.ratio);
        },

        async climbedIds(): Promise<Set<string>> {
            const [{ ids }] = await database.all<{ ids: string }>(
                `SELECT json_group_array(mountain_id) AS ids
                 FROM (SELECT DISTINCT mountain_id FROM ascents)`
            );
            return new Set(JSON.parse(ids) as string[]);
        },

        /** Latest first. */
        ascentsOf: (mountainIds: readonly string[]) =>
            database.all<Ascent>(
                `SELECT mountain_id AS mountainId, date, record_id AS recordId FROM ascents
                 WHERE mountain_id IN (SELECT value FROM json_each(?)) ORDER BY date DESC`,
                [JSON.stringify(mountainIds)]
            ),
    };
}
