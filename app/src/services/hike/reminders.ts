import { lngLatOf } from '@yamashiori/core/geo/point';
import { timedWarnings } from '@yamashiori/core/guidance/daylight';
import { nextTimeOf, stayingSince } from '@yamashiori/core/guidance/outlook';
import { daylightOn } from '@yamashiori/core/sun/daylight';
import { DAY_MS, japanDate, MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { Wording } from '../../locales/wording';
import { alertFor, plainAlert, type Alert } from './alertWording';
import type { LiveHike } from './session';

export const REMINDERS = ['no-position', 'not-descending', 'turn-back', 'morning'] as const;
export type Reminders = { [Key in (typeof REMINDERS)[number]]?: { alert: Alert; at: number } };

const NO_POSITION_MS = 10 * MINUTE_MS;
/** A running app speaks a timed warning itself, and withdraws its reminder within this. */
const GRACE_MS = 2 * MINUTE_MS;

/** The plan's next start from a night's stop, or without one the next sunrise. */
function morningAfter(since: number, { route, state }: LiveHike): number {
    const { fix, progress } = state.guidance;
    const [stop] = (route?.plan.course.checkpoints ?? [])
        .flatMap(({ id }, i) => {
            const start = route?.plan.schedule[id]?.nextDayStart;
            return start ? [{ start, awayM: Math.abs(route.checkpointsM[i] - progress.atM) }] : [];
        })
        .sort((a, b) => a.awayM - b.awayM);
    if (stop || !fix) return nextTimeOf(stop?.start ?? '06:00', since);
    const at = daylightOn(japanDate(since), lngLatOf(fix)).sunriseAt;
    return at > since ? at : at + DAY_MS;
}

/** What the system should tell the hiker even if the app dies now. With no GPS, `heardAt` is null. */
export function remindersOf(
    wording: Wording,
    hike: LiveHike,
    { heardAt, alertsOn }: { heardAt: number | null; alertsOn: boolean }
): Reminders {
    const { guidance } = hike.state;
    if (guidance.pause?.kind === 'night') {
        const at = morningAfter(guidance.pause.since, hike);
        return { morning: { alert: plainAlert(wording, 'morning'), at } };
    }
    const reminders: Reminders = {};
    if (heardAt !== null) {
        // Under a hut's roof, positions are not missed until the morning.
        const stayedAt = hike.route && stayingSince(hike.route, guidance);
        const dueAt = Math.max(heardAt, stayedAt ? morningAfter(stayedAt, hike) : 0);
        // Whole minutes, so that it is put back once a minute and not at every fix.
        const at = Math.ceil(dueAt / MINUTE_MS) * MINUTE_MS + NO_POSITION_MS;
        reminders['no-position'] = { alert: plainAlert(wording, 'no-position'), at };
    }
    for (const warning of alertsOn ? timedWarnings(hike.route, guidance) : []) {
        const alert = alertFor(wording, warning.event, warning.at);
        if (alert) reminders[warning.key] = { alert, at: warning.at + GRACE_MS };
    }
    return reminders;
}
