import { z } from 'zod';
import { positionAlong } from '../geo/line';
import { bearingDeg, lngLatOf } from '../geo/point';
import { MINUTE_MS } from '../time/japanTime';
import type { Emit } from './events';
import { isUsable, type Fix } from './fix';
import type { IndexedLine, Pass } from './passes';

export const deviationSchema = z.object({
    /** Null on the route. The bearing is from the hiker to the route. */
    off: z
        .object({
            distanceM: z.number(),
            bearingDeg: z.number(),
            toldAt: z.number(),
            toldM: z.number(),
            /** The hiker has said that this detour is deliberate. */
            muted: z.boolean(),
        })
        .nullable(),
    /** How many fixes in a row have contradicted `off`. */
    streak: z.number(),
    /** Since when no fix has been good enough to tell. */
    unclear: z.object({ since: z.number(), told: z.boolean() }).nullable(),
});
type Deviation = z.infer<typeof deviationSchema>;

export const ON_ROUTE: Deviation = { off: null, streak: 0, unclear: null };

const FIXES_TO_LEAVE = 3;
const FIXES_TO_RETURN = 2;
const REPEAT_MS = 3 * MINUTE_MS;
const POOR_SIGNAL_MS = 5 * MINUTE_MS;

/** A step aside that was meant can still become a wrong trail. */
const isMuchFurther = (distanceM: number, toldM: number) => distanceM > 1.5 * toldM + 200;

export function noteUnclearFix(deviation: Deviation, at: number, emit: Emit): Deviation {
    const since = deviation.unclear?.since ?? at;
    const told = at - since >= POOR_SIGNAL_MS;
    if (told && !deviation.unclear?.told) emit({ type: 'poor-signal' });
    return { ...deviation, unclear: { since, told } };
}

interface Reading {
    route: IndexedLine;
    fix: Fix;
    nearest: Pass;
    limitM: number;
    /** The hiker has a reason to be off the route, and is treated as if they had muted it. */
    excused: boolean;
}

export function followDeviation(
    deviation: Deviation,
    { route, fix, nearest: { atM, distanceM }, limitM, excused }: Reading,
    emit: Emit
): Deviation {
    const outside = distanceM > Math.max(limitM, fix.accuracyM ?? 0);
    if (!outside && !isUsable(fix)) return noteUnclearFix(deviation, fix.at, emit);
    if (!outside && distanceM > limitM) return { ...deviation, unclear: null };

    const { off } = deviation;
    const streak = deviation.streak + 1;
    if (!outside) {
        if (off && streak < FIXES_TO_RETURN) return { off, streak, unclear: null };
        if (off) emit({ type: 'back-on-route' });
        return ON_ROUTE;
    }
    if (!off && streak < FIXES_TO_LEAVE) return { off, streak, unclear: null };

    const onRoute = positionAlong(route.line, route.alongM, atM);
    const wayBack = {
        distanceM: Math.round(distanceM),
        bearingDeg: Math.round(bearingDeg(lngLatOf(fix), onRoute)),
    };
    const due =
        !off ||
        (fix.at - off.toldAt >= REPEAT_MS &&
            (!(off.muted || excused) || isMuchFurther(distanceM, off.toldM)));
    if (due) emit({ type: off ? 'still-off-route' : 'off-route', ...wayBack });
    const told = due ? { toldAt: fix.at, toldM: wayBack.distanceM, muted: !!off?.muted } : off;
    return { off: { ...told, ...wayBack }, streak: 0, unclear: null };
}
