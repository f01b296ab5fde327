import { stayingSince } from '@yamashiori/core/guidance/outlook';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import pLimit from 'p-limit';
import type { Base } from '../base';
import { NOTE_IDS, type NoteId } from './alertWording';
import { liveDisplayOf } from './liveDisplay';
import { REMINDERS, remindersOf, type Reminders } from './reminders';
import type { LiveHike } from './session';

export const fixIntervalMs = (powerSaving: boolean) => (powerSaving ? 20_000 : 10_000);

/** What the phone does for a hike by itself: tracking, the lock screen and reminders. */
export function createPocketService({ adapters, settings }: Base) {
    const { positions, lockScreen, notifier, clock } = adapters;
    /** Missing until this process has scheduled or withdrawn it; an earlier one may have done either. */
    const scheduledAt = new Map<string, number | null>();
    /** So that no reminder is scheduled after the hike's end has withdrawn them all. */
    const inOrder = pLimit(1);
    let shown = { at: -Infinity, gist: '' };
    /** An earlier process may have left any of these questions on the lock screen. */
    let asking: NoteId[] = ['side-trip', 'rest', 'night'];
    let trackingSince = -Infinity;
    let trackingFailed = false;

    const remind = (reminders: Reminders) =>
        REMINDERS.map(async (key) => {
            const reminder = reminders[key];
            const id = `reminder-${key}`;
            const at = reminder?.at ?? null;
            const before = scheduledAt.get(id);
            if (before === at || (at !== null && at <= clock.now())) return;
            scheduledAt.set(id, at);
            try {
                // One that is still to come is replaced in a single call, which a kill cannot split.
                if (!reminder || (before ?? Infinity) <= clock.now()) await notifier.withdraw(id);
                if (reminder) await notifier.schedule({ ...reminder.alert, id }, reminder.at);
            } catch {
                scheduledAt.delete(id);
            }
        });

    /** Takes away the notifications whose question has been settled. */
    function settleQuestions({ route, state: { guidance } }: LiveHike) {
        const open: NoteId[] = [];
        if (guidance.offeredTripId) open.push('side-trip');
        if (guidance.pause?.kind === 'rest') open.push('rest');
        if (route && guidance.pause?.kind !== 'night' && stayingSince(route, guidance)) {
            open.push('night');
        }
        const settled = asking.filter((id) => !open.includes(id));
        asking = open;
        return settled.map((id) => notifier.withdraw(id));
    }

    async function display(hike: LiveHike, how: 'begin' | 'update') {
        const { guidance, summits, tapIds } = hike.state;
        const { deviation, pause, reached, descentAt } = guidance;
        const at = clock.now();
        const counts = [summits, Object.keys(reached)].map((list) => list.length);
        const gist = [
            !deviation.off,
            pause?.kind,
            descentAt,
            tapIds[0],
            hike.route?.plan.revision,
            counts,
        ].join();
        if (how === 'update' && gist === shown.gist && Math.abs(at - shown.at) < MINUTE_MS) return;
        shown = { at, gist };
        if (pause?.kind === 'night') await lockScreen.end();
        else await lockScreen[how](liveDisplayOf(settings.wording(), hike, at));
    }

    /** Never fails: the hike goes on without whatever the system refuses to show. */
    async function refresh(hike: LiveHike, how: 'begin' | 'update' = 'update'): Promise<void> {
        const { fix } = hike.state.guidance;
        const heardAt =
            trackingFailed && !fix ? null : Math.max(fix?.at ?? hike.startedAt, trackingSince);
        const { alertsOn } = settings.current();
        await inOrder(() =>
            Promise.allSettled([
                display(hike, how),
                ...settleQuestions(hike),
                ...remind(remindersOf(settings.wording(), hike, { heardAt, alertsOn })),
            ])
        );
    }

    async function track(hike: LiveHike) {
        if (hike.state.guidance.pause?.kind === 'night') return positions.stop();
        const { t } = settings.wording();
        const { powerSaving } = settings.current();
        trackingSince = clock.now();
        await positions.start({
            powerSaving,
            intervalMs: fixIntervalMs(powerSaving),
            title: t('hike.tracking.title'),
            body: t('hike.tracking.body'),
        });
    }

    return {
        refresh,
        trackingFailed: () => trackingFailed,
        /** Starts again what only an app in front may start, and what the system may have ended. */
        async engage(hike: LiveHike): Promise<void> {
            // The language may have changed, or notifications may only now be allowed.
            scheduledAt.clear();
            const [tracking] = await Promise.allSettled([track(hike), refresh(hike, 'begin')]);
            trackingFailed = tracking.status === 'rejected';
        },
        async release(): Promise<void> {
            await inOrder(() =>
                Promise.allSettled([
                    positions.stop(),
                    lockScreen.end(),
                    ...remind({}),
                    ...NOTE_IDS.map((id) => notifier.withdraw(id)),
                ])
            );
        },
    };
}

export type PocketService = ReturnType<typeof createPocketService>;
