export interface PersonalPace {
    /** Walking time over standard course time, as a plan's pace factor. */
    factor: number;
    hikes: number;
}

/** The hikes that show a pace. A stroll says little, and a ratio out of range was not a walk. */
export const PACE_SAMPLE = { latest: 10, leastStandardMin: 60, leastRatio: 0.3, mostRatio: 3 };

const STEPS_PER_UNIT = 20;

/** The median of moving time over standard time, to the nearest 0.05 that a plan accepts. */
export function personalPace(ratios: readonly number[]): PersonalPace | null {
    if (ratios.length === 0) return null;
    const sorted = [...ratios].sort((a, b) => a - b);
    const median = (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
    const factor = Math.round(median * STEPS_PER_UNIT) / STEPS_PER_UNIT;
    return { factor: Math.min(2, Math.max(0.5, factor)), hikes: ratios.length };
}
