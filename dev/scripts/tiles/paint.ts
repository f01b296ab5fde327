import { latAt, metresPerPoint } from '@yamashiori/core/tiles/mercator';
import type { Tile } from '@yamashiori/core/tiles/tile';
import { GRID, TILE_PIXELS } from './terrain';

type Rgb = [red: number, green: number, blue: number];

const SEA: Rgb = [190, 214, 238];
const SHADOW: Rgb = [104, 122, 124];
const SUNLIGHT: Rgb = [255, 255, 250];
const CONTOUR: Rgb = [176, 132, 72];
/** Fields, forest, and rock above the tree line. */
const TINTS: [heightM: number, tint: Rgb][] = [
    [0, [246, 246, 236]],
    [500, [226, 238, 212]],
    [1800, [220, 233, 206]],
    [2600, [240, 235, 218]],
    [3800, [244, 238, 232]],
];
/** The height between contours at each zoom that has them. Every fifth is heavier. */
const CONTOUR_STEP_M: Record<number, number | undefined> = { 12: 100, 13: 100, 14: 50, 15: 20 };

const clamp = (value: number, most = 1) => Math.min(Math.max(value, 0), most);
const mix = (a: Rgb, b: Rgb, share: number): Rgb => [
    a[0] + (b[0] - a[0]) * share,
    a[1] + (b[1] - a[1]) * share,
    a[2] + (b[2] - a[2]) * share,
];

function tintAt(heightM: number): Rgb {
    const above = TINTS.findIndex(([from]) => from > heightM);
    const [[lowM, low], [highM, high]] = [TINTS[above - 1], TINTS[above]];
    return mix(low, high, (heightM - lowM) / (highM - lowM));
}

/** How much of a pixel a contour covers, given the metres that the ground rises across it. */
function contourInk(heightM: number, riseM: number, stepM: number): number {
    const nearest = Math.round(heightM / stepM);
    const pixelsAway = Math.abs(heightM - nearest * stepM + 0.5) / Math.max(riseM, 0.01);
    return nearest % 5 === 0 ? clamp(1.2 - pixelsAway) * 0.85 : clamp(0.95 - pixelsAway) * 0.55;
}

/** Shaded relief, lit from the north-west, as rows of RGB pixels. */
export function paintTile({ z, y }: Tile, heights: Float32Array): Uint8ClampedArray {
    const pixelM = metresPerPoint(latAt((y + 0.5) / 2 ** z), z - 1);
    // Coarse pixels flatten the slopes, so they are steepened to keep the same contrast.
    const steepening = 1.3 ** Math.max(0, 12 - z);
    const stepM = CONTOUR_STEP_M[z];
    const pixels = new Uint8ClampedArray(TILE_PIXELS ** 2 * 3);
    for (let i = 0; i < TILE_PIXELS ** 2; i++) {
        const at = (Math.floor(i / TILE_PIXELS) + 1) * GRID + (i % TILE_PIXELS) + 1;
        if (heights[at] < 1) {
            pixels.set(SEA, i * 3);
            continue;
        }
        const eastM = (heights[at + 1] - heights[at - 1]) / 2;
        const southM = (heights[at + GRID] - heights[at - GRID]) / 2;
        const riseM = Math.hypot(eastM, southM);
        const light =
            ((eastM + southM) * 0.7 - riseM * 0.25) / Math.hypot(pixelM / steepening, riseM);
        let color = mix(
            tintAt(heights[at]),
            light > 0 ? SUNLIGHT : SHADOW,
            clamp(Math.abs(light) * (light > 0 ? 1.4 : 0.5), 0.6)
        );
        if (stepM) color = mix(color, CONTOUR, contourInk(heights[at], riseM, stepM));
        pixels.set(color, i * 3);
    }
    return pixels;
}
