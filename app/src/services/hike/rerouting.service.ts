import type { Course } from '@yamashiori/core/course/model';
import { joinCourses, reverseCourse, sliceCourse } from '@yamashiori/core/course/splice';
import { indexAtOrBefore } from '@yamashiori/core/geo/line';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { endPause, freshFix } from '@yamashiori/core/guidance/commands';
import { nextCheckpointIndex } from '@yamashiori/core/guidance/outlook';
import { barePlan, type HikePlan } from '@yamashiori/core/guidance/plan';
import { extendedBy, onNewRoute, wayBack, withCourse } from '@yamashiori/core/guidance/reroute';
import { guidedRoute } from '@yamashiori/core/guidance/route';
import { offeredTrip } from '@yamashiori/core/guidance/sideTrips';
import { passTime } from '@yamashiori/core/guidance/step';
import { walkedTrack } from '@yamashiori/core/guidance/walkedTrack';
import { Refusal } from '@yamashiori/core/refusal';
import type { HikeParts } from './commit';
import type { Given } from './given';
import type { LiveHike } from './session';

const AT_START_M = 100;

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
        const { state, events } = passTime(hike.route, onNewRoute(guidance, fromM), clock.now());
        return commit(hike, { guidance: state }, events);
    }

    async function walkedCourse(hike: LiveHike): Promise<Course> {
        const { gaps } = endPause(hike.state.guidance, clock.now());
        const track = walkedTrack(await session.fixes(hike), gaps);
        const line = wayBack(track);
        if (line.length < 2) throw new Refusal('hike.errors.notWalked');
        const retraced = await routing.alongLine(line);
        // Beyond a gap in the track, mapped trails lead on to the start.
        const [end, start] = [line[line.length - 1], lngLatOf(track[0][0])];
        const rest = distanceM(end, start) > AT_START_M && (await routing.between(end, start));
        return rest ? joinCourses(retraced, rest) : retraced;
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

        async goBack(way: 'walked' | 'quickest'): Promise<void> {
            const hike = await session.existing();
            const found =
                way === 'walked'
                    ? await walkedCourse(hike)
                    : await routing.wayDown(hereOn(hike), hike.route?.plan.course);
            if (!found) throw new Refusal('hike.errors.noWayDown');
            const { title = null, titleRomaji = null } = hike.route?.plan.course ?? {};
            const guidance = { ...hike.state.guidance, descentAt: clock.now() };
            const notices = hike.state.notices.filter(({ type }) => type === 'low-battery');
            hike.state = { ...hike.state, guidance, notices };
            await switchTo(hike, { ...found, title, titleRomaji }, { dayEndsAt: [] }).saved;
        },

        /** From here to the route's start, for a hiker who is walking a loop the other way round. */
        async reverseRoute(): Promise<void> {
            const hike = await session.existing();
            if (!hike.route) return;
            const { alongM, plan } = hike.route;
            const passed = indexAtOrBefore(alongM, hike.state.guidance.progress.atM);
            const course = reverseCourse(
                sliceCourse(plan.course, 0, Math.min(passed + 1, alongM.length - 1))
            );
            await switchTo(hike, course, { sideTrips: await routing.sideTrips(course) }).saved;
        },

        /** Takes the side trip on offer. Once the hiker has walked on, there is none. */
        async extend(): Promise<void> {
            const hike = await session.existing();
            const { route } = hike;
            const { guidance } = hike.state;
            const trip = route && offeredTrip(route, guidance);
            if (!trip) return;
            const { course, fromM, turnBacks } = extendedBy(route, guidance, trip);
            const sideTrips = await routing.sideTrips(course);
            if (hike.route !== route) return;

            const goalIds = [...new Set([...hike.state.goalIds, ...mountainIdsOf(trip.detour)])];
            hike.state = { ...hike.state, goalIds };
            await switchTo(hike, course, { sideTrips, turnBacks }, fromM).saved;
        },
    };
}
