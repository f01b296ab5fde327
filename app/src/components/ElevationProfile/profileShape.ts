import type { Profile } from '@yamashiori/core/course/profile';

interface Plot {
    width: number;
    /** Where the highest and the lowest point are drawn, and where the ground under them ends. */
    top: number;
    bottom: number;
    base: number;
}

/** A flat walk is drawn flat, not stretched to fill the height. */
const LEAST_SPAN_M = 100;

/** A profile as SVG paths: its skyline, and the ground under it. */
export function profileShape(profile: Profile, { width, top, bottom, base }: Plot) {
    const spanM = Math.max(LEAST_SPAN_M, profile.highestM - profile.lowestM);
    const x = (atM: number) => (atM / profile.lengthM) * width;
    const y = (eleM: number) => bottom - ((eleM - profile.lowestM) / spanM) * (bottom - top);
    const { points } = profile;
    const skyline = `M${points.map(({ atM, eleM }) => `${x(atM).toFixed(1)} ${y(eleM).toFixed(1)}`).join('L')}`;
    return { x, y, skyline, ground: `${skyline}V${base}H${x(points[0].atM)}Z` };
}
