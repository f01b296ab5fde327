import { isKana, toRomaji } from 'wanakana';
import type { Mountain } from '../catalog/model';
import type { WrittenMountains } from '../formats/found';
import { metresBetween } from '../geo/point';
import { foldName } from '../search/fold';
import {
    heightIn,
    saysTurnedBack,
    writtenName,
    writtenNames,
    type WrittenName,
} from './writtenNames';

/** A name from a logbook. It is either settled, or open with candidates, or not in the catalog. */
export interface NamedMountain {
    name: string;
    /** The cell says more than the name: a route, a height, a reason for turning back. */
    hasAside: boolean;
    summited: boolean;
    settled: Mountain | null;
    /** The one famous bearer of an open name. It is taken unless the hiker chooses another. */
    presumed: Mountain | null;
    /** Best known first. */
    candidates: Mountain[];
}

interface Lookup {
    /** The mountains that go by a name, best known first. */
    namesakesOf(name: string): Promise<Mountain[]>;
    /** A prefecture's name in Latin letters. */
    romanise(prefecture: string): string | undefined;
}

/** Old maps and signposts differ from the survey by a few metres. */
const SAME_HEIGHT_M = 15;
const OTHER_HEIGHT_M = 100;
const SAME_HIKE_M = 10_000;
const MOST_NAMES_IN_A_CELL = 100;
/** Tokyo's 雲取山 has twelve times the fame of Kyoto's; 御嶽山 has six times that of Tokyo's 御岳山. */
const FAR_BETTER_KNOWN = 8;

/** Fuji, Mt. Fuji and Fuji-san are one name; so are Yari and Yarigatake. */
const latinStem = (folded: string) => folded.replace(/(san|zan|yama|(ga)?[td]ake)$/, '');

/** The survey reads 間ノ岳 as Ainotake, and hikers as Ainodake. */
const spelling = (name: string) => foldName(name).replace(/dake$/, 'take');

export function goesBy({ name, reading, romaji, aliases }: Mountain, written: string): boolean {
    const wanted = spelling(written);
    return [name, reading ?? '', romaji ?? '', ...aliases]
        .map(writtenName)
        .flatMap((own) => (own.aside ? [own.text, own.name, own.aside] : own.text))
        .flatMap((own) => (isKana(own) ? [own, toRomaji(own)] : own))
        .map(spelling)
        .some(
            (own) =>
                own && (own === wanted || latinStem(own) === wanted || own === latinStem(wanted))
        );
}

function liesIn({ prefectures }: Mountain, region: string, { romanise }: Lookup): boolean {
    // 東京都 must not be taken for 京都.
    const text = foldName(region).replace('東京都', '東京');
    return prefectures.some((prefecture) =>
        [prefecture.replace(/[都府県]$/, ''), romanise(prefecture)].some(
            (name) => name && text.includes(foldName(name))
        )
    );
}

const ownNames = ({ name, reading, romaji }: Mountain) =>
    [name, reading ?? name, romaji ?? name].map(foldName);

const areNeighbours = (a: Mountain, b: Mountain) =>
    metresBetween(a.lon, a.lat, b.lon, b.lat) < SAME_HIKE_M;

const isKnown = ({ candidates }: NamedMountain) => candidates.length > 0;

/** No rival is a bearer known by another name (桜島 has a 北岳), or a lesser top nearby (西農鳥岳). */
function famousBearer(name: string, candidates: Mountain[]): Mountain | null {
    const stem = latinStem(foldName(name));
    const [best, ...others] = candidates.filter((one) =>
        ownNames(one).some((own) => own.includes(stem))
    );
    const rival = others.find((other) => !areNeighbours(best, other));
    return best?.listIds.length && best.fame >= FAR_BETTER_KNOWN * (rival?.fame ?? 0) ? best : null;
}

