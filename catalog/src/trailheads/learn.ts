import type { Mountain } from '@yamashiori/core/catalog/model';
import { groupBy, remembered } from '../collections';
import type { Draft } from '../courses/draft';
import { indexPoints, metresApart } from '../gazetteer/site';
import type { Approach } from './approaches';
import { chancesOf, fitChoices } from './choiceModel';
import type { Start } from './starts';

/** A car park, its bus stop and the foot of the trail are one trailhead. */
export const SAME_START_M = 200;

export interface WeighedApproach extends Approach {
    chance: number;
}

/** Learns from known courses what marks a real start. The result weighs any mountain's approaches. */
export function learnTrailheads(
    known: readonly Draft[],
    approachesOf: (mountain: Mountain) => Approach[]
) {
    const usesNear = indexPoints(
        known.flatMap(({ start, end, mountain }) =>
            [start, end].map(({ lon, lat }) => ({ lon, lat, mountain }))
        )
    );
    const usesOf = remembered((start: Start) => usesNear(start, SAME_START_M));
    const optionsOf = (mountain: Mountain, approaches: Approach[]) =>
        approaches.map(({ start, traits }) => {
            const servesOthers = usesOf(start).some((use) => use.mountain !== mountain);
            return Float64Array.of(...traits, Number(servesOthers));
        });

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
        const approaches = approachesOf(mountain);
        const chances = chancesOf(weights, optionsOf(mountain, approaches));
        return approaches.map((approach, i) => ({ ...approach, chance: chances[i] }));
    };
}
