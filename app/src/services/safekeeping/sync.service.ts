import { Cancelled } from '@yamashiori/core/formats/pacing';
import { once } from '@yamashiori/core/once';
import { Refusal } from '@yamashiori/core/refusal';
import { unsent } from '@yamashiori/core/sync/reconcile';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import pLimit from 'p-limit';
import { z } from 'zod';
import type { Connection } from '../../interfaces/safekeeping/syncStore';
import { createExchangeStorage } from '../../storage/exchanges.storage';
import { storedValue } from '../../storage/storedValue';
import { KINDS } from './collections/collection';
import type { Keeper } from './keeper';
import { localVersions, syncRound } from './sync/syncRound';

/** Lets a burst of edits go as one. */
const AFTER_CHANGE_MS = 3000;
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 30 * MINUTE_MS;
const PROGRESS_STEP = 0.05;

export function createSyncService(keeper: Keeper) {
    const { adapters, storage, settings, limits, events, collections } = keeper;
    const { syncStore, connectivity, clock } = adapters;
    const exchanges = createExchangeStorage(storage);
    const lastSync = storedValue(storage, { key: 'lastSyncAt', schema: z.number() });
    const oneAtATime = pLimit(1);
    /** `progress` is null between rounds. */
    let state = { progress: null as number | null, error: null as unknown };
    let failures = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let automatic = false;

    const isOn = () => settings.current().syncOn;

    function show(change: Partial<typeof state>) {
        state = { ...state, ...change };
        events.emit('changed', 'sync');
    }

    function schedule(delayMs: number) {
        clearTimeout(timer);
        if (automatic && isOn())
            timer = setTimeout(() => oneAtATime.pendingCount || now(), delayMs);
    }

    async function round(): Promise<void> {
        if (!isOn() || !(await limits.current()).sync) return;
        if (!(await connectivity.isOnline())) throw new Refusal('safekeeping.errors.syncOffline');
        show({ progress: 0 });
        await syncRound(keeper, exchanges, {
            signal: {
                get aborted() {
                    return !isOn();
                },
            },
            onProgress(progress) {
                if (progress - (state.progress ?? 0) >= PROGRESS_STEP) show({ progress });
            },
        });
        await lastSync.update(() => clock.now());
    }

    /** Never throws: a failure shows in `status`, and is retried after twice as long each time. */
    const now = () =>
        oneAtATime(async () => {
            try {
                await round();
                failures = 0;
                show({ progress: null, error: null });
            } catch (error) {
                show({ progress: null, error: error instanceof Cancelled ? null : error });
                schedule(Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS));
            }
        });

    const automate = once(async () => {
        automatic = true;
        connectivity.onChange((online) => online && schedule(0));
        events.on('changed', (topic) => {
            if (KINDS.some((kind) => kind === topic)) schedule(AFTER_CHANGE_MS);
        });
    });
    events.on('foreground', () => void automate().then(() => schedule(0)));

    return {
        now,
        place: syncStore.place,
        async turnOn(): Promise<Connection> {
            if (!(await limits.current()).sync) throw new Refusal('safekeeping.pro.reasons.sync');
            const connection = await syncStore.connect();
            if (connection === 'cancelled') return connection;
            await settings.update({ syncOn: true });
            schedule(0);
            return connection;
        },
        async turnOff(): Promise<void> {
            await settings.update({ syncOn: false });
            clearTimeout(timer);
            failures = 0;
            show({ error: null });
        },
        async status() {
            const local = (await Promise.all(collections.map(localVersions))).flat();
            const waiting = unsent(local, await exchanges.all()).length;
            return { waiting, lastSyncAt: await lastSync.read(), ...state };
        },
    };
}
