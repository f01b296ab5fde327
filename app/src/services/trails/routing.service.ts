import type { PlaceKind } from '@yamashiori/core/catalog/model';
import { courseOfDrawing } from '@yamashiori/core/course/gpx/course';
import { lineToFollow } from '@yamashiori/core/course/gpx/line';
import { bareLandmark } from '@yamashiori/core/course/landmark';
import type { Course, CourseSummary } from '@yamashiori/core/course/model';
import { sliceCourse, withBeginning } from '@yamashiori/core/course/splice';
import { boundsAround } from '@yamashiori/core/geo/bounds';
import type { LngLat, Position } from '@yamashiori/core/geo/point';
import type { Snap } from '@yamashiori/core/network/snap';
import { Refusal } from '@yamashiori/core/refusal';
import { allowRetreat, type Area } from '@yamashiori/core/routing/area';
import { opposesOneWayTrail } from '@yamashiori/core/routing/beneath';
import { descentReachM, descentsOf, topOf } from '@yamashiori/core/routing/descents';
import { escapeRoutesOf } from '@yamashiori/core/routing/escapes';
import { bestWayOut, exitsOf, SERVED_WITHIN_M } from '@yamashiori/core/routing/exits';
import { ridgesBefore, withinReason, type Ridges } from '@yamashiori/core/routing/ridges';
import { SIDE_TRIP_REACH_M, sideTripsOf } from '@yamashiori/core/routing/sideTrips';
import {
    courseOver,
    firstWay,
    footingsAt,
    NEAR_TRAIL_M,
    ON_TRAIL_M,
} from '@yamashiori/core/routing/ways';
import { trackOf } from '@yamashiori/core/track/lines';
import type { Base } from '../base';
import type { Areas } from './areas';
import { searchWidening } from './widening';

const ESCAPE_REACH_M = 8000;
/** Near a town, where trails are slowest to load, this much ground already fills the list. */
const PLENTY = { reachM: 5000, descents: 10 };

/** Beside any other place, the recording may have been started in mid-hike. */
const START_KINDS: readonly PlaceKind[] = ['trailhead', 'ropeway', 'hut'];

const getTrailheadIds = (course: CourseSummary) => [course.startTrailheadId, course.endTrailheadId];

/** Routes on the bundled trails. Each starts on a trail, and null means that there is none. */
export function createRoutingService({ catalog, adapters: { clock, ids } }: Base, areas: Areas) {
    async function nearestTrail(point: LngLat, radiusM = NEAR_TRAIL_M): Promise<Snap | null> {
        return (await areas.around([point], radiusM)).snapper.nearest(point, radiusM);
    }

    const loadRetreatArea: Areas['around'] = async (points, marginM) =>
        allowRetreat(await areas.around(points, marginM));

    /** The ends of the standard courses of the mountains in `area`. */
    async function findStandardTrailheadIds({ landmarks }: Area) {
        const mountainIds = landmarks.flatMap(({ mountainId }) => mountainId ?? []);
        const courses = await Promise.all(mountainIds.map((id) => catalog.coursesOf(id)));
        return courses
            .flat()
            .filter(({ source }) => source === 'standard')
            .flatMap(getTrailheadIds);
    }

    async function wayTo(from: LngLat, to: LngLat, endRadiusM: number, planned?: Ridges) {
        if (!(await nearestTrail(from))) return null;
        return searchWidening(loadRetreatArea, [from, to], (area) => {
            const starts = footingsAt(area, from, NEAR_TRAIL_M);
            const route = firstWay(area, starts, footingsAt(area, to, endRadiusM, 1), planned);
            return route && { route };
        });
    }

    return {
        nearestTrail,

        async between(from: LngLat, to: LngLat): Promise<Course | null> {
            const way = await wayTo(from, to, NEAR_TRAIL_M);
            if (!way?.route.legs.length) return null;
            return courseOver(way.area, way.route.legs, { id: ids.uuid() });
        },

        /** From the trail nearest a point to a checkpoint, and then the rest of the course. */
        async rejoin(course: Course, from: LngLat, checkpointId: string): Promise<Course | null> {
            const target = course.checkpoints.find(({ id }) => id === checkpointId);
            if (!target) return null;
            const planned = ridgesBefore(course, target);
            const way = await wayTo(from, course.line[target.lineIndex], ON_TRAIL_M, planned);
            if (!way) return null;
            const last = course.line.length - 1;
            if (way.route.legs.length === 0)
                return target.lineIndex < last ? sliceCourse(course, target.lineIndex, last) : null;
            const parts = { id: ids.uuid(), start: bareLandmark(from) };
            const beginning = courseOver(way.area, way.route.legs, parts);
            return withBeginning(course, target.lineIndex, beginning);
        },

        /**
         * The quickest way to transport, or to a trailhead that is known to be in use: that of a
         * standard course, of the `planned` one, or at the `origin` of the hike.
         */
        async wayDown(
            from: LngLat,
            { planned, origin }: { planned?: Course; origin?: LngLat } = {}
        ): Promise<Course | null> {
            if (!(await nearestTrail(from))) return null;
            const placesAtOrigin = origin
                ? await catalog.placesIn(boundsAround(origin, SERVED_WITHIN_M))
                : [];
            const ownIds = [
                ...placesAtOrigin
                    .filter(({ kind }) => START_KINDS.includes(kind))
                    .map(({ id }) => id),
                ...(planned ? getTrailheadIds(planned) : []),
            ];
            const way = await searchWidening(loadRetreatArea, [from], async (area) => {
                const exits = exitsOf(area, await findStandardTrailheadIds(area), ownIds);
                for (const start of footingsAt(area, from, NEAR_TRAIL_M)) {
                    const found = withinReason(area, [start], (router) =>
                        bestWayOut(router.reachFrom(start, Infinity), exits, clock.now())
                    );
                    if (found) return found;
                }
                return null;
            });
            if (!way) return null;
            if (way.route.legs.length === 0) throw new Refusal('hike.errors.alreadyDown');
            return courseOver(way.area, way.route.legs, { id: ids.uuid(), end: way.landmark });
        },

        async descents(course: Course): Promise<Course[]> {
            const top = course.line[topOf(course).lineIndex];
            const listed = course.mountainId ? await catalog.coursesOf(course.mountainId) : [];
            const usual = listed.filter(({ source, rank }) => source === 'standard' || rank === 1);
            const within = async (reachM: number) =>
                descentsOf(await areas.gentlyAround([top], reachM), course, usual, reachM);
            const near = await within(PLENTY.reachM);
            return near.length >= PLENTY.descents ? near : within(descentReachM(course));
        },

        async escapeRoutes(course: Course) {
            const area = allowRetreat(await areas.gentlyAround(course.line, ESCAPE_REACH_M));
            return escapeRoutesOf(area, course, await findStandardTrailheadIds(area));
        },

        opposesOneWayTrail: async (line: readonly Position[]) =>
            opposesOneWayTrail(await areas.along(line), line),

        sideTrips: async (course: Course) =>
            sideTripsOf(await areas.around(course.line, SIDE_TRIP_REACH_M), course),

        /** A walked line as a course, with the landmarks beside it and the hazards beneath it. */
        async alongLine(walked: readonly Position[]): Promise<Course> {
            const track = trackOf(walked);
            const drawing = { name: null, line: lineToFollow(track), track, waypoints: [] };
            return courseOfDrawing(await areas.along(walked), drawing, ids.uuid());
        },
    };
}

export type RoutingService = ReturnType<typeof createRoutingService>;
