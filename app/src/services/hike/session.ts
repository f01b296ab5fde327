import type { Fix } from '@yamashiori/core/guidance/fix';
import type { HikePlan } from '@yamashiori/core/guidance/plan';
import { guidedRoute, type GuidedRoute } from '@yamashiori/core/guidance/route';
import { once } from '@yamashiori/core/once';
import { Refusal } from '@yamashiori/core/refusal';
import type { Database } from '../../interfaces/database';
import {
    createHikeStorage,
    slotOf,
    type HikeHeading,
    type HikeState,
} from '../../storage/hike.storage';
import type { Storage } from '../../storage/openStorage';

/** The hike under way. It changes here first, so that no alert waits for the database. */
export interface LiveHike extends HikeHeading {
    route: GuidedRoute | null;
    state: HikeState;
    unsavedFixes: Fix[];
}

/** Holds the hike under way, and keeps the database in step with it. */
export function createSession(storage: Storage) {
    const stored = createHikeStorage(storage);
    let live: LiveHike | null = null;
    let savedPlan: HikePlan | null = null;
    let ending = false;

    function open(heading: HikeHeading, plan: HikePlan | null, state: HikeState): LiveHike {
        savedPlan = plan;
        return (live = { ...heading, route: plan && guidedRoute(plan), state, unsavedFixes: [] });
    }

    const load = once(async () => {
        const found = await stored.load();
        if (found) open(found.heading, found.plan, found.state);
    });

    async function current(): Promise<LiveHike | null> {
        await load();
        return live;
    }

    const isLive = (hike: LiveHike) => hike === live && !ending;

    return {
        current,
        isLive,
        isUnderWay: () => live !== null,
        async existing(): Promise<LiveHike> {
            const hike = await current();
            if (!hike) throw new Refusal('hike.errors.noHike');
            return hike;
        },
        async begin(heading: HikeHeading, plan: HikePlan | null, state: HikeState) {
            await stored.begin(heading, plan, state);
            return open(heading, plan, state);
        },
        /** What a failed save held stays in memory, and goes with the next. */
        async save(hike: LiveHike): Promise<void> {
            const written = await storage.database.write(async (tx) => {
                if (!isLive(hike)) return null;
                const { state, unsavedFixes: fixes, route } = hike;
                if (fixes.length > 0) await stored.appendFixes(tx, fixes);
                if (route && route.plan !== savedPlan) await stored.putPlan(tx, route.plan);
                await stored.putState(tx, state);
                return { fixes: new Set(fixes), plan: route?.plan ?? null };
            });
            if (!written) return;
            savedPlan = written.plan;
            hike.unsavedFixes = hike.unsavedFixes.filter((fix) => !written.fixes.has(fix));
        },
        /** Every fix so far, saved or not, in order of time. */
        async fixes(hike: LiveHike): Promise<Fix[]> {
            const unsaved = hike.unsavedFixes;
            const all = [...(await stored.fixes()), ...unsaved, ...hike.unsavedFixes];
            const firstOfEachSlot = new Map(all.reverse().map((fix) => [slotOf(fix), fix]));
            return [...firstOfEachSlot.values()].sort((a, b) => a.at - b.at);
        },
        /** `commit` runs `clear` in its own transaction. If it fails, the hike goes on. */
        async end<Result>(commit: (clear: (tx: Database) => Promise<void>) => Promise<Result>) {
            try {
                const result = await commit((tx) => {
                    ending = true;
                    return stored.clear(tx);
                });
                live = null;
                return result;
            } finally {
                ending = false;
            }
        },
    };
}

export type Session = ReturnType<typeof createSession>;
