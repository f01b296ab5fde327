import { mayWalk, reverseLeg, type Leg } from '../network/leg';
import type { Stop } from './stops';

/** A course in the making: the stops chosen so far, and the way to each from the one before. */
export interface Sketch {
    stops: Stop[];
    ways: Leg[][];
    /** A finish that was chosen before any start. */
    goal: Stop | null;
}

export const BLANK_SKETCH: Sketch = { stops: [], ways: [], goal: null };

/** The whole walk backwards, or null if a part of it is one-way. */
export function retrace({ ways }: Sketch): Leg[] | null {
    const back = ways.flat().map(reverseLeg).reverse();
    return back.every(mayWalk) ? back : null;
}
