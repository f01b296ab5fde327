import { isClimbable, type Landmark } from '@yamashiori/core/course/landmark';
import type { Course } from '@yamashiori/core/course/model';
import { pathOf } from '@yamashiori/core/course/path';
import { distanceM, lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import type { Leg } from '@yamashiori/core/network/leg';
import { assembleCourse } from '@yamashiori/core/course/assemble';
import { Refusal } from '@yamashiori/core/refusal';
import { retrace, type Sketch } from '@yamashiori/core/routing/sketch';
import { stopAtLandmark, stopAtTap, type Stop } from '@yamashiori/core/routing/stops';
import { firstWay, footingsAt } from '@yamashiori/core/routing/ways';
import type { Base } from '../base';
import type { Areas } from './areas';
import { withMainMountain } from './mainMountain';
import { searchWidening } from './widening';

const LONGEST_STEP_KM = 50;
/** On a map zoomed out further than this, a fingertip covers whole valleys. */
const WIDEST_TAP_M = 1500;
const ON_STOP_M = 0.05;
/** A screenful of map in any direction, and the margin that a search needs round it. */
const NEXT_TAP_M = 8000;

/** Each step returns a new sketch, so that the screen can undo by keeping the old ones. */
export function createCourseBuilderService({ catalog, adapters }: Base, areas: Areas) {
    async function wayBetween({ position: from }: Stop, { position: to }: Stop): Promise<Leg[]> {
        if (distanceM(from, to) > LONGEST_STEP_KM * 1000) throw new Refusal('trails.errors.tooFar');
        const way = await searchWidening(areas.around, [from, to], (area) => {
            const starts = footingsAt(area, from, ON_STOP_M);
            const route = firstWay(area, starts, footingsAt(area, to, ON_STOP_M));
            return route && { route };
        });
        if (!way) throw new Refusal('trails.errors.noWay');
        return way.route.legs;
    }

    /** Takes the place of the present start. The stops after it stay. */
    async function startAt(sketch: Sketch, start: Stop): Promise<Sketch> {
        const rest = sketch.goal ? [sketch.goal] : sketch.stops.slice(1);
        const first = rest.length > 0 ? [await wayBetween(start, rest[0])] : [];
        return { stops: [start, ...rest], ways: [...first, ...sketch.ways.slice(1)], goal: null };
    }

    async function goTo(sketch: Sketch, stop: Stop): Promise<Sketch> {
        const { stops, ways } = sketch;
        if (stops.length === 0) return { ...sketch, goal: stop };
        const way = await wayBetween(stops[stops.length - 1], stop);
        if (way.length === 0) return sketch;
        return { ...sketch, stops: [...stops, stop], ways: [...ways, way] };
    }

    return {
        startAt,
        goTo,

        /** Readies the trails round a point while the hiker looks for the next one. */
        async prepare(near: LngLat): Promise<void> {
            await areas.gentlyAround([near], NEXT_TAP_M);
        },

        async stopAt(landmark: Landmark): Promise<Stop> {
            const mountain = landmark.mountainId && (await catalog.mountain(landmark.mountainId));
            if (mountain && !isClimbable(mountain)) throw new Refusal('trails.errors.summitClosed');
            return stopAtLandmark(await areas.around([lngLatOf(landmark)], WIDEST_TAP_M), landmark);
        },

        /** The first tap is the start, and each later one is walked to along trails. */
        async tap(sketch: Sketch, at: LngLat, reachM: number): Promise<Sketch> {
            const area = await areas.around([at], WIDEST_TAP_M);
            const stop = stopAtTap(area, at, Math.min(reachM, WIDEST_TAP_M));
            return sketch.stops.length === 0 ? startAt(sketch, stop) : goTo(sketch, stop);
        },

        /** To the start by the same way or, where that is one-way, by the quickest that is allowed. */
        async goBack(sketch: Sketch): Promise<Sketch> {
            const back = retrace(sketch);
            if (!back) return goTo(sketch, sketch.stops[0]);
            const stops = [...sketch.stops, sketch.stops[0]];
            return { ...sketch, stops, ways: [...sketch.ways, back] };
        },

        /** Null until there is something to walk. */
        async courseOf({ stops, ways }: Sketch): Promise<Course | null> {
            const path = pathOf(ways.flat());
            if (path.line.length === 0) return null;
            const chosen = stops.flatMap((stop) => stop.landmark ?? []);
            const course = assembleCourse({
                id: adapters.ids.uuid(),
                source: 'custom',
                path,
                landmarks: [...chosen, ...(await areas.landmarksAround(path.line))],
                start: stops[0].landmark ?? undefined,
                end: stops[stops.length - 1].landmark ?? undefined,
            });
            return withMainMountain(
                catalog,
                course,
                chosen.flatMap(({ mountainId }) => mountainId ?? [])
            );
        },
    };
}
