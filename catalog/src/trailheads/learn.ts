import type { Mountain } from '@yamashiori/core/catalog/model';
import { addTo, groupBy, remembered } from '../collections';
import type { Draft } from '../courses/draft';
import { indexPoints, metresApart } from '../gazetteer/site';
import type { TrailGraph } from '../graph/trailGraph';
import type { Approach } from './approaches';
import { chancesOf, fitChoices } from './choiceModel';
import { hasTransit, isOnPublicRoad, type Start } from './starts';

/** A car park, its bus stop and the foot of the trail are one trailhead. */
export const SAME_START_M = 200;

export interface WeighedApproach extends Approach {
    chance: number;
}

/** Learns from known courses what marks a real start. The result weighs any mountain's approaches. */
export function learnTrailheads(
    graph: TrailGraph,
    known: readonly Draft[],
    approachesOf: (mountain: Mountain) => Approach[]
) {
    const usesNear = indexPoints(
        known.flatMap(({ start, end, mountain }) =>
            [start, end].map(({ lon, lat }) => ({ lon, lat, mountain }))
        )
    );
    const usesOf = remembered((start: Start) => usesNear(start, SAME_START_M));
    const mountainsByNode = new Map<number, Mountain[]>();
    for (const { walk, mountain } of known.filter(({ start, end }) => start === end))
        for (const arc of walk) addTo(mountainsByNode, graph.network.arcHead[arc], mountain);

    const startsOtherCourse = (start: Start, mountain: Mountain) =>
        usesOf(start).some((use) => use.mountain !== mountain);
    /** Whether another mountain's known course walks past `start` instead of beginning there. */
    const isWalkedPast = (start: Start, mountain: Mountain) =>
        !startsOtherCourse(start, mountain) &&
        (mountainsByNode.get(start.node) ?? []).some((other) => other !== mountain);
    const isBehindTrailhead = (start: Start, mountain: Mountain) =>
        isWalkedPast(start, mountain) &&
        !isOnPublicRoad(start) &&
        !hasTransit(start) &&
        !start.signs.parking;

    const optionsOf = (mountain: Mountain, approaches: Approach[]) =>
        approaches.map(({ start, traits }) =>
            Float64Array.of(
                ...traits,
                Number(startsOtherCourse(start, mountain)),
                Number(isWalkedPast(start, mountain))
            )
        );

    const weights = fitChoices(
        [...groupBy(known, (course) => course.mountain)].flatMap(([mountain, own]) => {
            const approaches = approachesOf(mountain);
            const chosen = [...new Set(own.map(({ start }) => start))]
                .map((used) =>
                    approaches.flatMap(({ start }, i) =>
                        metresApart(start, used) <= SAME_START_M ? i : []
                    )
                )
                .filter((alike) => alike.length > 0);
            return chosen.length > 0 ? { options: optionsOf(mountain, approaches), chosen } : [];
        })
    );

    return (mountain: Mountain): WeighedApproach[] => {
        const approaches = approachesOf(mountain).filter(
            ({ start }) => !isBehindTrailhead(start, mountain)
        );
        const chances = chancesOf(weights, optionsOf(mountain, approaches));
        return approaches.map((approach, i) => ({ ...approach, chance: chances[i] }));
    };
}
