import type { Mountain } from '@yamashiori/core/catalog/model';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { foldName } from '@yamashiori/core/search/fold';
import { sortedBy } from '../collections';
import type { Country } from '../country';
import { metresApart, type Located, type Site } from '../gazetteer/site';
import { isFootpath } from '../graph/way';
import type { PublishedRoute } from '../sources/tables';
import { amenityOf, type Start } from '../trailheads/starts';
import { namesOnTheWay, stemOf } from './wording';

/** A name in a route's title that the map knows: the route has to touch one of these ways. */
export interface Clue {
    wayIds: ReadonlySet<number>;
    /** The node of the named site. */
    node: number | undefined;
    /** A node on the named trail. */
    trailNode: number | undefined;
}

/** A start that could be a route's end. Less doubt is better. */
export interface PossibleEnd {
    start: Start;
    named: boolean;
    doubt: number;
}

/** Titles abbreviate: 涸沢 for 涸沢ヒュッテ, 北穂 for 北穂高岳. Earlier suffixes take priority. */
const NAME_SUFFIXES = ['', '岳', '山', '高岳', '小屋', 'ヒュッテ'].map(foldName);
/** An unconfirmed end may be at most this far from the places that carry its name. */
const MAX_NAMESAKE_M = 5000;
const VALLEY_LABEL_RADIUS_M = 400;
const HEIGHT_OFF_M = { named: 50, unnamed: 25 };
/** A map label stands beside what it names. */
const reachOf = ({ kind }: Pick<Site, 'kind'>) =>
    kind === 'hamlet' || kind === 'label' ? 700 : 300;

export const spanOf = ({ km, shape }: PublishedRoute) =>
    Math.min(35_000, km * (shape === 'traverse' ? 900 : 500) + 500);

export function cluesOf(
    { graph, snapper, sitesNear }: Country,
    route: PublishedRoute,
    mountain: Mountain
): Clue[] {
    const ownNames = [mountain.name, ...mountain.aliases].map(foldName);
    const names = namesOnTheWay(route).filter((name) => !ownNames.includes(name));
    if (names.length === 0) return [];
    const withNames = <Thing extends { name: string | null }>(things: Thing[]) =>
        things.flatMap((thing) => (thing.name ? { thing, folded: foldName(thing.name) } : []));
    const sites = withNames(
        sitesNear(mountain, spanOf(route)).filter(
            ({ kind }) => !['hamlet', 'label', 'bus'].includes(kind)
        )
    );
    const valleys = withNames(
        sitesNear(mountain, spanOf(route)).filter(
            ({ kind, name }) => kind === 'label' && /[沢谷平]$/.test(name ?? '')
        )
    );
    const trails = withNames(
        snapper
            .within(
                lngLatOf(mountain),
                spanOf(route),
                (way) => isFootpath(way) && (way.hazardName ?? graph.ways[way.id].name) !== null
            )
            .map(({ segment: { id, hazardName } }) => ({
                id,
                name: `${hazardName ?? ''}${graph.ways[id].name ?? ''}`,
            }))
    );
    return names.flatMap((name) => {
        const spots = NAME_SUFFIXES.flatMap((suffix) =>
            sites.filter(({ folded }) => folded === name + suffix).map(({ thing }) => thing)
        );
        const valley = valleys.find(({ folded }) => folded === name)?.thing;
        const valleyTrails = valley ? snapper.within(lngLatOf(valley), VALLEY_LABEL_RADIUS_M) : [];
        const trailIds = [
            ...trails.filter(({ folded }) => folded.includes(name)).map(({ thing }) => thing.id),
            ...valleyTrails.map(({ segment }) => segment.id),
        ];
        const trailNode =
            trailIds.length > 0
                ? graph.network.arcHead[2 * trailIds[trailIds.length >> 1]]
                : undefined;
        const wayIds = new Set([
            ...spots.flatMap((spot) =>
                snapper.within(lngLatOf(spot), 150).map(({ segment }) => segment.id)
            ),
            ...trailIds,
        ]);
        return wayIds.size > 0
            ? {
                  wayIds,
                  node: spots.map(graph.nodeOf).find((node) => node !== undefined),
                  trailNode,
              }
            : [];
    });
}

interface EndSought {
    /** The name in the route's row, then the one in its title. */
    names: readonly string[];
    eleM: number;
    /** Named things around the mountain. */
    landmarks: readonly (Located & Pick<Site, 'kind' | 'name'>)[];
    /** The nodes from which the summit can be reached in time, nearest first. */
    inReach: readonly number[];
    /** Whether a point lies in the publisher's prefecture. */
    isInRegion(point: Located): boolean;
}

/** Starts at the published height: those beside something of the published name if there are any. */
export function possibleEnds(
    { graph, starts }: Country,
    { names, eleM, landmarks, inReach, isInRegion }: EndSought
): PossibleEnd[] {
    const stems = names.map(stemOf).filter((stem) => stem.length > 1);
    const namesakes = landmarks.filter((site) => {
        const other = site.name ? stemOf(site.name) : '';
        return (
            other.length > 1 &&
            site.kind !== 'summit' &&
            stems.some((stem) => other.includes(stem) || (other.length > 2 && stem.includes(other)))
        );
    });
    const ownNodes = new Set(namesakes.map(graph.nodeOf));
    const offM = (node: number) => Math.abs((graph.positionOf(node)[2] ?? Infinity) - eleM);
    const ends = inReach
        .filter(
            (node) => (starts.has(node) || ownNodes.has(node)) && offM(node) <= HEIGHT_OFF_M.named
        )
        .map((node) => {
            const start = starts.at(node);
            const away = Math.min(
                ...namesakes.map((site) => metresApart(site, start) / reachOf(site))
            );
            return {
                start,
                named: away <= 1,
                away,
                doubt: offM(node) / 20 + Math.min(away, 2) - amenityOf(start) / 2,
            };
        });
    const isPlaced = ends.some((end) => end.named);
    const isStation = names[0].endsWith('駅');
    const likely = ends.filter(({ start, named, away }) => {
        if (named) return true;
        if (isStation || (isPlaced && away > 4)) return false;
        if (
            namesakes.length > 0 &&
            namesakes.every((site) => metresApart(site, start) > MAX_NAMESAKE_M)
        )
            return false;
        return offM(start.node) <= HEIGHT_OFF_M.unnamed && isInRegion(start);
    });
    return sortedBy(likely.slice(0, 150), (end) => end.doubt);
}
