import type { Mountain } from '@yamashiori/core/catalog/model';
import { lngLatOf } from '@yamashiori/core/geo/point';
import type { Snapper } from '@yamashiori/core/network/snap';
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
    node: number | undefined;
}

/** A start that could be a route's end. Less doubt is better. */
export interface PossibleEnd {
    start: Start;
    named: boolean;
    doubt: number;
}

const HEIGHT_OFF_M = { named: 50, unnamed: 25 };
/** A map label stands beside what it names. */
const reachOf = ({ kind }: Pick<Site, 'kind'>) =>
    kind === 'hamlet' || kind === 'label' ? 700 : 300;

export const spanOf = ({ km, shape }: PublishedRoute) =>
    Math.min(25_000, km * (shape === 'traverse' ? 900 : 500) + 500);

export function cluesOf(
    { graph, sitesNear }: Country,
    snapper: Snapper,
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
        const spots = sites
            .filter(({ folded }) => [name, `${name}岳`, `${name}山`].includes(folded))
            .map(({ thing }) => thing);
        const wayIds = new Set([
            ...spots.flatMap((spot) =>
                snapper.within(lngLatOf(spot), 150).map(({ segment }) => segment.id)
            ),
            ...trails.filter(({ folded }) => folded.includes(name)).map(({ thing }) => thing.id),
        ]);
        return wayIds.size > 0
            ? { wayIds, node: spots.map(graph.nodeOf).find((node) => node !== undefined) }
            : [];
    });
}

interface EndSought {
    name: string;
    eleM: number;
    /** Named things around the mountain. */
    landmarks: readonly (Located & Pick<Site, 'kind' | 'name'>)[];
    /** The nodes from which the summit can be reached in time, nearest first. */
    inReach: readonly number[];
}

/** Starts at the published height: those beside something of the published name if there are any. */
export function possibleEnds(
    { graph, starts }: Country,
    { name, eleM, landmarks, inReach }: EndSought
): PossibleEnd[] {
    const stem = stemOf(name);
    const namesakes = landmarks.filter((site) => {
        const other = site.name && stem.length > 1 ? stemOf(site.name) : '';
        return (
            other.length > 1 &&
            site.kind !== 'summit' &&
            (other.includes(stem) || (other.length > 2 && stem.includes(other)))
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
    const likely = ends.filter(
        ({ start, named, away }) =>
            named || (offM(start.node) <= HEIGHT_OFF_M.unnamed && (!isPlaced || away <= 4))
    );
    return sortedBy(likely.slice(0, 150), (end) => end.doubt);
}
