import type { Mountain, PeakList } from '@yamashiori/core/catalog/model';
import { foldName } from '@yamashiori/core/search/fold';
import { isHiragana, isKana, toRomaji } from 'wanakana';
import { groupBy, sortedBy, sumOf } from '../collections';
import { isInside, type Curated } from '../sources/curated';
import type { PeakRow, Tables } from '../sources/tables';
import { metresApart } from './site';

/** What being on a list, or notable for a reason, says of how well known a mountain is. */
const FAME: Record<string, number | undefined> = {
    hyakumeizan: 100,
    nihyakumeizan: 60,
    sanbyakumeizan: 45,
    'gsi-1003': 8,
    'wikipedia-article': 7,
    'partial-list': 6,
};
const OTHER_LIST_FAME = 12;

/** Hepburn as signposts write it: one word, with no mark for long vowels. */
function romajiOf(reading: string | null, surveyed: string | null): string | null {
    const spelled =
        reading && isKana(reading) ? toRomaji(reading).replace(/([ou])u|(o)o|[-']/g, '$1$2') : null;
    const word = (surveyed ?? spelled)
        ?.normalize('NFKC')
        .replace(/\s*[(（].*/, '')
        .replaceAll(' ', '')
        .toLowerCase();
    return word ? word[0].toUpperCase() + word.slice(1) : null;
}

/** A list's fuller name (会津駒ヶ岳) replaces the survey's (駒ヶ岳) if its reading is known too. */
function familiarName({ name, reading, romaji, aliases }: PeakRow, listedNames: string[]) {
    const extend = (short: string | null) => (long: string) =>
        short !== null && long.length > short.length && foldName(long).endsWith(foldName(short));
    const fullerNames = listedNames
        .filter(extend(name))
        .filter((listed) => !/[・(（]/.test(listed));
    const fullerReadings = aliases.filter((alias) => isHiragana(alias)).filter(extend(reading));
    return fullerNames.length > 0 && fullerReadings.length === 1
        ? {
              name: fullerNames[0],
              reading: fullerReadings[0],
              romaji: romajiOf(fullerReadings[0], null),
          }
        : { name, reading, romaji: romajiOf(reading ?? name, romaji) };
}

const byId = <Row extends { id: string }>(rows: Row[]) => new Map(rows.map((row) => [row.id, row]));

/** Nearer than this, two tops are one mountain; farther than that, they are namesakes. */
const NEIGHBOUR_M = { least: 1000, most: 15_000 };

/** The survey files a mountain under its best-known neighbour (丸笹山 under 剣山). Hikers do not. */
function withoutBorrowedNames(mountains: readonly Mountain[]): Mountain[] {
    const byName = groupBy(mountains, ({ name }) => foldName(name));
    return mountains.map((mountain) => {
        const borrowed = mountain.aliases.flatMap((alias) => {
            const owner = byName.get(foldName(alias))?.find((other) => {
                const apartM = metresApart(mountain, other);
                return (
                    other.fame > mountain.fame &&
                    apartM > NEIGHBOUR_M.least &&
                    apartM < NEIGHBOUR_M.most
                );
            });
            return owner ? [alias, owner.reading] : [];
        });
        return {
            ...mountain,
            aliases: mountain.aliases.filter((alias) => !borrowed.includes(alias)),
        };
    });
}

/** The size of the "Other" list. */
const MAX_NOTABLE_COUNT = 1500;

/** Clears `notable` after the first `MAX_NOTABLE_COUNT` mountains that have it. */
function limitNotable(byFame: readonly Mountain[]): Mountain[] {
    const retained = new Set(byFame.filter(({ notable }) => notable).slice(0, MAX_NOTABLE_COUNT));
    return byFame.map((mountain) => ({ ...mountain, notable: retained.has(mountain) }));
}

/** Every mountain, best known first. Its courses are counted later. */
export function describeMountains(tables: Tables, curated: Curated): Mountain[] {
    const memberships = groupBy(tables.members, (member) => member.peak_id);
    const reasons = new Map(tables.notable.map((row) => [row.peak_id, row.reasons]));
    const [names, popular] = [byId(curated.names), byId(curated.popular)];
    const [tops, wideSummits] = [byId(curated.tops), byId(curated.wideSummits)];
    const wrongAliases = byId(curated.wrongAliases);

    const mountains = tables.peaks.map((peak): Mountain => {
        const { id, lat, lon } = peak;
        const listed = memberships.get(id) ?? [];
        const listedNames = listed.map((member) => member.listed_name);
        const listIds = [...new Set(listed.map((member) => member.list_id))];
        const { name, reading, romaji } = names.get(id) ?? familiarName(peak, listedNames);
        const others = [
            ...(names.get(id)?.aliases ?? []),
            peak.name,
            ...listedNames,
            ...peak.aliases,
            peak.reading ?? name,
        ];
        const unwanted = [name, reading, ...(wrongAliases.get(id)?.aliases ?? [])];
        const top = tops.get(id);
        const renown = sumOf(
            [...listIds, ...(reasons.get(id) ?? [])],
            (why) => FAME[why] ?? OTHER_LIST_FAME
        );
        return {
            id,
            name,
            reading,
            romaji,
            aliases: [...new Set(others)].filter((other) => !unwanted.includes(other)),
            prefectures: peak.prefecture,
            lat,
            lon,
            elevationM: peak.elevation_m,
            listIds,
            notable: listIds.length === 0 && (reasons.has(id) || popular.has(id)),
            fame: Math.round((renown + (popular.get(id)?.fame ?? 0)) * 100 + peak.elevation_m / 10),
            courseCount: 0,
            hikersTop: top ? { ...top.top, elevationM: top.elevation_m } : null,
            summitRadiusM: wideSummits.get(id)?.radius_m ?? null,
            summitClosed: isInside(curated.closedAreas, peak),
            activeVolcano: isInside(curated.volcanoes, peak),
        };
    });
    return limitNotable(sortedBy(withoutBorrowedNames(mountains), (mountain) => -mountain.fame));
}

export const isPopular = ({ listIds, notable }: Mountain) => listIds.length > 0 || notable;

/** What a search should find a mountain by. 八ヶ岳（赤岳） is 八ヶ岳 first. */
export function searchNamesOf({ name, reading, romaji, aliases }: Mountain): string[] {
    return [name, reading, romaji, ...aliases]
        .flatMap((text) => text?.split(/[（）()]/) ?? [])
        .filter(Boolean);
}

export function describeLists({ lists, members }: Tables): PeakList[] {
    const membersOf = groupBy(members, (member) => member.list_id);
    return lists.map((list) => ({
        id: list.list_id,
        nameJa: list.name_ja,
        nameEn: list.name_en,
        mountainIds: [...new Set(membersOf.get(list.list_id)?.map((member) => member.peak_id))],
    }));
}
