import { endPause } from '@yamashiori/core/guidance/commands';
import { createInitialGuidance } from '@yamashiori/core/guidance/endpoints';
import { hikePlanOf } from '@yamashiori/core/guidance/plan';
import { walkedTrack } from '@yamashiori/core/guidance/walkedTrack';
import type { Itinerary } from '@yamashiori/core/plan/model';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { Refusal } from '@yamashiori/core/refusal';
import pLimit from 'p-limit';
import { FRESH_HIKE_STATE } from '../../storage/hike.storage';
import type { HikeParts } from './commit';
import type { Given } from './given';
import { recordOf } from './hikeRecord';
import type { MemosService } from './memos.service';
import { mountainIdsOf } from './rerouting.service';
import type { TrackingService } from './tracking.service';

type NamedItinerary = Itinerary & { planId?: string | null; name?: string | null };

/** Starting a hike, taking it up again whenever the app is opened, and ending it. */
export function createLifecycleService(
    given: Given,
    { session, pocket }: HikeParts,
    tracking: TrackingService,
    memos: MemosService
) {
    const { adapters, events, records, routing, storage } = given;
    const { clock, ids } = adapters;
    const oneAtATime = pLimit(1);

    /** With no hike, this clears up after one whose ending a kill cut short. */
    async function engage() {
        const hike = await session.current();
        await (hike ? pocket.engage(hike) : pocket.release());
        await tracking.passTime();
        events.emit('changed', 'hike');
    }

    const reengage = () =>
        void oneAtATime(engage).catch((error: unknown) => events.emit('problem', error));
    // A return to the app also announces 'permissions', which serves a hike that is under way.
    events.on('foreground', () => session.isUnderWay() || reengage());
    events.on('changed', (topic) => {
        if (session.isUnderWay() && (topic === 'settings' || topic === 'permissions')) reengage();
    });

    async function start(itinerary: NamedItinerary | null): Promise<void> {
        if (await session.current()) throw new Refusal('hike.errors.underWay');
        // A hike can do without its side trips.
        const sideTrips = itinerary
            ? await routing.sideTrips(itinerary.course).catch(() => [])
            : [];
        const startedAt = clock.now();
        const { planId = null, name = null, course } = itinerary ?? {};
        await session.begin(
            { id: ids.uuid(), startedAt, planId, name },
            itinerary && { ...hikePlanOf(itinerary, startedAt), sideTrips },
            {
                ...FRESH_HIKE_STATE,
                ...(course && {
                    goalIds: mountainIdsOf(course),
                    guidance: createInitialGuidance(course, startedAt),
                }),
            }
        );
        await engage();
    }

    async function finish(): Promise<HikeRecord> {
        const hike = await session.existing();
        await memos.hush();
        const { gaps } = endPause(hike.state.guidance, Infinity);
        const track = walkedTrack(await session.fixes(hike), gaps);
        const record = await recordOf(given, hike, track);
        const saved = await session.end((alongside) => records.add(record, track, { alongside }));
        await engage();
        return saved;
    }

    async function discard(): Promise<void> {
        const { id } = await session.existing();
        await memos.stop();
        for (const memo of await memos.ofRecord(id)) await memos.remove(memo.id);
        await session.end((clear) => storage.database.write(clear));
        await engage();
    }

    return {
        /** Starts with whatever the hiker has allowed: without location, times can be ticked by hand. */
        start: (itinerary: NamedItinerary | null) => oneAtATime(start, itinerary),
        /** The hike becomes its record in one transaction. Past the free limit, that is a draft. */
        finish: () => oneAtATime(finish),
        discard: () => oneAtATime(discard),
        reengage,
    };
}
