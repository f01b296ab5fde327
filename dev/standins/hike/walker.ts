import type { Services } from '@yamashiori/app/src/services/createServices';
import { positionAlong, projectOnLine } from '@yamashiori/core/geo/line';
import { bearingDeg, lngLatOf, offsetBy, type Position } from '@yamashiori/core/geo/point';
import { metresApart, type Fix } from '@yamashiori/core/guidance/fix';
import { barePlan } from '@yamashiori/core/guidance/plan';
import { guidedRoute, minutesAt, type GuidedRoute } from '@yamashiori/core/guidance/route';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { BaseStandIns } from '../baseStandIns';
import { observable } from '../observable';
import type { Pocket } from './pocket';

const FIX_EVERY_MS = 10_000;
const ACCURACY_M = 8;
const STRAY_M = 60;
const DIRECTIONS = 16;

/** The nearest spot that is 60 m from every part of the route, switchbacks included. */
function strayFrom({ line }: GuidedRoute, from: Position): Position {
    for (let radiusM = STRAY_M; ; radiusM += 2) {
        for (let i = 0; i < DIRECTIONS; i++) {
            const angle = (2 * Math.PI * i) / DIRECTIONS;
            const spot = offsetBy(from, radiusM * Math.cos(angle), radiusM * Math.sin(angle));
            if (projectOnLine(line, spot).distanceM >= STRAY_M - 0.4) return [...spot, from[2]];
        }
    }
}

/** A hiker who walks the route of the hike under way in its course time, or replays a recording. */
export function createWalker(
    { clock, conditions, pocket }: Pick<BaseStandIns, 'clock' | 'conditions'> & { pocket: Pocket },
    { hike }: Pick<Services, 'hike'>
) {
    const manner = observable({ straying: false, backwards: false });
    let walk: { hikeId: string; route: GuidedRoute; minutes: number } | null = null;
    let recording: Fix[] = [];

    /** Moves the phone, and its clock, through these fixes. The app gets them if it is tracking. */
    async function deliver(fixes: Fix[]): Promise<void> {
        const fix = fixes[fixes.length - 1];
        const before = fixes[fixes.length - 2] ?? pocket.get().fix;
        if (fix && before && metresApart(before, fix) > 0) {
            pocket.set({ headingDeg: bearingDeg(lngLatOf(before), lngLatOf(fix)) });
        }
        if (!fix) return;
        pocket.set({ fix, delivering: true });
        if (fix.at > clock.now()) clock.setTo(fix.at);
        if (pocket.get().tracking && !conditions.get().locationDenied) await hike.receive(fixes);
        pocket.set({ delivering: false });
    }

    async function walkFor(spanMs: number): Promise<boolean> {
        const view = await hike.view();
        if (!view?.route) return false;
        if (walk?.hikeId !== view.id || walk.route.plan.course !== view.route.course) {
            const route = guidedRoute(barePlan(view.route.course));
            walk = {
                hikeId: view.id,
                route,
                minutes: minutesAt(route, view.guidance.progress.atM),
            };
        }
        const { route } = walk;
        const { straying, backwards } = manner.get();
        const totalMinutes = minutesAt(route, route.lengthM);
        const here = (minutes: number) => positionAlong(route.line, route.minutes, minutes);
        const astray = straying ? strayFrom(route, here(walk.minutes)) : null;
        const count = Math.ceil(spanMs / FIX_EVERY_MS);
        const stepMinutes = astray ? 0 : ((backwards ? -1 : 1) * spanMs) / count / MINUTE_MS;

        const endMinutes = backwards ? 0 : totalMinutes;
        const fixes: Fix[] = [];
        const from = clock.now();
        for (let i = 1; i <= count; i++) {
            walk.minutes = Math.min(totalMinutes, Math.max(0, walk.minutes + stepMinutes));
            const [lon, lat, eleM] = astray ?? here(walk.minutes);
            const at = Math.round(from + (spanMs * i) / count);
            fixes.push({ at, lat, lon, eleM, accuracyM: ACCURACY_M });
            if (!astray && walk.minutes === endMinutes) break;
        }
        await deliver(fixes);
        return straying || walk.minutes !== endMinutes;
    }

    async function replayFor(spanMs: number): Promise<boolean> {
        const until = clock.now() + spanMs;
        const due = recording.filter((fix) => fix.at <= until);
        recording = recording.filter((fix) => fix.at > until);
        await deliver(due);
        if (recording.length > 0) clock.setTo(until);
        return recording.length > 0;
    }

    return {
        manner,
        deliver,
        /** Follows these fixes in place of the route, as if they began now. None is the route again. */
        load(fixes: Fix[]): void {
            const shiftMs = clock.now() - (fixes[0]?.at ?? 0);
            recording = fixes.map((fix) => ({ ...fix, at: fix.at + shiftMs }));
        },
        /** Goes on for a span of simulated time. False once there is nowhere left to go. */
        advance: (spanMs: number) => (recording.length > 0 ? replayFor(spanMs) : walkFor(spanMs)),
    };
}
