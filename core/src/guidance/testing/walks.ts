import { assembleCourse } from '../../course/assemble';
import type { Landmark } from '../../course/landmark';
import type { Course } from '../../course/model';
import { plainPath } from '../../course/path';
import { cumulativeM, positionAlong } from '../../geo/line';
import { offsetBy, type Position } from '../../geo/point';
import type { GuidanceEvent } from '../events';
import type { Fix } from '../fix';
import { barePlan, type HikePlan } from '../plan';
import { guidedRoute } from '../route';
import { FRESH_GUIDANCE } from '../state';
import { step } from '../step';

export const onTheDay = (clock: string) => Date.parse(`2025-08-01T${clock}:00+09:00`);

/** Metres east and north of 36° N, 138° E, on ground that rises to the north. */
export const spot = (eastM: number, northM: number): Position => [
    ...offsetBy([138, 36], eastM, northM),
    1000 + northM / 5,
];

export function landmark(name: string, kind: Landmark['kind'], [lon, lat]: Position): Landmark {
    return { name, kind, lon, lat, radiusM: 30, essential: true };
}

export function courseThrough(line: Position[], landmarks: Landmark[] = []): Course {
    return assembleCourse({ id: 'course', source: 'custom', path: plainPath(line), landmarks });
}

/** Two kilometres north to a summit, past a hut half-way, and back. */
export const roundTrip = () =>
    courseThrough(
        [spot(0, 0), spot(0, 2000), spot(0, 0)],
        [landmark('Hut', 'hut', spot(0, 1000)), landmark('Top', 'summit', spot(0, 2000))]
    );

/** Points at an even spacing along a line, with both its ends. */
export function along(line: Position[], everyM = 10): Position[] {
    const alongM = cumulativeM(line);
    const count = Math.ceil(alongM[line.length - 1] / everyM - 1e-6);
    return Array.from({ length: count + 1 }, (_, i) => positionAlong(line, alongM, i * everyM));
}

/** A receiver's error: it drifts, with a standard deviation of about `errorM` on each axis. */
export function withNoise(points: Position[], errorM: number, seed: number): Position[] {
    let state = seed;
    const random = () => (state = (state * 16_807 + 1) % 2_147_483_647) / 2_147_483_647 - 0.5;
    const drift = [0, 0];
    return points.map((point) => {
        for (const axis of [0, 1]) drift[axis] = 0.8 * drift[axis] + 2.1 * errorM * random();
        return [...offsetBy(point, drift[0], drift[1]), point[2]];
    });
}

export function fixesAt(points: Position[], after: number, { everyS = 10, accuracyM = 10 } = {}) {
    return points.map(([lon, lat, eleM], i): Fix => ({
        at: after + (i + 1) * everyS * 1000,
        lon,
        lat,
        eleM,
        accuracyM,
    }));
}

/** Someone whose every fix goes through the step. */
export function hikerOn(course: Course | null, changes: Partial<HikePlan> = {}, start = '06:00') {
    const hiker = {
        route: course && guidedRoute({ ...barePlan(course), ...changes }),
        state: FRESH_GUIDANCE,
        now: onTheDay(start),
        events: [] as GuidanceEvent[],
        heard: (type: GuidanceEvent['type']) => hiker.events.filter((event) => event.type === type),
        remainingM: () => Math.round((hiker.route?.lengthM ?? 0) - hiker.state.progress.atM),
        visit(points: Position[], options?: Parameters<typeof fixesAt>[2]) {
            for (const fix of fixesAt(points, hiker.now, options)) {
                const { state, events } = step(
                    { route: hiker.route, deviationM: 40 },
                    hiker.state,
                    fix
                );
                hiker.state = state;
                hiker.now = fix.at;
                hiker.events.push(...events);
            }
        },
        walk: (...line: Position[]) => hiker.visit(along(line)),
        stand: (at: Position, minutes: number, options?: { accuracyM: number }) =>
            hiker.visit(new Array<Position>(minutes * 6).fill(at), options),
    };
    return hiker;
}
