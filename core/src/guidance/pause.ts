import { z } from 'zod';
import { movesLikeRide } from '../track/rides';
import type { Emit } from './events';
import { fixSchema, metresApart, trackPointOf, type Fix } from './fix';

export const pauseSchema = z.object({
    /** A rest keeps the position and the alerts on. A night does not. */
    kind: z.enum(['rest', 'night']),
    since: z.number(),
    /** Where the hiker last stood still, and until when. */
    spot: fixSchema.nullable(),
    /** Set once the hiker walks on without resuming. The pause then ends here, and loses nothing. */
    walkingSince: z.number().nullable(),
});
export type Pause = z.infer<typeof pauseSchema>;

const STANDING_M = 30;
const LEFT_M = 120;
/** Faster than 10 km/h, the hiker is on the ride that they paused for. */
const ON_FOOT_MPS = 2.8;

export const isHalted = (pause: Pause | null) => pause !== null && pause.walkingSince === null;

export function followPause(pause: Pause, fix: Fix, emit: Emit): Pause {
    const { spot } = pause;
    if (!isHalted(pause)) return pause;
    if (!spot) return { ...pause, spot: fix };

    const awayM = metresApart(spot, fix);
    if (awayM <= STANDING_M) return { ...pause, spot: { ...spot, at: fix.at } };
    if (awayM < LEFT_M) return pause;
    const riding =
        (awayM - STANDING_M) * 1000 > ON_FOOT_MPS * (fix.at - spot.at) ||
        movesLikeRide(trackPointOf(spot), trackPointOf(fix));
    if (riding) return { ...pause, spot: fix };
    emit({ type: 'walking-while-resting' });
    return { ...pause, walkingSince: spot.at };
}
