import type { TrackPoint } from './model';

const SAMPLE_M = 10;
const MOST_SAMPLES_PER_STEP = 40;
/** Samples on each side of the one that is smoothed. */
const REACH = 10;
/** The most that smoothing lowers a real summit. A greater difference is a height spike. */
const MAX_SUMMIT_CORRECTION_M = 25;

/**
 * Heights at even steps of distance, so that the result depends on the ground and not on how often
 * the receiver logged. An hour of drift on a summit is then a few samples.
 */
function resample(segment: readonly TrackPoint[], alongM: Float64Array): number[] {
    const samples: number[] = [];
    let fromM = 0;
    let fromEle: number | null = null;
    let nextM = 0;
    for (let i = 0; i < segment.length; i++) {
        const { ele } = segment[i];
        if (ele === null) continue;
        const toM = alongM[i];
        if (fromEle === null) {
            samples.push(ele);
            nextM = toM + SAMPLE_M;
        } else {
            const everyM = Math.max(SAMPLE_M, (toM - fromM) / MOST_SAMPLES_PER_STEP);
            for (; nextM < toM; nextM += everyM) {
                samples.push(fromEle + ((ele - fromEle) * (nextM - fromM)) / (toM - fromM));
            }
        }
        fromM = toM;
        fromEle = ele;
    }
    if (fromEle !== null) samples.push(fromEle);
    return samples;
}

/** Raises the highest of `smoothedM` back to the highest recorded height, in place. */
function restoreSummitHeight(smoothedM: number[], segment: readonly TrackPoint[]): void {
    let summitIndex = 0;
    for (let i = 1; i < smoothedM.length; i++) {
        if (smoothedM[i] > smoothedM[summitIndex]) summitIndex = i;
    }
    let highestM = -Infinity;
    for (const { ele } of segment) if (ele !== null && ele > highestM) highestM = ele;
    if (highestM - smoothedM[summitIndex] <= MAX_SUMMIT_CORRECTION_M) {
        smoothedM[summitIndex] = highestM;
    }
}

/**
 * A segment's heights averaged over 200 m of ground. The window narrows towards both ends, which
 * therefore keep their own heights, as the summit does.
 */
export function smoothedHeights(segment: readonly TrackPoint[], alongM: Float64Array): number[] {
    const samples = resample(segment, alongM);
    const sums = new Float64Array(samples.length + 1);
    for (let i = 0; i < samples.length; i++) sums[i + 1] = sums[i] + samples[i];
    for (let i = 0; i < samples.length; i++) {
        const reach = Math.min(REACH, i, samples.length - 1 - i);
        samples[i] = (sums[i + reach + 1] - sums[i - reach]) / (2 * reach + 1);
    }
    if (samples.length > 0) restoreSummitHeight(samples, segment);
    return samples;
}
