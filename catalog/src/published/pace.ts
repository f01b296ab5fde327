import {
    exertionOf,
    minutesAt,
    STANDARD_PACE,
    type Exertion,
    type Pace,
} from '@yamashiori/core/course/walkingTime';
import { sumOf } from '../collections';
import type { TrailGraph } from '../graph/trailGraph';
import type { Walk } from '../graph/walk';

const TERMS = Object.keys(STANDARD_PACE) as (keyof Pace)[];
const ROUNDS = 400;

const byTerm = (valueOf: (term: keyof Pace) => number): Pace =>
    TERMS.reduce((pace, term) => ({ ...pace, [term]: valueOf(term) }), STANDARD_PACE);

export function exertionOfWalk({ ways }: TrailGraph, walk: Walk): Exertion {
    const parts = walk.map((arc) =>
        exertionOf(ways[arc >> 1].line, ways[arc >> 1].kind, (arc & 1) === 1)
    );
    return byTerm((term) => sumOf(parts, (part) => part[term]));
}

/** The pace with the least relative error: a gamma regression, by multiplicative updates. */
export function fitPace(timed: readonly { exertion: Exertion; minutes: number }[]): Pace {
    let pace = STANDARD_PACE;
    for (let round = 0; round < ROUNDS; round++) {
        const last = pace;
        const walks = timed.map((walk) => ({ ...walk, estimate: minutesAt(last, walk.exertion) }));
        pace = byTerm((term) => {
            const seen = sumOf(
                walks,
                ({ exertion, minutes, estimate }) => (exertion[term] * minutes) / estimate ** 2
            );
            const expected = sumOf(walks, ({ exertion, estimate }) => exertion[term] / estimate);
            return expected > 0 ? (last[term] * seen) / expected : last[term];
        });
    }
    return pace;
}
