import { cumulativeM } from '../../geo/line';
import type { Position } from '../../geo/point';
import { linesOf } from '../../track/lines';
import type { Track } from '../../track/model';
import { thinTrack } from '../../track/thin';

const SPACING_M = 8;
/**
 * Half the window over which `measureTrack` averages heights, so that a course is timed on the
 * ascent that it shows and not on the receiver's noise.
 */
const SMOOTHING_M = 100;
/** Heights are known across a gap of up to this length. */
const MAX_HEIGHT_GAP_M = 120;

function withSmoothHeights(line: Position[]): Position[] {
    const alongM = cumulativeM(line);
    const lengthM = alongM[line.length - 1];
    return line.map(([lon, lat, eleM], index) => {
        if (eleM === null) return [lon, lat, null];
        const reachM = Math.min(SMOOTHING_M, alongM[index], lengthM - alongM[index]);
        let first = index;
        while (first > 0 && alongM[index] - alongM[first - 1] <= reachM) first--;
        let sum = 0;
        let count = 0;
        for (let i = first; i < line.length && alongM[i] - alongM[index] <= reachM; i++) {
            const heightM = line[i][2];
            if (heightM === null) continue;
            sum += heightM;
            count++;
        }
        return [lon, lat, Math.round((sum / count) * 10) / 10];
    });
}

/** An unbroken track as a line to follow. */
export function lineToFollow(track: Track): Position[] {
    return withSmoothHeights(linesOf(thinTrack([track.flat()], SPACING_M))[0]);
}

/** The share of a line's length over which heights are known. */
export function heightCoverage(line: readonly Position[]): number {
    const alongM = cumulativeM(line);
    let coveredM = 0;
    let before = -1;
    line.forEach((position, index) => {
        if (position[2] === null) return;
        const gapM = alongM[index] - alongM[before];
        if (before >= 0 && (before === index - 1 || gapM <= MAX_HEIGHT_GAP_M)) coveredM += gapM;
        before = index;
    });
    return coveredM / alongM[line.length - 1];
}
