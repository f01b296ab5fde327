export interface Climb {
    gainM: number;
    lossM: number;
}

/** The terrain model is rounded to steps of up to 4 m, so smaller rises are not real. */
const NOISE_M = 5;

/**
 * Sums the rises and falls between turning points, where a turn counts only once the height has
 * come back by more than the noise. Unknown heights are passed over; null if all are unknown.
 */
export function sumClimb(heightsM: Iterable<number | null>, noiseM = NOISE_M): Climb | null {
    const climb = { gainM: 0, lossM: 0 };
    let turn: number | null = null;
    let extreme = 0;
    const closeRun = (riseM: number) => {
        if (riseM > 0) climb.gainM += riseM;
        else climb.lossM -= riseM;
    };
    for (const height of heightsM) {
        if (height === null) continue;
        if (turn === null) turn = extreme = height;
        if ((height - extreme) * (extreme - turn) > 0) extreme = height;
        else if (Math.abs(height - extreme) > noiseM) {
            closeRun(extreme - turn);
            turn = extreme;
            extreme = height;
        }
    }
    if (turn === null) return null;
    closeRun(extreme - turn);
    return climb;
}
