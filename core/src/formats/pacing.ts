/** How a long job reports its progress, and learns that it has been cancelled. */
export interface Pacing {
    onProgress?(fraction: number): void;
    signal?: { aborted: boolean };
}

export class Cancelled extends Error {}

const BUSY_MS = 50;

/** Await the result between pieces of work: every 50 ms it lets the screen draw and take taps. */
export function pacer({ onProgress, signal }: Pacing): (fraction: number) => Promise<void> {
    let busySince = Date.now();
    return async (fraction) => {
        if (Date.now() - busySince >= BUSY_MS) {
            onProgress?.(fraction);
            await new Promise((resolve) => setTimeout(resolve, 0));
            busySince = Date.now();
        }
        if (signal?.aborted) throw new Cancelled();
    };
}

/** Maps the progress of one phase onto the range `from` to `to` of its job. */
export function scalePacing({ signal, onProgress }: Pacing, from: number, to: number): Pacing {
    return { signal, onProgress: (fraction) => onProgress?.(from + fraction * (to - from)) };
}
