import type { Position } from '../geo/point';
import { linesOf, stepM } from './lines';
import type { Track } from './model';

/** Keeps each segment's ends, and between them points at least `spacingM` apart. */
export function thinTrack(track: Track, spacingM: number): Track {
    return track.map((segment) => {
        let kept = segment[0];
        return segment.filter((point, index) => {
            const isEnd = index === 0 || index === segment.length - 1;
            if (!isEnd && stepM(kept, point) < spacingM) return false;
            kept = point;
            return true;
        });
    });
}

const DRAWN_SPACING_M = 8;

/** As fine as a map or a profile can show, which is a tenth of a fix-a-second recording. */
export function drawnLines(track: Track): Position[][] {
    return linesOf(thinTrack(track, DRAWN_SPACING_M));
}
