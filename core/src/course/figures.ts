import { cumulativeM, indexAtOrBefore, positionAlong, projectOnLine } from '../geo/line';
import { distanceM, type Position } from '../geo/point';
import { sumClimb } from '../track/climb';
import { courseConstant } from './constant';
import type { Course } from './model';

const SAME_PLACE_M = 200;
const SAME_TRAIL_M = 40;
const SAMPLES = 20;
/** The share of the way out that a round trip comes back by. */
const RETRACED = 0.8;

function shapeOf(line: readonly Position[], alongM: Float64Array): Course['shape'] {
    const halfM = alongM[line.length - 1] / 2;
    if (distanceM(line[0], line[line.length - 1]) > Math.min(SAME_PLACE_M, halfM / 2))
        return 'traverse';
    const middle = indexAtOrBefore(alongM, halfM);
    let retraced = 0;
    for (let sample = 0; sample < SAMPLES; sample++) {
        const point = positionAlong(line, alongM, (halfM * (sample + 0.5)) / SAMPLES);
        if (projectOnLine(line, point, middle).distanceM <= SAME_TRAIL_M) retraced++;
    }
    return retraced >= SAMPLES * RETRACED ? 'round-trip' : 'loop';
}

/** Everything about a course that follows from its line, stretches and checkpoints. */
export function figuresOf({
    line,
    stretches,
    checkpoints,
}: Pick<Course, 'line' | 'stretches' | 'checkpoints'>) {
    const alongM = cumulativeM(line);
    const climb = sumClimb(line.map((position) => position[2]));
    const effort = {
        distanceM: Math.round(alongM[line.length - 1]),
        gainM: climb && Math.round(climb.gainM),
        lossM: climb && Math.round(climb.lossM),
        courseTimeMin: checkpoints.reduce((sum, { segMinutes }) => sum + segMinutes, 0),
    };
    return {
        ...effort,
        constant: courseConstant(effort),
        shape: shapeOf(line, alongM),
        expert: stretches.some((stretch) => stretch.expert),
    };
}
