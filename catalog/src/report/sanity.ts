import { cumulativeM } from '@yamashiori/core/geo/line';
import type { BuiltCourse } from '../courses/listing';
import type { TrailGraph } from '../graph/trailGraph';
import { isDetour, likeness, metresOf } from '../graph/walk';
import type { Way } from '../graph/way';

const MAX_STROLL_M = 1000;
const MAX_PAVED_M = 12_000;
const MIN_DUPLICATE_LIKENESS = 0.9;
const CLIFF = { minRunM: 80, minSlope: 0.9 };

function hasUnmarkedCliff({ kind, expert, line }: Way): boolean {
    if (kind !== 'path' || expert) return false;
    const alongM = cumulativeM(line);
    return line.some((from, i) => {
        const j = alongM.findIndex((metres) => metres >= alongM[i] + CLIFF.minRunM);
        const riseM = Math.abs((line[j]?.[2] ?? NaN) - (from[2] ?? NaN));
        return riseM > (alongM[j] - alongM[i]) * CLIFF.minSlope;
    });
}

function isDuplicate(
    graph: TrailGraph,
    course: BuiltCourse,
    list: readonly BuiltCourse[]
): boolean {
    return list
        .slice(0, list.indexOf(course))
        .filter(({ listed }) => listed.shape === course.listed.shape && listed.shape !== 'traverse')
        .some(({ walk }) => likeness(graph, walk, course.walk) >= MIN_DUPLICATE_LIKENESS);
}

type Check = (graph: TrailGraph, course: BuiltCourse, list: readonly BuiltCourse[]) => boolean;

const CHECKS: Record<string, Check> = {
    Detour: (graph, { walk }) => isDetour(graph, walk),
    'Stroll listed before a climb': (_graph, { listed }, list) =>
        listed.rank === 1 &&
        listed.distanceM < MAX_STROLL_M &&
        list.some((other) => other.listed.distanceM >= MAX_STROLL_M),
    'Long paved walk': (graph, { walk }) =>
        metresOf(graph, walk, ({ kind }) => kind === 'paved') > MAX_PAVED_M,
    'Unnamed start': (_graph, { listed }) => listed.startName === null,
    'Near-duplicate': isDuplicate,
    'Very steep and unmarked': (graph, { listed, walk }) =>
        !listed.expert && walk.some((arc) => hasUnmarkedCliff(graph.ways[arc >> 1])),
};

/** For each check, the featured courses that deserve a review, best-known mountain first. */
export function scanCourses(graph: TrailGraph, lists: readonly (readonly BuiltCourse[])[]) {
    return Object.entries(CHECKS).map(([label, check]) => ({
        label,
        courses: lists.flatMap((list) =>
            list.filter((course) => course.listed.featured && check(graph, course, list))
        ),
    }));
}
