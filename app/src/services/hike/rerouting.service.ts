import type { Course } from '@yamashiori/core/course/model';
import { joinCourses } from '@yamashiori/core/course/splice';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { endPause, freshFix } from '@yamashiori/core/guidance/commands';
import { nextCheckpointIndex } from '@yamashiori/core/guidance/outlook';
import { barePlan, type HikePlan } from '@yamashiori/core/guidance/plan';
import {
    extendedBy,
    onNewRoute,
    reverseFromProgress,
    wayBack,
    withCourse,
} from '@yamashiori/core/guidance/reroute';
import { guidedRoute } from '@yamashiori/core/guidance/route';
import { offeredTrip } from '@yamashiori/core/guidance/sideTrips';
import { passTime } from '@yamashiori/core/guidance/step';
import { walkedTrack } from '@yamashiori/core/guidance/walkedTrack';
import { Refusal } from '@yamashiori/core/refusal';
import { pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import type { HikeParts } from './commit';
import type { Given } from './given';
import type { LiveHike } from './session';

const AT_START_M = 100;
/** A part of the track that is further than this beyond a gap was reached by train or car. */
const MAX_GAP_TO_START_M = 15_000;

export const mountainIdsOf = ({ checkpoints, mountainId }: Course): string[] => [
    ...new Set([{ mountainId }, ...checkpoints].flatMap((stop) => stop.mountainId ?? [])),
];

/** The ways in which the route of a hike under way changes. */
export function createReroutingService(
    { routing, adapters: { clock } }: Given,
    { session, commit }: HikeParts
) {
    function hereOn(hike: LiveHike) {
        const fix = freshFix(hike.state.guidance, clock.now());
        if (!fix) throw new Refusal('hike.errors.noPosition');
        return lngLatOf(fix);
    }

    /** `fromM` is where on the new course the hiker stands. */
    function switchTo(hike: LiveHike, course: Course, changes: Partial<HikePlan>, fromM = 0) {
        const { guidance } = hike.state;
        const plan = hike.route ? withCourse(hike.route.plan, guidance, course) : barePlan(course);
        hike.route = guidedRoute({ ...plan, ...changes });
        const { state, events } = passTime(
            hike.route,
            onNewRoute(hike.route, guidance, fromM),
            clock.now()
        );
        return commit(hike, { guidance: state }, events);
    }

    /** Retraces `track`. Mapped trails replace it beyond a gap, or if it is one-way. */
    async function findWayBack(track: Track) {
        if (pointCount(track) < 2) throw new Refusal('hike.errors.notWalked');
        const line = wayBack(track);
        const end = line[line.length - 1];
        const segmentStarts = track.map(([first]) => lngLatOf(first));
        const start =
            segmentStarts.find((point) => distanceM(end, point) < MAX_GAP_TO_START_M) ?? end;
        if (line.length < 2)
            return { course: await routing.between(end, start), isDiverted: false };

        const diversion =
            (await routing.opposesOneWayTrail(line)) && (await routing.between(line[0], start));
        if (diversion) return { course: diversion, isDiverted: true };
        const retraced = await routing.alongLine(line);
        const remainder = distanceM(end, start) > AT_START_M && (await routing.between(end, start));
        return {
            course: remainder ? joinCourses(retraced, remainder) : retraced,
            isDiverted: false,
        };
    }

    async function findWayDown(hike: LiveHike, track: Track) {
        const course = await routing.wayDown(hereOn(hike), {
            planned: hike.route?.plan.course,
            origin: track.length > 0 ? lngLatOf(track[0][0]) : undefined,
        });
        return { course, isDiverted: false };
    }

    return {
        /** From the trail that the hiker is on to the next checkpoint, and then as planned. */
        async addThisTrail(): Promise<void> {
            const hike = await session.existing();
            const here = hereOn(hike);
            if (!hike.route || !(await routing.nearestTrail(here))) {
                throw new Refusal('hike.errors.noTrail');
            }
            const { course: planned } = hike.route.plan;
            const next = nextCheckpointIndex(hike.route, hike.state.guidance);
            const target = planned.checkpoints[Math.min(next, planned.checkpoints.length - 1)];
            const course = await routing.rejoin(planned, here, target.id);
            if (!course) throw new Refusal('hike.errors.noWay');
            await switchTo(hike, course, { sideTrips: await routing.sideTrips(course) }).saved;
        },

        /** `isDiverted` is set if the way walked is one-way, and mapped trails have replaced it. */
        async goBack(way: 'walked' | 'quickest'): Promise<{ isDiverted: boolean }> {
            const hike = await session.existing();
            const { gaps } = endPause(hike.state.guidance, clock.now());
            const track = walkedTrack(await session.fixes(hike), gaps);
            const { course, isDiverted } =
                way === 'walked' ? await findWayBack(track) : await findWayDown(hike, track);
            if (!course) throw new Refusal('hike.errors.noWayDown');
            const { title = null, titleRomaji = null } = hike.route?.plan.course ?? {};
            const guidance = { ...hike.state.guidance, descentAt: clock.now(), descentFromM: null };
            const notices = hike.state.notices.filter(({ type }) => type === 'low-battery');
            hike.state = { ...hike.state, guidance, notices };
            await switchTo(hike, { ...course, title, titleRomaji }, { dayEndsAt: [] }).saved;
            return { isDiverted };
        },

        /** From here to the route's start, for a hiker who is walking a loop the other way round. */
        async reverseRoute(): Promise<void> {
            const hike = await session.existing();
            if (!hike.route) return;
            const { course, schedule } = reverseFromProgress(hike.route, hike.state.guidance);
            if (await routing.opposesOneWayTrail(course.line))
                throw new Refusal('hike.errors.oneWay');
            const sideTrips = await routing.sideTrips(course);
            await switchTo(hike, course, { schedule, sideTrips }).saved;
        },

        /** Takes the side trip on offer. Once the hiker has walked on, there is none. */
        async extend(): Promise<void> {
            const hike = await session.existing();
            const { route } = hike;
            const { guidance } = hike.state;
            const trip = route && offeredTrip(route, guidance);
            if (!trip) return;
            const { course, fromM } = extendedBy(route, guidance, trip);
            const sideTrips = await routing.sideTrips(course);
            if (hike.route !== route) return;

            const goalIds = [...new Set([...hike.state.goalIds, ...mountainIdsOf(trip.detour)])];
            hike.state = { ...hike.state, goalIds };
            await switchTo(hike, course, { sideTrips }, fromM).saved;
        },
    };
}
