import { offsetBy } from '@yamashiori/core/geo/point';
import { mkdirSync, mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const ZOOM = 11;
const TILE = { x: 1800, y: 800 };
const lonOf = (x) => (x / 2 ** ZOOM) * 360 - 180;
const latOf = (y) => (Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** ZOOM))) * 180) / Math.PI;
const SUMMIT = [lonOf(TILE.x + 0.5), latOf(TILE.y + 0.5)];
const METRES_PER_PIXEL = (40_075_017 * Math.cos((SUMMIT[1] * Math.PI) / 180)) / 2 ** ZOOM / 256;

/** Metres east and north of the summit of a cone that is 1,000 m high and falls 1 in 4. */
const at = (eastM, northM) => offsetBy(SUMMIT, eastM, northM);

export function listedPoint(name, eastM, northM) {
    const [lon, lat] = at(eastM, northM);
    return { name, lon, lat };
}

const feature = (type, coordinates, properties) => ({
    type: 'Feature',
    geometry: { type, coordinates },
    properties,
});
export const way = (tags, ...points) =>
    feature(
        'LineString',
        points.map((point) => at(...point)),
        tags
    );
export const node = (tags, point) => feature('Point', at(...point), tags);

const ENCODINGS = {
    png: (metres) => (metres <= 0 ? 2 ** 23 : Math.round(metres * 100)),
    webp: (metres) => (Math.round(Math.max(0, metres)) + 32768) * 256,
};

function coneTile(format) {
    const rgb = Buffer.alloc(256 * 256 * 3);
    for (let i = 0; i < 256 * 256; i++) {
        const awayM = Math.hypot((i % 256) - 127.5, (i >> 8) - 127.5) * METRES_PER_PIXEL;
        rgb.writeUIntBE(ENCODINGS[format](1000 - awayM / 4), 3 * i, 3);
    }
    return sharp(rgb, { raw: { width: 256, height: 256, channels: 3 } })
        .toFormat(format, { lossless: true })
        .toBuffer();
}

/** Writes a source folder for the cone, with its features laid out as `osmium export` does. */
export async function writeSourceFolder({
    features,
    routes = [],
    tiles = 'png',
    extract = 'cone-2026-09.geojsonseq',
}) {
    const lines = features.map((each) => JSON.stringify(each));
    const files = {
        [`elevation/${ZOOM}/${TILE.x}/${TILE.y}.${tiles}`]: await coneTile(tiles),
        [`trails/${extract}`]: extract.endsWith('seq')
            ? lines.map((line) => `\x1e${line}\n`).join('')
            : `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`,
        'peaks/peaks.csv': `id,name,reading,romaji,aliases,prefecture,lat,lon,elevation_m\ncone,丸山,まるやま,Maru Yama,,長野県,${SUMMIT[1]},${SUMMIT[0]},1000`,
        'routes/published-routes.csv': [
            'peak_id,mountain,route,start,end,shape,hours,km,gain_m,start_ele_m,top_ele_m,end_ele_m,source,difficulty',
            ...routes,
        ].join('\n'),
    };
    const folder = mkdtempSync(join(tmpdir(), 'catalog-'));
    for (const [path, content] of Object.entries(files)) {
        mkdirSync(dirname(join(folder, path)), { recursive: true });
        writeFileSync(join(folder, path), content);
    }
    return folder;
}
