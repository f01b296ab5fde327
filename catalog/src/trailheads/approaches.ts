import type { Mountain } from '@yamashiori/core/catalog/model';
import { sortedBy } from '../collections';
import type { Country } from '../country';
import { metresOf, minutesOf, type Walk } from '../graph/walk';

import type { Wayfinder, Wayfinders } from '../graph/wayfinder';
import { amenityOf, isRemote, type Start } from './starts';
import { traitsOf } from './traits';

/** One way to climb a mountain, with the numbers that tell how likely hikers are to use it. */
export interface Approach {
    start: Start;
    up: Walk;
    traits: number[];
    /** A usual course of another mountain starts at this very node. */
    isListed: boolean;
}

/** All of the nearest starts are weighed, and beyond them only the well-equipped ones. */
const WEIGHED = { nearest: 120, equipped: 80 };
const LEAST = { lengthM: 250, unpavedM: 150, climbM: 15 };
const MOST_PAVED_M = 6000;

const longestClimbMinutes = ({ elevationM }: Mountain) => Math.min(960, 150 + elevationM * 0.27);

/** The climbs of a mountain. One takes expert ground only if its start has no other way up. */
export function approachesTo(
    country: Country,
    finders: Wayfinders,
    mountain: Mountain
): Approach[] {
    const { graph, starts } = country;
    const top = country.topOf(mountain);
    if (top === undefined) return [];
    const topM = graph.positionOf(top)[2] ?? mountain.elevationM;
    const isListedForOthers = (node: number) =>
        starts.getUsualMountainIds(node).some((id) => id !== mountain.id);
    const seen = new Set<number>();

    const climbs = (finder: Wayfinder) => {
        const { nodes, walkFrom } = finder.towards(top, longestClimbMinutes(mountain));
        const found: Approach[] = [];
        for (const node of nodes.filter(
            (each) => (starts.has(each) || isListedForOthers(each)) && !seen.has(each)
        )) {
            seen.add(node);
            if (found.length >= WEIGHED.nearest + WEIGHED.equipped) continue;
            const start = starts.at(node);

            const isEquipped =
                isListedForOthers(node) ||
                start.signs.isStation ||
                start.signs.isTrailhead ||
                amenityOf(start) >= 1.5;
            if (
                !(topM - start.eleM >= LEAST.climbM) ||
                (found.length >= WEIGHED.nearest && !isEquipped)
            )
                continue;
            if (isRemote(start) && !isListedForOthers(node)) continue;
            const up = walkFrom(node);
            const [lengthM, pavedM] = [
                metresOf(graph, up),
                metresOf(graph, up, (way) => way.kind === 'paved'),
            ];
            if (
                lengthM < LEAST.lengthM ||
                lengthM - pavedM < LEAST.unpavedM ||
                pavedM > MOST_PAVED_M
            )
                continue;
            found.push({
                start,
                up,
                isListed: isListedForOthers(node),
                traits: traitsOf(country, mountain, start, up),
            });
        }
        return found;
    };
    const all = [...climbs(finders.ordinary), ...climbs(finders.expert)];
    return sortedBy(all, ({ up }) => minutesOf(graph, up)).map((approach, quicker) => ({
        ...approach,
        traits: [...approach.traits, Math.log1p(quicker)],
    }));
}
