import { personalPace } from '@yamashiori/core/stats/pace';
import { createStatsStorage } from '../../storage/stats.storage';
import type { Base } from '../base';

export function createStatsService({ storage }: Base) {
    const stats = createStatsStorage(storage.database);

    async function bests() {
        const held = [];
        for (const { kind, value, recordId } of await stats.bests()) {
            const record = await storage.records.table.get(recordId);
            if (record) held.push({ kind, value, record });
        }
        return held;
    }

    return {
        overview: async () => ({ months: await stats.months(), bests: await bests() }),
        personalPace: async () => personalPace(await stats.paceRatios()),
    };
}

export type StatsOverview = Awaited<ReturnType<ReturnType<typeof createStatsService>['overview']>>;
