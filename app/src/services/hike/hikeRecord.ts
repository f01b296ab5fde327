import { tickFinish } from '@yamashiori/core/guidance/endpoints';
import { passagesOf } from '@yamashiori/core/guidance/reroute';
import { UNKNOWN_FACTS } from '@yamashiori/core/record/facts';
import type { RecordMountain } from '@yamashiori/core/record/model';
import { recordMountainOf } from '@yamashiori/core/record/summits';
import { japanDate } from '@yamashiori/core/time/japanTime';
import type { Track } from '@yamashiori/core/track/model';
import type { NewRecord } from '../logbook/records.service';
import type { Given } from './given';
import type { LiveHike } from './session';

/** Of several accounts of one mountain, the first is kept. */
const withoutRepeats = (mountains: RecordMountain[]) =>
    mountains.filter(
        ({ mountainId }, i) =>
            mountainId === null || mountains.findIndex((m) => m.mountainId === mountainId) === i
    );

/** The record of a hike that ends now. */
export async function recordOf(
    { records, catalog, adapters }: Given,
    { id, name, planId, startedAt, route, state }: LiveHike,
    track: Track
): Promise<NewRecord> {
    const measured = await records.describeTrack(track);
    const marked = state.summits.map(({ mountain }) => mountain);
    const climbed = withoutRepeats([...marked, ...measured.mountains]).sort(
        (a, b) => (a.summitAt ?? 0) - (b.summitAt ?? 0)
    );
    const goals = await catalog.mountains(state.goalIds);
    const mountains = withoutRepeats([
        ...climbed,
        ...goals.map((mountain) => recordMountainOf(mountain, false)),
    ]);
    // Someone who taps Finish back at home was done when the walking ended.
    const walkEndedAt = measured.endedAt ?? adapters.clock.now();
    const actualTimes = route
        ? passagesOf(route.plan, tickFinish(route, state.guidance, walkEndedAt))
        : [];
    const { descentAt } = state.guidance;
    const times = [
        walkEndedAt,
        descentAt,
        ...marked.map(({ summitAt }) => summitAt),
        ...actualTimes.map(({ at }) => at),
    ];
    return {
        ...UNKNOWN_FACTS,
        ...measured,
        id,
        planId,
        source: 'live',
        name: name ?? (mountains.length === 0 ? (route?.plan.course.title ?? null) : null),
        date: japanDate(startedAt),
        startedAt,
        endedAt: Math.max(startedAt, ...times.map((at) => at ?? 0)),
        descentAt,
        mountains,
        actualTimes,
    };
}