async function identify(
    entry: WrittenName,
    row: Omit<WrittenMountains, 'summited'> & { summited: boolean; isAlone: boolean },
    lookup: Lookup
): Promise<NamedMountain> {
    const asWritten = await lookup.namesakesOf(entry.text);
    let candidates = asWritten.length > 0 ? asWritten : await lookup.namesakesOf(entry.name);
    // Some catalog names contain brackets, such as 八ヶ岳（赤岳）.
    const isCatalogName = candidates.some((mountain) => mountain.name === entry.text);
    const hasAside = candidates.length > asWritten.length && !isCatalogName;
    const name = hasAside ? entry.name : entry.text;

    const ownHeightM = heightIn(entry.aside);
    const apartM = ({ elevationM }: Mountain) =>
        Math.abs(elevationM - (ownHeightM ?? row.heightM ?? NaN));
    const clues = [
        (mountain: Mountain) => row.ids.includes(mountain.id),
        (mountain: Mountain) => apartM(mountain) <= SAME_HEIGHT_M,
        ...[row.region, entry.aside]
            .filter(Boolean)
            .map((region) => (mountain: Mountain) => liesIn(mountain, region, lookup)),
        (mountain: Mountain) => mountain.listIds.length > 0 && apartM(mountain) <= 1,
    ];
    for (const clue of clues) if (candidates.some(clue)) candidates = candidates.filter(clue);

    // With quite another height, it may be a namesake that the catalog lacks.
    const hasOtherHeight = (mountain: Mountain) =>
        (row.isAlone || ownHeightM !== null) && apartM(mountain) > OTHER_HEIGHT_M;
    const famous = famousBearer(name, candidates);
    const fitsRow =
        famous && !hasOtherHeight(famous) && (!row.region || liesIn(famous, row.region, lookup));
    return {
        name,
        hasAside,
        summited: row.summited && !saysTurnedBack(entry.aside),
        settled: candidates.length === 1 && !hasOtherHeight(candidates[0]) ? candidates[0] : null,
        presumed: fitsRow ? famous : null,
        candidates,
    };
}

function settleByNeighbours(named: NamedMountain[]): void {
    const anchors = named.map(({ settled, presumed }) => settled ?? presumed);
    named.forEach((open, index) => {
        if (open.settled) return;
        const near = open.candidates.filter((one) =>
            anchors.some((anchor, at) => anchor && at !== index && areNeighbours(one, anchor))
        );
        if (!open.presumed) open.settled = near.length === 1 ? near[0] : null;
        else if (near.includes(open.presumed)) open.settled = open.presumed;
        else if (near.length > 0) open.presumed = null;
    });
}

/** 八ヶ岳（硫黄岳） and 白峰三山（北岳・間ノ岳） name a range, then the tops that were climbed in it. */
function topsOf(head: NamedMountain, inBrackets: NamedMountain[]): NamedMountain[] {
    if (inBrackets.length === 0 || !inBrackets.every(isKnown)) return [head];
    settleByNeighbours([head, ...inBrackets]);
    const mountain = head.settled ?? head.presumed;
    const isRange = mountain && !ownNames(mountain).includes(foldName(head.name));
    const tops = inBrackets.map((top) => ({ ...top, hasAside: true }));
    if (tops.length > 1) return isKnown(head) && !isRange ? [head, ...tops] : tops;
    return isRange && tops[0].candidates.some((top) => areNeighbours(top, mountain))
        ? tops
        : [head];
}

/**
 * The mountains that a logbook's cell names. An id, a height, a prefecture or a neighbour in the
 * same cell settles a shared name; fame only makes it presumed.
 */
export async function identifyMountains(
    written: WrittenMountains,
    lookup: Lookup
): Promise<NamedMountain[]> {
    async function identifyAll(entries: WrittenName[]) {
        const named: NamedMountain[] = [];
        for (const [index, entry] of entries.entries()) {
            const summited = written.summited[index] ?? written.summited[0];
            const row = { ...written, summited, isAlone: false };
            const head = await identify(entry, { ...row, isAlone: entries.length === 1 }, lookup);
            const inner = isKnown(head) && !head.hasAside ? [] : writtenNames(entry.aside);
            const inBrackets = await Promise.all(inner.map((one) => identify(one, row, lookup)));
            named.push(...topsOf(head, inBrackets));
        }
        return named;
    }

    const entries = writtenNames(written.text);
    const isList =
        entries.length > 1 &&
        entries.length <= MOST_NAMES_IN_A_CELL &&
        (await lookup.namesakesOf(written.text)).length === 0;
    const listed = isList ? await identifyAll(entries) : [];
    const named =
        listed.some(isKnown) || listed.length === written.summited.length
            ? listed
            : await identifyAll(entries.length === 1 ? entries : [writtenName(written.text)]);
    settleByNeighbours(named);
    return written.isTitle ? named.filter(isKnown) : named;
}
