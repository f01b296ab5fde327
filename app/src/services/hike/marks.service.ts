import { boundsAround } from '@yamashiori/core/geo/bounds';
import { lngLatOf } from '@yamashiori/core/geo/point';
import {
    beginPause,
    checkpointAtHand,
    endPause,
    freshFix,
    markDescent,
    muteDetour,
    reachCheckpoint,
} from '@yamashiori/core/guidance/commands';
import type { GuidanceEvent } from '@yamashiori/core/guidance/events';
import { metresApart, type Fix } from '@yamashiori/core/guidance/fix';
import type { Guidance } from '@yamashiori/core/guidance/state';
import type { RecordMountain } from '@yamashiori/core/record/model';
import { isOnSummit, recordMountainOf, SUMMIT_SEARCH_M } from '@yamashiori/core/record/summits';
import type { Base } from '../base';
import type { HikeParts } from './commit';
import type { LiveHike } from './session';

/** The hiker says that this is the summit, which is better evidence than a track passing by. */
const CLAIMED_SUMMIT_M = 250;
const SAME_TOP_M = 100;

/** What the hiker tells a hike under way. */
export function createMarksService(
    { adapters: { clock }, catalog }: Base,
    { session, commit, pocket }: HikeParts
) {
    async function change(edit: (guidance: Guidance, now: number) => Guidance) {
        const hike = await session.existing();
        const wasNight = hike.state.guidance.pause?.kind === 'night';
        const guidance = edit(hike.state.guidance, clock.now());
        await commit(hike, wasNight ? { guidance, notices: [] } : { guidance }).saved;
        if (wasNight !== (guidance.pause?.kind === 'night')) await pocket.engage(hike);
    }

    /** The mountain under the hiker or, with no position, the next one of the plan. */
    async function mountainAt(fix: Fix | null, { state }: LiveHike) {
        if (!fix) {
            const marked = state.summits.map(({ mountain }) => mountain.mountainId);
            const id = state.goalIds.find((goal) => !marked.includes(goal)) ?? state.goalIds[0];
            return id ? catalog.mountain(id) : null;
        }
        const near = await catalog.mountainsIn(boundsAround(lngLatOf(fix), SUMMIT_SEARCH_M));
        return near
            .sort((a, b) => metresApart(a, fix) - metresApart(b, fix))
            .find(
                (mountain) =>
                    metresApart(mountain, fix) <= CLAIMED_SUMMIT_M ||
                    isOnSummit({ ...fix, ele: fix.eleM }, mountain)
            );
    }

    /** A second tap on the same top changes nothing. */
    async function addSummit(hike: LiveHike, mountain: RecordMountain, fix: Fix | null) {
        const { summits } = hike.state;
        const same = summits.find(
            (summit) =>
                summit.mountain.mountainId === mountain.mountainId &&
                (mountain.mountainId ||
                    !fix ||
                    !summit.fix ||
                    metresApart(fix, summit.fix) < SAME_TOP_M)
        );
        if (!same) await commit(hike, { summits: [...summits, { mountain, fix }] }).saved;
        return same?.mountain ?? mountain;
    }

    return {
        async markSummit(): Promise<RecordMountain> {
            const hike = await session.existing();
            const summitAt = clock.now();
            const fix = freshFix(hike.state.guidance, summitAt);
            // The time is worth keeping even if the catalog cannot say whose summit this is.
            const known = await mountainAt(fix, hike).catch(() => null);
            const unnamed = {
                mountainId: null,
                name: null,
                romaji: null,
                summited: true,
                summitAt,
            };
            const mountain = known
                ? recordMountainOf(known, true, summitAt)
                : { ...unnamed, elevationM: fix?.eleM ? Math.round(fix.eleM) : null };
            return addSummit(hike, mountain, fix);
        },
        async markCheckpoint() {
            const hike = await session.existing();
            const { route, state } = hike;
            const checkpoint = route && checkpointAtHand(route, state.guidance);
            if (!checkpoint) return null;
            const located = freshFix(state.guidance, clock.now()) !== null;
            await change((guidance, now) => reachCheckpoint(route, guidance, now));
            const { at } = hike.state.guidance.reached[checkpoint.id];
            // With a position, the track itself shows which summits were reached.
            const mountain =
                !located &&
                checkpoint.mountainId &&
                (await catalog.mountain(checkpoint.mountainId));
            if (mountain) await addSummit(hike, recordMountainOf(mountain, true, at), null);
            return { checkpoint, at };
        },
        markDescent: () => change(markDescent),
        rest: () => change((guidance, now) => beginPause(guidance, 'rest', now)),
        stopForNight: () => change((guidance, now) => beginPause(guidance, 'night', now)),
        resume: () => change(endPause),
        muteDetour: () => change(muteDetour),
        declineSideTrip: () => change((guidance) => ({ ...guidance, offeredTripId: null })),
        async dismiss(type: GuidanceEvent['type']): Promise<void> {
            const hike = await session.existing();
            const notices = hike.state.notices.filter((notice) => notice.type !== type);
            await commit(hike, { notices }).saved;
        },
    };
}
