import { boundsOf } from '@yamashiori/core/geo/bounds';
import type { LngLat } from '@yamashiori/core/geo/point';
import { createReadStream, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createBrotliDecompress } from 'node:zlib';
import type { Site } from '../gazetteer/site';
import { cutWays, onGrid, pointKey, wayAlong, type Way } from '../graph/way';
import { plainName, siteKindOf, traitsOf, type Tags } from './osmTags';

interface Feature {
    properties: Tags;
    geometry:
        | { type: 'Point'; coordinates: LngLat }
        | { type: 'LineString'; coordinates: LngLat[] }
        | { type: 'Polygon'; coordinates: LngLat[][] }
        | { type: 'MultiPolygon'; coordinates: LngLat[][][] };
}

/** Lines are level, at 0 m, until they are laid on the terrain. */
export interface TrailSources {
    osmWays: Way[];
    gsiWays: Way[];
    sites: Site[];
    /** When the sources were made, as `YYYY-MM`, ascending. */
    months: string[];
}

const EXTRACT = /\.geojson(seq)?$/;
const PREPARED = /\.ndjson(\.br)?$/;
const MONTH = /\d{4}-\d{2}/;
const GSI_MONTH = '2017-07';

/** `osmium export` also writes one feature a line, after a separator or before a comma. */
async function* featuresOf(path: string): AsyncGenerator<Feature> {
    const file = createReadStream(path);
    const input = path.endsWith('.br') ? file.pipe(createBrotliDecompress()) : file;
    let number = 0;
    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
        number++;
        if (!line.includes('"Feature"')) continue;
        let feature: Feature;
        try {
            feature = JSON.parse(line.slice(line.indexOf('{'), line.lastIndexOf('}') + 1));
            if (!feature.geometry || !feature.properties) throw new Error('No geometry or tags');
        } catch (cause) {
            throw new Error(`${path}, line ${number}: expected one GeoJSON feature`, { cause });
        }
        yield feature;
    }
}

function outlineOf({ type, coordinates }: Feature['geometry']): LngLat[] {
    if (type === 'Point') return [coordinates];
    if (type === 'LineString') return coordinates;
    return type === 'Polygon' ? coordinates[0] : coordinates[0][0];
}

function siteOf({ properties, geometry }: Feature): Site | null {
    const kind = siteKindOf(properties);
    if (!kind) return null;
    const [west, south, east, north] = boundsOf(outlineOf(geometry));
    const [lon, lat] = onGrid([(west + east) / 2, (south + north) / 2], null);
    return { kind, name: plainName(properties.name), reading: null, lon, lat, eleM: null };
}

/** OpenStreetMap's own ways run through their junctions. */
function splitAtJunctions(ways: Way[]): Way[] {
    const keys = Float64Array.from(ways.flatMap(({ line }) => line.map(pointKey))).sort();
    const shared = new Set(keys.filter((key, i) => key === keys[i - 1]));
    const junctions = ways.flatMap((segment) =>
        segment.line.flatMap((vertex, at) => (shared.has(pointKey(vertex)) ? { segment, at } : []))
    );
    return cutWays(ways, junctions);
}

/** Reads a folder's lines and points. An extract takes the place of the prepared OSM files. */
export async function readTrails(folder: string): Promise<TrailSources> {
    const all = readdirSync(folder).sort();
    const extracts = all.filter((file) => EXTRACT.test(file));
    const prepared = all.filter(
        (file) => PREPARED.test(file) && (extracts.length === 0 || file.startsWith('gsi'))
    );
    const [osmWays, gsiWays, sites]: [Way[], Way[], Site[]] = [[], [], []];
    const months = new Set<string>();
    const noteMonth = (text = '') => MONTH.exec(text)?.forEach((month) => months.add(month));

    for (const file of [...extracts, ...prepared]) {
        if (EXTRACT.test(file) && !MONTH.test(file))
            throw new Error(
                `Put the extract's month in its name, as in japan-2026-09.geojsonseq: ${file}`
            );
        noteMonth(file);
        for await (const feature of featuresOf(join(folder, file))) {
            const { properties: tags, geometry } = feature;
            const traits = tags.gsi_type ? ({ mappedBy: 'gsi' } as const) : traitsOf(tags);
            if (traits && geometry.type === 'LineString') {
                const line = geometry.coordinates.map((point) => onGrid(point, 0));
                (tags.gsi_type ? gsiWays : osmWays).push(wayAlong(line, traits));
                continue;
            }
            const site = siteOf(feature);
            if (site) sites.push(site);
            if (tags.osm_value) noteMonth(tags.source);
        }
    }
    if (osmWays.length === 0) throw new Error(`${folder} holds no OpenStreetMap ways`);
    if (gsiWays.length > 0) months.add(GSI_MONTH);
    return {
        osmWays: extracts.length > 0 ? splitAtJunctions(osmWays) : osmWays,
        gsiWays,
        sites,
        months: [...months].sort(),
    };
}
