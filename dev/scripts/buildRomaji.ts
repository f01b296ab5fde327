import { lookUpRomaji, type RomajiTable } from '@yamashiori/app/src/locales/romaji/lookup';
import type { Services } from '@yamashiori/app/src/services/createServices';
import type { Mountain } from '@yamashiori/core/catalog/model';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { printJson, runCommand, typedPath, UsageError } from '../cli/runCommand';
import { readRomajiSources } from './romaji/sources';
import { buildRomajiTable, type CatalogPoint } from './romaji/table';

const OUTPUT_PATH = join(__dirname, '../../app/src/locales/romaji/table.generated.ts');
const JAPAN_BOUNDS: LngLatBounds = [122, 20, 154, 46];
/** Most places of these kinds are in towns. One counts as used only if a course ends at it. */
const TRANSPORT_KINDS = ['station', 'bus', 'parking'];

/** Lists each name in the catalog with its position. A course's `via` takes its mountain's. */
async function listCatalogPoints(catalog: Services['catalog'], mountains: Mountain[]) {
    const points: CatalogPoint[] = [];
    const courseEndIds = new Set<string | null>();
    for (const { id, name, lat, lon, courseCount } of mountains) {
        points.push({ name, lat, lon, isUsed: courseCount > 0 });
        for (const { via, startTrailheadId, endTrailheadId } of await catalog.coursesOf(id)) {
            courseEndIds.add(startTrailheadId).add(endTrailheadId);
            for (const viaName of via?.split('・') ?? []) {
                points.push({ name: viaName, lat, lon, isUsed: true });
            }
        }
    }
    for (const { id, kind, name, lat, lon } of await catalog.placesIn(JAPAN_BOUNDS)) {
        const isUsed = courseEndIds.has(id) || !TRANSPORT_KINDS.includes(kind);
        if (name) points.push({ name, lat, lon, isUsed });
    }
    return points;
}

function serializeTable(table: RomajiTable): string {
    const entries = Object.entries(table).map(([name, romaji]) => {
        const key = /^\p{L}[\p{L}\d]*$/u.test(name) ? name : JSON.stringify(name);
        return `${key}:${JSON.stringify(romaji)},`;
    });
    return `// Written by \`npm run romaji -w dev\`. Its sources and licence are those of docs/catalog.md.
export const ROMAJI_TABLE: Record<string, string | null> = {
${entries.sort().join('\n')}
};
`;
}

runCommand(async ({ catalog }, [sourceDirectory]) => {
    if (!sourceDirectory) throw new UsageError('Usage: npm run romaji -w dev -- SOURCE_DIRECTORY');
    const mountains = await catalog.mountains(await catalog.mountainIds('all'));
    const table = buildRomajiTable(await listCatalogPoints(catalog, mountains), [
        ...mountains.flatMap(({ romaji, ...point }) => (romaji ? { ...point, romaji } : [])),
        ...readRomajiSources(typedPath(sourceDirectory)),
    ]);
    // Mountains with one name and different readings (大山: Daisen, Oyama) are keyed by id.
    for (const { id, name, romaji, courseCount } of mountains) {
        if (courseCount > 0 && romaji && lookUpRomaji(table, name) !== romaji) table[id] = romaji;
    }
    const code = serializeTable(table);
    writeFileSync(OUTPUT_PATH, code);
    printJson({ entryCount: Object.keys(table).length, byteCount: Buffer.byteLength(code) });
});
