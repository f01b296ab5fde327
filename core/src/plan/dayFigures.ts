import type { Course } from '../course/model';
import { cumulativeM } from '../geo/line';
import type { Position } from '../geo/point';
import { sumClimb } from '../track/climb';

function measure(line: readonly Position[]) {
    const climb = sumClimb(line.map((position) => position[2]));
    return { distanceM: cumulativeM(line)[line.length - 1], gainM: 0, lossM: 0, ...climb };
}

/**
 * The share of a course's own figures that lies between two checkpoints, so that the days of a
 * plan add up to its course even where a prefecture published the totals.
 */
export function figuresBetween(course: Course, firstIndex: number, lastIndex: number) {
    const [before, through, whole] = [firstIndex, lastIndex, course.checkpoints.length - 1].map(
        (index) => measure(course.line.slice(0, course.checkpoints[index].lineIndex + 1))
    );
    const share = (figure: keyof typeof whole) => {
        const total = course[figure];
        return total && (total * (through[figure] - before[figure])) / (whole[figure] || 1);
    };
    return { distanceM: share('distanceM'), gainM: share('gainM'), lossM: share('lossM') };
}
