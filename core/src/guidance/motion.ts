import { z } from 'zod';
import { MINUTE_MS } from '../time/japanTime';
import { getMovingMs, isIntervalComplete } from '../track/movingTime';
import { movesLikeRide } from '../track/rides';
import type { Emit } from './events';
import { fixSchema, metresApart, trackPointOf, type Fix } from './fix';

/** The running totals of a hike, kept by the rules that will measure its record. */
export const motionSchema = z.object({
    walkedM: z.number(),
    movingMs: z.number(),
    /** Where the present step, and the minute being judged, began. */
    marks: z.object({ step: fixSchema, minute: fixSchema, beforeMinuteM: z.number() }).nullable(),
    minutesInVehicle: z.number(),
});
type Motion = z.infer<typeof motionSchema>;

export const NO_MOTION: Motion = { walkedM: 0, movingMs: 0, marks: null, minutesInVehicle: 0 };

/** A shorter move is the receiver wandering. */
export const STEP_M = 12;
/** 25 km/h. */
const VEHICLE_MPS = 7;
const VEHICLE_MINUTES = 2;

export const isVehicleSpeed = (movedM: number, spanMs: number) =>
    movedM * 1000 > VEHICLE_MPS * spanMs;

export function followMotion(motion: Motion, fix: Fix, emit: Emit): Motion {
    let { walkedM, movingMs, minutesInVehicle } = motion;
    let { step, minute, beforeMinuteM } = motion.marks ?? {
        step: fix,
        minute: fix,
        beforeMinuteM: walkedM,
    };

    const steppedM = metresApart(step, fix);
    if (steppedM >= STEP_M) {
        if (!isVehicleSpeed(steppedM, fix.at - step.at)) walkedM += steppedM;
        step = fix;
    }

    const spanMs = fix.at - minute.at;
    const movedM = metresApart(minute, fix);
    if (isIntervalComplete(movedM, spanMs)) {
        minutesInVehicle = isVehicleSpeed(movedM, spanMs) ? minutesInVehicle + 1 : 0;
        if (movesLikeRide(trackPointOf(minute), trackPointOf(fix))) walkedM = beforeMinuteM;
        else if (minutesInVehicle === 0) movingMs += getMovingMs(movedM, spanMs);
        if (minutesInVehicle === VEHICLE_MINUTES) emit({ type: 'in-vehicle' });
        minute = fix;
        beforeMinuteM = walkedM;
    } else if (spanMs >= MINUTE_MS) {
        // A vehicle suppresses repeated alerts, so one stationary minute must reset the count.
        minutesInVehicle = 0;
    }
    return { walkedM, movingMs, marks: { step, minute, beforeMinuteM }, minutesInVehicle };
}
