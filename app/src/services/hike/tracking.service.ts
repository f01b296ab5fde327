import { ON_ROUTE } from '@yamashiori/core/guidance/deviation';
import type { GuidanceEvent } from '@yamashiori/core/guidance/events';
import type { Fix } from '@yamashiori/core/guidance/fix';
import type { Guidance } from '@yamashiori/core/guidance/state';
import { passTime, step } from '@yamashiori/core/guidance/step';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { Base } from '../base';
import type { HikeParts } from './commit';
import type { DrawnTrack } from './drawnTrack';
import { fixIntervalMs } from './pocket.service';
import type { LiveHike } from './session';

const LOW_BATTERY = 0.2;
/** Charged past this, the battery is warned of again when it runs down. */
const RECHARGED = 0.3;
/** A fix from further in the future would make every later one look late. */
const CLOCK_SLACK_MS = 5 * MINUTE_MS;

/**
 * Drops the events of a backlog of fixes that later fixes have outdated: an old repeat of the
 * off-route alert, and a side trip that is no longer on offer.
 */
function dropStaleEvents(events: GuidanceEvent[], { offeredTripId }: Guidance): GuidanceEvent[] {
    return events.filter(({ type }, index) => {
        const isFollowedBy = (...types: GuidanceEvent['type'][]) =>
            events.slice(index + 1).some((later) => types.includes(later.type));
        if (type === 'still-off-route') return !isFollowedBy(type, 'back-on-route');
        if (type === 'side-trip') return offeredTripId !== null && !isFollowedBy(type);
        return true;
    });
}

/** Takes the phone's fixes through guidance and into storage. */
export function createTrackingService(
    { adapters: { clock, battery }, settings }: Base,
    { session, commit, pocket }: HikeParts,
    drawn: DrawnTrack
) {
    let batteryReadAt = -Infinity;

    async function watchBattery(hike: LiveHike) {
        if (Math.abs(clock.now() - batteryReadAt) < MINUTE_MS) return;
        batteryReadAt = clock.now();
        const { level, charging } = await battery.read();
        if (level === null) return;
        const was = hike.state.batteryLow;
        // The phone's single-precision 20% is a hair over 0.2.
        const batteryLow = was ? level < RECHARGED : level < LOW_BATTERY + 0.005 && !charging;
        if (batteryLow === was) return;
        await commit(hike, { batteryLow }, batteryLow ? [{ type: 'low-battery' }] : []).told;
    }

    function follow(hike: LiveHike, delivered: Fix[]) {
        const now = clock.now();
        const { deviationMeters, powerSaving } = settings.current();
        const guide = { route: hike.route, deviationM: deviationMeters };
        // An iPhone ignores the interval that it is asked for.
        const turnOf = (fix: Fix) => Math.floor((2 * fix.at) / fixIntervalMs(powerSaving));
        const fixes = delivered
            .filter((fix) => Number.isFinite(fix.lat + fix.lon))
            // The first may be an old one from the phone's cache.
            .filter((fix) => fix.at >= hike.startedAt || now < hike.startedAt)
            .map((fix) => (fix.at > now + CLOCK_SLACK_MS ? { ...fix, at: now } : fix))
            .sort((a, b) => a.at - b.at);

        const kept: Fix[] = [];
        const raised: GuidanceEvent[] = [];
        let { guidance } = hike.state;
        if (guidance.fix && guidance.fix.at > now + CLOCK_SLACK_MS) {
            // The phone's clock has been put back.
            guidance = {
                ...guidance,
                fix: null,
                deviation: ON_ROUTE,
                motion: { ...guidance.motion, marks: null },
            };
        }
        for (const fix of fixes) {
            if (guidance.fix && turnOf(fix) === turnOf(guidance.fix)) continue;
            const outcome = step(guide, guidance, fix);
            guidance = outcome.state;
            raised.push(...outcome.events);
            kept.push(fix);
            drawn.follow(hike, guidance);
        }
        if (kept.length === 0) return undefined;
        hike.unsavedFixes = hike.unsavedFixes.concat(kept);
        return commit(hike, { guidance }, dropStaleEvents(raised, guidance)).told;
    }

    return {
        /** Fixes may come late, twice, or while others are still being handled. */
        async receive(fixes: Fix[]): Promise<void> {
            const hike = await session.current();
            if (!hike) return pocket.release();
            await Promise.all([follow(hike, fixes), watchBattery(hike).catch(() => undefined)]);
        },
        /** Gives the warnings that are due by the clock, for when no fix arrives to prompt them. */
        async passTime(): Promise<void> {
            const hike = await session.current();
            if (!hike) return;
            const { state, events } = passTime(hike.route, hike.state.guidance, clock.now());
            await commit(hike, { guidance: state }, events).saved;
        },
    };
}

export type TrackingService = ReturnType<typeof createTrackingService>;
