import { checkpointAtHand, freshFix } from '@yamashiori/core/guidance/commands';
import type { GuidanceEvent } from '@yamashiori/core/guidance/events';
import { nextCheckpointIndex, outlookOf, stayingSince } from '@yamashiori/core/guidance/outlook';
import { isHalted } from '@yamashiori/core/guidance/pause';
import { offeredTrip, offerOf } from '@yamashiori/core/guidance/sideTrips';
import type { Base } from '../base';
import type { HikeParts } from './commit';
import type { DrawnTrack } from './drawnTrack';
import { titleOf } from './liveDisplay';
import type { LiveHike } from './session';

/** What calls for the hiker's attention now, most urgent first. */
function concernsOf({ route, state: { guidance, notices } }: LiveHike, now: number) {
    const { deviation, pause, wrongWay, day } = guidance;
    const concerns: GuidanceEvent[] = [];
    if (pause?.kind === 'night') return concerns;
    const trip = route && offeredTrip(route, guidance);
    const stayedAt = route && stayingSince(route, guidance);
    const offRoute: GuidanceEvent[] = deviation.off
        ? [{ type: 'off-route', ...deviation.off }]
        : [];
    if (!deviation.off?.muted) concerns.push(...offRoute);
    if (trip) concerns.push(offerOf(route, guidance, trip, now));
    if (pause && !isHalted(pause)) concerns.push({ type: 'walking-while-resting' });
    if (stayedAt && day && stayedAt >= day.startsAt) concerns.push({ type: 'night-stop' });
    if (route && nextCheckpointIndex(route, guidance) === route.checkpointsM.length) {
        concerns.push({ type: 'arrived' });
    }
    const madeUp = (event: GuidanceEvent) =>
        event.type === 'sunset' &&
        event.reason === 'late-finish' &&
        !day?.told.includes(event.reason);
    concerns.push(...notices.filter((event) => !madeUp(event)));
    if (deviation.off?.muted) concerns.push(...offRoute);
    if (wrongWay) concerns.push({ type: 'wrong-way' });
    if (deviation.unclear?.told) concerns.push({ type: 'poor-signal' });
    return concerns;
}

/** All that the screens show of the hike under way. */
export async function readHikeView(
    { adapters, settings }: Base,
    { session, pocket, savesFail }: HikeParts,
    drawn: DrawnTrack
) {
    const hike = await session.current();
    if (!hike) return null;
    const track = await drawn.of(hike);
    const now = adapters.clock.now();
    const { id, startedAt, route, state } = hike;
    const { guidance } = state;
    return {
        id,
        now,
        startedAt,
        track,
        guidance,
        title: titleOf(settings.wording(), hike),
        here: freshFix(guidance, now),
        summits: state.summits.map(({ mountain }) => mountain),
        concerns: concernsOf(hike, now),
        trackingFailed: pocket.trackingFailed(),
        savesFail: savesFail(),
        route: route && {
            course: route.plan.course,
            atHand: checkpointAtHand(route, guidance),
            ...outlookOf(route, guidance, now),
        },
    };
}

export type HikeView = NonNullable<Awaited<ReturnType<typeof readHikeView>>>;
