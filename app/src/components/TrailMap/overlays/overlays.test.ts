import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PLACE_KINDS } from '@yamashiori/core/catalog/model';
import { boundsAround } from '@yamashiori/core/geo/bounds';
import { offsetBy } from '@yamashiori/core/geo/point';
import { drawnLine } from '@yamashiori/core/tiles/drawnLine';
import { YARI } from '@yamashiori/core/tiles/testing/areas';
import { unzipSync } from 'fflate';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { layersOf, MAP_FONT } from '../../../interfaces/maps/mapView';
import { wordingFor } from '../../../locales/wording';
import { mapColors } from '../../../theme/mapColors';
import { checkpointsOverlay, placesOverlay } from './labels';
import {
    boxesOverlay,
    passedOverlay,
    routeHazardsOverlay,
    routeOverlay,
    trackOverlays,
} from './lines';
import { peaksOverlay } from './peaks';
import { cursorOverlay, headingOverlay, hikerOverlay } from './position';
import { STROKES } from './strokes';
import { tileOverlays } from './tiles';
import { trailsOverlay } from './trails';

const ASSETS = join(__dirname, '../../../../assets/map');
const lettering = { wording: wordingFor('en', 'imperial'), textSize: 13 };
const north = (metres) => [...offsetBy(YARI, 0, metres), null];
const line = [0, 500, 1000].map(north);
const spot = (kind, index) => ({
    kind,
    name: kind,
    eleM: null,
    mountainId: null,
    lon: YARI[0],
    lat: north(index * 500)[1],
});
const yari = {
    id: 'yari',
    name: '槍ヶ岳',
    romaji: 'Yarigatake',
    elevationM: 3180,
    lon: YARI[0],
    lat: YARI[1],
};
const trails = [
    { kind: 'chain', expert: true, closed: true, hazardName: '大キレット', line: drawnLine(line) },
];
const scenery = { zoom: 15, mountains: [yari], places: PLACE_KINDS.map(spot), trails };
const area = { bbox: boundsAround(YARI, 3000), sizeBytes: 1 };
const view = (radiusM, zoom) => ({ bounds: boundsAround(YARI, radiusM), zoom });
const propertiesOf = (overlay, name) =>
    overlay.data.features.map(({ properties }) => properties[name]);

const everything = [
    ...tileOverlays([area], view(4000, 12)),
    boxesOverlay([area.bbox]),
    trailsOverlay(trails, true),
    trailsOverlay(trails, false),
    passedOverlay([line, [line[0]]]),
    routeOverlay(line),
    routeHazardsOverlay(line, [{ fromIndex: 0, toIndex: 1, expert: true, closed: true }]),
    ...trackOverlays([line, [line[2]]]),
    placesOverlay(scenery, [], true, lettering),
    checkpointsOverlay(['bus', ...PLACE_KINDS, 'summit', 'waypoint', 'bus'].map(spot), lettering),
    peaksOverlay([{ at: YARI, climbed: true }]),
    cursorOverlay(line[1]),
    hikerOverlay(line[0], 20),
    headingOverlay(line[0], 90),
];
const drawn = everything.filter((overlay) => overlay.data);

test('every layer is valid in the style specification', () => {
    const sources = everything.map(({ id, data }) => [
        id,
        data ? { type: 'geojson', data } : { type: 'raster', tiles: [] },
    ]);
    const layers = everything.flatMap(layersOf).map(({ beforeId, ...layer }) => layer);
    expect(
        validateStyleMin({
            version: 8,
            glyphs: '{fontstack}/{range}',
            sources: Object.fromEntries(sources),
            layers,
        })
    ).toEqual([]);
});

test('no layer sets an icon padding: Android throws on a number there', () => {
    const layouts = everything.flatMap(layersOf).map(({ layout = {} }) => layout);
    expect(layouts.filter((layout) => 'icon-padding' in layout)).toEqual([]);
});

test("the data holds no null height and no line of one point, which the phone's parser refuses", () => {
    const geometries = drawn.flatMap(({ data }) => data.features.map(({ geometry }) => geometry));
    const lines = geometries
        .filter(({ type }) => type === 'MultiLineString')
        .flatMap(({ coordinates }) => coordinates);
    expect(JSON.stringify(drawn)).not.toContain('null');
    expect(lines.filter(({ length }) => length < 2)).toEqual([]);
});

test('every icon and every glyph range that a label can ask for is bundled', () => {
    const icons = drawn.flatMap((overlay) => propertiesOf(overlay, 'icon')).filter(Boolean);
    expect(readdirSync(ASSETS)).toEqual(
        expect.arrayContaining(icons.flatMap((icon) => [`${icon}.png`, `${icon}@3x.png`]))
    );
    expect(Object.keys(unzipSync(readFileSync(join(ASSETS, 'glyphs.zip'))))).toEqual(
        Array.from({ length: 256 }, (_, i) => `${MAP_FONT}/${i * 256}-${i * 256 + 255}.pbf`)
    );
});

test("a summit is named in the hiker's language and units, and only once", () => {
    const summitOnly = { ...scenery, places: [], trails: [] };
    expect(propertiesOf(placesOverlay(summitOnly, [], false, lettering), 'label')).toEqual([
        'Yarigatake\n10,433\u00a0ft',
    ]);
    expect(
        placesOverlay(summitOnly, [{ mountainId: 'yari' }], false, lettering).data.features
    ).toEqual([]);
});

test('a round trip marks each place once', () => {
    const up = ['trailhead', 'hut', 'summit'].map(spot);
    expect(propertiesOf(checkpointsOverlay([...up, up[1], up[0]], lettering), 'icon')).toEqual([
        'start',
        'hut',
        'summit',
    ]);
});

test('a new fix redraws only the last piece, however long the track', () => {
    const pieces = Array.from({ length: 200 }, () => [...line]);
    const before = trackOverlays([...pieces, line.slice(0, 2)]);
    const after = trackOverlays([...pieces, line]);
    const linesOf = (overlays) =>
        overlays.flatMap(({ data }) => data.features[0].geometry.coordinates);
    expect(linesOf(after.filter((overlay) => !before.includes(overlay)))).toHaveLength(1);
    expect(linesOf(after)).toHaveLength(201);
    expect(after.length).toBeLessThan(10);
});

test('inside a downloaded area the network is left alone, and at its edge saved tiles lie on top', () => {
    const stack = (viewport) =>
        tileOverlays([area], viewport).map(({ tiles, zooms }) => `${tiles} ${zooms}`);
    expect(stack(view(1000, 14))).toEqual(['saved 9,16']);
    expect(stack(view(4000, 12))).toEqual(['saved 9,16', 'online 5,18', 'saved 13,13']);
});

test('a track is far wider than the trail beneath it, and holds little of its red', () => {
    const { paint } = trackOverlays([line])[0].layers[1];
    const redOf = (color) => parseInt(color.slice(1, 3), 16);
    expect(paint['line-width']).toBeGreaterThan(1.5 * STROKES.path.width);
    expect(redOf(paint['line-color'])).toBeLessThan(redOf(mapColors.path) / 2);
});
