import { assembleCourse } from '@yamashiori/core/course/assemble';
import { landmarkOfPlace } from '@yamashiori/core/course/landmark';
import { courseSummarySchema, type ListedCourse } from '@yamashiori/core/course/model';
import { createHash } from 'node:crypto';
import { groupBy, leastBy } from '../collections';
import type { Country } from '../country';
import { isPopular } from '../gazetteer/mountains';
import { metresOf, pathOfWalk, wayIdsOf, type Walk } from '../graph/walk';
import { isFootpath } from '../graph/way';
import { publisherOf } from '../published/wording';
import type { Trailhead } from '../trailheads/naming';
import type { Start } from '../trailheads/starts';
import type { RankedDraft } from './draft';

export interface BuiltCourse {
    listed: ListedCourse;
    walk: Walk;
}

const ROUTE_NAME = /^[^\s(/]{2,10}(尾根|コース|ルート|新道|参道|古道)$|^\d号路$/;
/** A found course is the usual one of its mountain if it is at least this likely. */
const USUAL_CHANCE = 0.35;

/** The named trail that a walk mostly follows. */
function trailNameOf({ graph }: Country, walk: Walk): string | null {
    const named = [
        ...groupBy(walk, (arc) =>
            isFootpath(graph.ways[arc >> 1]) ? graph.ways[arc >> 1].name : null
        ),
    ];
    const longest = leastBy(
        named.filter(([name]) => name && ROUTE_NAME.test(name)),
        ([, arcs]) => -metresOf(graph, arcs)
    );
    return longest && metresOf(graph, longest[1]) > metresOf(graph, walk) * 0.4 ? longest[0] : null;
}

/** A trail, summit, hut or pass on the part of a walk that the others do not share. */
function distinctionOf(country: Country, walk: Walk, others: readonly Walk[]): string | null {
    const { graph, sitesNear } = country;
    const shared = wayIdsOf(others.flat());
    const namesAlong = (arcs: Walk) =>
        arcs.flatMap((arc) => {
            const [lon, lat] = graph.positionOf(graph.network.arcHead[arc]);
            return sitesNear({ lon, lat }, 60).flatMap(({ kind, name }) =>
                name && ['summit', 'hut', 'pass'].includes(kind) ? name : []
            );
        });
    const own = walk.filter((arc) => !shared.has(arc >> 1));
    const common = namesAlong(others.flat());
    return (
        trailNameOf(country, own) ?? namesAlong(own).find((name) => !common.includes(name)) ?? null
    );
}

/** Names and measures one mountain's courses. A found one that no name tells apart is dropped. */
export function listCourses(
    country: Country,
    drafts: readonly RankedDraft[],
    trailheadAt: (start: Start) => Trailhead
): BuiltCourse[] {
    const built: BuiltCourse[] = [];
    const inOrder = [
        ...drafts.filter((draft) => draft.featured),
        ...drafts.filter((draft) => !draft.featured),
    ];
    for (const draft of inOrder) {
        const { mountain, walk, published, origin } = draft;
        const [start, end] = [trailheadAt(draft.start), trailheadAt(draft.end)];
        const namesakes = built.filter(
            ({ listed }) =>
                listed.startName === start.place.name && listed.endName === end.place.name
        );
        const via =
            draft.via ??
            (namesakes.length > 0
                ? distinctionOf(
                      country,
                      walk,
                      namesakes.map((other) => other.walk)
                  )
                : trailNameOf(country, walk));
        const isIndistinct = namesakes.some(
            ({ listed }) => listed.shape === 'round-trip' && (!via || listed.via === via)
        );
        if (origin === 'found' && (isIndistinct || (!start.place.name && built.length > 0)))
            continue;

        const isUsual =
            isPopular(mountain) &&
            built.length === 0 &&
            !start.vague &&
            (draft.chance ?? 0) >= USUAL_CHANCE;
        const path = pathOfWalk(country.graph, walk);
        const course = assembleCourse({
            id: `${mountain.id}-${createHash('sha1').update(path.line.join()).digest('hex').slice(0, 6)}`,
            source: origin !== 'found' || isUsual ? 'standard' : 'generated',
            mountainId: mountain.id,
            title: mountain.name,
            titleRomaji: mountain.romaji,
            via,
            difficulty: published?.difficulty,
            publisher: published && publisherOf(published),
            publishedMinutes: published && published.hours * 60,
            path,
            landmarks: [],
            start: landmarkOfPlace(start.place),
            end: landmarkOfPlace(end.place),
        });
        if (built.some(({ listed }) => listed.id === course.id)) continue;
        built.push({
            walk,
            listed: {
                ...courseSummarySchema.parse(course),
                rank: built.length + 1,
                featured: draft.featured,
            },
        });
    }
    return built;
}
