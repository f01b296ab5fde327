import { encode } from '@mapbox/polyline';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { SKIES } from '../../core/src/weather/model';
import { OUTLINE_DECIMALS, type Area, type Station } from '../src/area/interfaces/area.type';
import { currentStationCode } from '../src/area/stationCodes';

type Table<Row> = Record<string, Row>;
type Names = Table<{ name: string; enName: string }>;

const folder = resolve(process.env.INIT_CWD ?? '.', process.argv[2] ?? '.');
const read = <Content>(name: string) =>
    JSON.parse(readFileSync(join(folder, name), 'utf8')) as Content;
const write = (path: string, content: unknown) =>
    writeFileSync(join(__dirname, '../src', path), `${JSON.stringify(content, null, 1)}\n`);

const outlines =
    read<FeatureCollection<Polygon | MultiPolygon, { code: string; office: string }>>(
        'class10s.geojson'
    );
const names = read<{ offices: Names; class10s: Names }>('area.json');
const stations =
    read<
        Table<
            | { lat: number[]; lon: number[]; alt: number; kjName: string; enName: string }
            | undefined
        >
    >('amedastable.json');
const areaStations = read<Table<{ class10: string; amedas: string[] }[]>>('forecast_area.json');
const weeklyAreas = read<Table<string[]>>('week_area05.json');
const weeklyStations = read<Table<{ week: string; amedas: string }[]>>('week_area.json');

/** Empty for a station that has closed. */
function station(listedCode: string): Station[] {
    const code = currentStationCode(listedCode);
    const row = stations[code];
    if (!row) return [];
    const degrees = ([whole, minutes]: number[]) => Number((whole + minutes / 60).toFixed(4));
    return [
        {
            code,
            name: { ja: row.kjName, en: row.enName },
            lat: degrees(row.lat),
            lon: degrees(row.lon),
            elevationM: row.alt,
        },
    ];
}

const areas = outlines.features.map(({ properties: { code, office }, geometry }): Area => {
    const own = names.class10s[code];
    const parent = names.offices[office];
    const needsParent = /[都府県]$/.test(parent.name) && own.name !== parent.name;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return {
        code,
        name: needsParent
            ? { ja: `${parent.name} ${own.name}`, en: `${parent.enName}, ${own.enName}` }
            : { ja: own.name, en: own.enName },
        stations: areaStations[office]
            .filter(({ class10 }) => class10 === code)
            .flatMap(({ amedas }) => amedas.flatMap(station)),
        weekly: weeklyAreas[code].map((week) => {
            // A whole-prefecture area that the table leaves out uses the office's first station.
            const { amedas } =
                weeklyStations[office].find((row) => row.week === week) ??
                weeklyStations[office][0];
            return { code: week, station: station(amedas)[0] };
        }),
        outline: polygons.map((rings) =>
            rings.map((ring) => encode(ring as [number, number][], OUTLINE_DECIMALS))
        ),
    };
});

const weatherCodes = Object.entries(read<Table<string[]>>('telops.json')).map(
    ([code, [, , group, ja, en]]) => [
        code,
        {
            sky: SKIES[Number(group[0]) - 1],
            summary: { ja, en: en[0] + en.slice(1).toLowerCase() },
        },
    ]
);

write('area/areas.generated.json', areas);
write('weather/codes.generated.json', Object.fromEntries(weatherCodes));
