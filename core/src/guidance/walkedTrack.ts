import { stepM } from '../track/lines';
import type { Track, TrackPoint } from '../track/model';
import { thinTrack } from '../track/thin';
import { isUsable, trackPointOf, type Fix } from './fix';
import { isVehicleSpeed, STEP_M } from './motion';
import { removeOutliers } from './outliers';
import type { Guidance } from './state';

/** Fewer steps than this beside a leap are a stray fix, or a car in slow traffic. */
const LEAST_STEPS = 8;

function splitAtGaps(fixes: readonly Fix[], gaps: Guidance['gaps']): Track {
    const track: Track = [[]];
    let gap = 0;
    for (const fix of fixes) {
        const { at } = fix;
        for (; gap < gaps.length && gaps[gap].to <= at; gap++) track.push([]);
        if (gap < gaps.length && gaps[gap].from < at) continue;
        track[track.length - 1].push(trackPointOf(fix));
    }
    return track.filter((segment) => segment.length > 0);
}

function onFoot(segment: TrackPoint[]): Track {
    const parts: Track = [];
    segment.forEach((point, i) => {
        const from = segment[i - 1];
        if (!from || isVehicleSpeed(stepM(from, point), (point.t ?? 0) - (from.t ?? 0))) {
            parts.push([]);
        }
        parts[parts.length - 1].push(point);
    });
    const walked = parts.filter((part) => part.length >= LEAST_STEPS);
    return walked.length > 0 ? walked : [segment];
}

/** The track of a hike's fixes, given in order of time: no pauses, no wandering and no drives. */
export function walkedTrack(fixes: readonly Fix[], gaps: Guidance['gaps']): Track {
    // A day of poor fixes is still better than no track.
    const usable = fixes.some(isUsable) ? fixes.filter(isUsable) : fixes;
    return thinTrack(splitAtGaps(removeOutliers(usable), gaps), STEP_M).flatMap(onFoot);
}
