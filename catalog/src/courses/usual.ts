import type { Country } from '../country';
import type { Wayfinder, Wayfinders } from '../graph/wayfinder';
import { minutesOf } from '../graph/walk';
import type { UsualCourse } from '../sources/curated';
import type { Draft } from './draft';

/** An ordinary way that takes this many times as long is another course, not this one's bypass. */
const LONGEST_BYPASS = 1.5;

/** Walks the listed usual courses. Also tells which of them the trails do not allow. */
export function walkUsualCourses(
    country: Country,
    finders: Wayfinders,
    listed: readonly UsualCourse[]
) {
    const { graph, starts } = country;
    const mountains = new Map(country.mountains.map((mountain) => [mountain.id, mountain]));
    const usual: Draft[] = [];
    const missing: string[] = [];
    for (const { id, trailhead, route, up, down, finish } of listed) {
        const mountain = mountains.get(id);
        if (!mountain) continue;
        const nodes = [
            ...[trailhead, ...up].map(graph.nodeOf),
            country.topOf(mountain),
            ...[...down, finish ?? trailhead].map(graph.nodeOf),
        ];
        const stops = nodes.filter((node) => node !== undefined);
        const walkWith = (finder: Wayfinder) => {
            if (stops.length < nodes.length) return null;
            if (finish || down.length > 0) return finder.through(stops);
            const climb = finder.through(stops.slice(0, -1));
            return climb?.length ? finder.andBack(climb) : null;
        };
        const [ordinary, direct] = [walkWith(finders.ordinary), walkWith(finders.expert)];
        if (!direct) {
            missing.push(`${mountain.name} from ${trailhead.name}`);
            continue;
        }
        const isBypass =
            ordinary && minutesOf(graph, ordinary) <= minutesOf(graph, direct) * LONGEST_BYPASS;
        usual.push({
            origin: 'usual',
            mountain,
            walk: isBypass ? ordinary : direct,
            start: starts.at(stops[0]),
            end: starts.at(stops[stops.length - 1]),
            startName: trailhead.name,
            endName: (finish ?? trailhead).name,
            via: route,
        });
    }
    return { usual, missing };
}
