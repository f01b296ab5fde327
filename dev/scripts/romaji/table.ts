import {
    lookUpRomaji,
    splitSuffix,
    type RomajiTable,
} from '@yamashiori/app/src/locales/romaji/lookup';
import { groupBy } from '@yamashiori/catalog/src/collections';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { foldName } from '@yamashiori/core/search/fold';

export interface NamedPoint {
    name: string;
    lat: number;
    lon: number;
}

export interface CatalogPoint extends NamedPoint {
    /** False for a place that no course shows. It adds no stem, which keeps the table small. */
    isUsed: boolean;
}

export interface RomajiSource extends NamedPoint {
    romaji: string;
}

/** A source farther from a place than this describes another place, whose reading may differ. */
const MAX_SOURCE_DISTANCE_M = 5000;

const isNearby = (a: NamedPoint, b: NamedPoint) =>
    distanceM(lngLatOf(a), lngLatOf(b)) <= MAX_SOURCE_DISTANCE_M;

/** Lists `name` and its stems, shortest first: 三伏, 三伏峠, 三伏峠小屋. */
function listStems(name: string): string[] {
    const stem = splitSuffix(name)?.stem;
    return stem ? [...listStems(stem), name] : [name];
}

/** Returns the romaji of `name` according to `source`, which is a source of one of its stems. */
const deriveRomaji = (name: string, source: RomajiSource) =>
    lookUpRomaji({ [source.name]: source.romaji }, name)!;

/** Returns a source if each of the `places` called `name` is near one, and all of those agree. */
function findAgreedSource(name: string, places: NamedPoint[], sources: RomajiSource[]) {
    const sourcesPerPlace = places.map((place) => sources.filter((each) => isNearby(each, place)));
    if (sourcesPerPlace.some((nearby) => nearby.length === 0)) return null;
    const nearbySources = sourcesPerPlace.flat();
    const spellings = new Set(nearbySources.map((source) => foldName(deriveRomaji(name, source))));
    return spellings.size === 1 ? nearbySources[0] : null;
}

/** Builds a table of stems in which `lookUpRomaji` finds each confirmed name among `places`. */
export function buildRomajiTable(places: CatalogPoint[], sources: RomajiSource[]): RomajiTable {
    const sourcesByName = groupBy(sources, ({ name }) => name);
    const table: RomajiTable = {};
    const results: { name: string; romaji: string | null; isUsed: boolean }[] = [];
    for (const [name, samePlaces] of groupBy(places, (place) => place.name)) {
        const isGeneric = lookUpRomaji({}, name) !== null;
        if (isGeneric) continue;
        const stemSources = listStems(name).flatMap((stem) => sourcesByName.get(stem) ?? []);
        const source = findAgreedSource(name, samePlaces, stemSources);
        const isUsed = samePlaces.some((place) => place.isUsed);
        if (source && isUsed) table[source.name] ??= source.romaji;
        results.push({ name, romaji: source && deriveRomaji(name, source), isUsed });
    }

    // Names that share a stem can differ in result. Shorter names go first, because a name's own
    // entry also changes the lookup of each longer name that has it as a stem.
    results.sort((a, b) => a.name.length - b.name.length);
    for (const { name, romaji, isUsed } of results) {
        const derivedRomaji = lookUpRomaji(table, name);
        if (derivedRomaji === romaji) continue;
        if (isUsed) table[name] = romaji;
        else if (derivedRomaji !== null) table[name] = null;
    }
    return table;
}
