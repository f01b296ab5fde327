interface Effort {
    courseTimeMin: number;
    distanceM: number;
    gainM: number | null;
    lossM: number | null;
}

/** The course constant (コース定数), Japan's measure of how tiring a route is, to one decimal. */
export function courseConstant({ courseTimeMin, distanceM, gainM, lossM }: Effort): number | null {
    if (gainM === null || lossM === null) return null;
    const constant =
        (1.8 * courseTimeMin) / 60 + (0.3 * distanceM + 10 * gainM + 0.6 * lossM) / 1000;
    return Math.round(constant * 10) / 10;
}
