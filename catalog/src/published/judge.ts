import { sortedBy } from '../collections';
import type { Located } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import { gainOf, likeness, metresOf, minutesOf } from '../graph/walk';
import type { PublishedRoute } from '../sources/tables';
import type { Clue } from './clues';
import type { Option } from './options';
import { hasArbitraryEnd, isPadded } from './plausibility';

/** A walk has to agree more closely when no name on the map bears it out. */
const LENGTH_OFF = { borneOut: 0.15, guessed: 0.12 };
/** The tables round lengths to 100 m. */
const ROUNDING_M = 100;
const GAIN_OFF = { borneOut: 0.35, guessed: 0.25 };
const TIME_OFF = Math.log(1.8);
/** A different walk that fits nearly as well means that we cannot tell which one is meant. */
const RIVAL = { likeness: 0.5, misfit: 0.5 };

/** How badly a walk fits what was published; null if it cannot be the route. */
function misfitOf(
    graph: TrailGraph,
    route: PublishedRoute,
    clues: readonly Clue[],
    option: Option
) {
    const { walk, from, to, detour } = option;
    const trust =
        from.named && to.named && (detour <= 0.1 || clues.length > 0) ? 'borneOut' : 'guessed';
    const lengthM = metresOf(graph, walk);
    const lengthOff = Math.abs(lengthM / (route.km * 1000) - 1);
    if (lengthOff > Math.max(LENGTH_OFF[trust], ROUNDING_M / lengthM)) return null;
    if (route.shape === 'traverse' && !(from.named && to.named) && detour > 0.1) return null;

    const met = clues
        .map(({ wayIds }) => walk.findIndex((arc) => wayIds.has(arc >> 1)))
        .filter((step) => step >= 0);
    const missed = clues.length - met.length;
    if (missed > clues.length / 3) return null;

    const gainOff = Math.abs(Math.log((gainOf(graph, walk) + 100) / (route.gain_m + 100)));
    const timeOff = Math.abs(Math.log(minutesOf(graph, walk) / (route.hours * 60)));
    if (gainOff > GAIN_OFF[trust] || timeOff > TIME_OFF) return null;

    const outOfOrder = met.filter((step, i) => step < met[i - 1]).length;
    const unlikely =
        metresOf(graph, walk, (way) => way.kind === 'paved' || way.mappedBy === 'gsi') / lengthM;
    return (
        lengthOff * 12 +
        gainOff * 6 +
        missed * 3 +
        outOfOrder * 0.3 +
        detour * 4 +
        unlikely * 2 +
        (from.doubt + to.doubt) / 2
    );
}

/** The option that the route is, if one agrees with it and no other does as well. */
export function bestOption(
    graph: TrailGraph,
    route: PublishedRoute,
    clues: readonly Clue[],
    options: readonly Option[],
    otherTrailheads: readonly Located[]
): Option | null {
    const fitting = options.flatMap((option) => {
        const misfit = misfitOf(graph, route, clues, option);
        return misfit === null || isPadded(graph, option) ? [] : { ...option, misfit };
    });
    const [best, ...others] = sortedBy(fitting, ({ misfit }) => misfit);
    const hasRival = others.some(
        ({ walk, misfit }) =>
            misfit - best.misfit < RIVAL.misfit && likeness(graph, walk, best.walk) < RIVAL.likeness
    );
    return best && !hasRival && !hasArbitraryEnd(graph, best, otherTrailheads) ? best : null;
}
