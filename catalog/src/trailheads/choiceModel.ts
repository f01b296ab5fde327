import { sumOf } from '../collections';

/** The traits of each option that there was and, for each choice seen, the options that it may be. */
interface Choices {
    options: readonly Float64Array[];
    chosen: readonly (readonly number[])[];
}

const STEPS = 100;
const STEP_SIZE = 0.5;
/** Pulls weights towards zero, so that a rare trait cannot decide much. */
const SHRINKAGE = 2;

function scoreOf(weights: Float64Array, traits: Float64Array): number {
    let score = 0;
    for (let i = 0; i < weights.length; i++) score += weights[i] * traits[i];
    return score;
}

function addScaled(sums: Float64Array, traits: Float64Array, factor: number): void {
    for (let i = 0; i < traits.length; i++) sums[i] += factor * traits[i];
}

/** Each option's chance of being the one chosen. */
export function chancesOf(weights: Float64Array, options: Choices['options']): number[] {
    const odds = options.map((traits) => Math.exp(scoreOf(weights, traits)));
    const total = sumOf(odds, (each) => each);
    return odds.map((each) => each / total);
}

/** Fits a conditional logit by AdaGrad. Weights are rounded, so that every machine gets the same. */
export function fitChoices(examples: readonly Choices[]): Float64Array {
    const weights = new Float64Array(examples[0]?.options[0].length ?? 0);
    const squares = weights.map(() => 1e-9);
    for (let step = 0; step < STEPS; step++) {
        const slope = weights.map((weight) => -SHRINKAGE * weight);
        for (const { options, chosen } of examples) {
            const chances = chancesOf(weights, options);
            const surprise = chances.map((chance) => -chance * chosen.length);
            for (const alike of chosen) {
                const together = sumOf(alike, (option) => chances[option]);
                for (const option of alike) surprise[option] += chances[option] / together;
            }
            options.forEach((traits, option) => addScaled(slope, traits, surprise[option]));
        }
        slope.forEach((rise, i) => {
            squares[i] += rise * rise;
            weights[i] += (STEP_SIZE * rise) / Math.sqrt(squares[i]);
        });
    }
    return weights.map((weight) => Math.round(weight * 1000) / 1000);
}
