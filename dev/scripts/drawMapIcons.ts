import * as mdi from '@mdi/js';
import { routeColors } from '@yamashiori/app/src/theme/colors';
import { mapColors as colors } from '@yamashiori/app/src/theme/mapColors';
import { join } from 'node:path';
import sharp from 'sharp';

/** Pixels a point, by the ending of a file's name. A web build asks only for the plain name. */
const DENSITIES = { '': 1, '@2x': 2, '@3x': 3 };
const OUTLINE = `stroke="${colors.halo}" stroke-width="2" stroke-linejoin="round"`;

const badge = (symbol: string, fill: string, radius = 11, ink = colors.halo) => `
    <rect x="1" y="1" width="22" height="22" rx="${radius}" fill="${fill}" ${OUTLINE}/>
    <path d="${symbol}" fill="${ink}" transform="translate(4.5 4.5) scale(0.625)"/>`;
const dot = (ring: string) =>
    `<circle cx="12" cy="12" r="9" fill="${colors.halo}" stroke="${ring}" stroke-width="5"/>`;

/** Each icon's width in points, and its drawing on a square of 24. */
const ICONS: Record<string, [points: number, drawing: string]> = {
    summit: [18, `<path d="M12 2 23 21H1Z" fill="${colors.summit}" ${OUTLINE}/>`],
    hut: [22, badge(mdi.mdiHomeVariant, colors.lodging)],
    camp: [22, badge(mdi.mdiTent, colors.lodging)],
    trailhead: [22, badge(mdi.mdiHiking, colors.trailhead)],
    water: [18, badge(mdi.mdiWater, colors.water)],
    parking: [20, badge(mdi.mdiParking, colors.transport, 5)],
    bus: [20, badge(mdi.mdiBus, colors.transport, 5)],
    station: [20, badge(mdi.mdiTrain, colors.transport, 5)],
    ropeway: [20, badge(mdi.mdiGondola, colors.transport, 5)],
    pass: [10, dot(colors.summit)],
    waypoint: [12, dot(routeColors.aheadCasing)],
    start: [26, badge(mdi.mdiHiking, routeColors.aheadCasing)],
    finish: [26, badge(mdi.mdiFlagCheckered, colors.ink)],
    expert: [20, badge(mdi.mdiExclamationThick, colors.expert, 11, colors.closed)],
    closed: [20, badge(mdi.mdiCloseThick, colors.closed)],
    heading: [
        104,
        `<radialGradient id="fade" gradientUnits="userSpaceOnUse" cx="12" cy="12" r="12">
            <stop offset="0.2" stop-color="${colors.hiker}" stop-opacity="0.8"/>
            <stop offset="1" stop-color="${colors.hiker}" stop-opacity="0.05"/>
        </radialGradient>
        <path d="M12 12 6 1.6A12 12 0 0 1 18 1.6Z" fill="url(#fade)"/>`,
    ],
};

for (const [name, [points, drawing]] of Object.entries(ICONS)) {
    for (const [ending, density] of Object.entries(DENSITIES)) {
        const pixels = points * density;
        const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"
        width="${pixels}" height="${pixels}">${drawing}</svg>`;
        void sharp(Buffer.from(svg))
            .png()
            .toFile(join(__dirname, `../../app/assets/map/${name}${ending}.png`));
    }
}
