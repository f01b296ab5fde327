import { lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import { endPause } from '@yamashiori/core/guidance/commands';
import { isHalted } from '@yamashiori/core/guidance/pause';
import type { Guidance } from '@yamashiori/core/guidance/state';
import { walkedTrack } from '@yamashiori/core/guidance/walkedTrack';
import type { LiveHike, Session } from './session';

type Pieces = readonly (readonly LngLat[])[];

const STEPS_PER_PIECE = 200;

function piecesOf(line: LngLat[]): Pieces {
    const count = Math.ceil(line.length / STEPS_PER_PIECE);
    return Array.from({ length: count }, (_, i) =>
        line.slice(i * STEPS_PER_PIECE, (i + 1) * STEPS_PER_PIECE + 1)
    );
}

/** Changes whenever a pause begins or ends, which is when the track has to be read again. */
const phaseOf = ({ id }: LiveHike, { gaps, pause }: Guidance) =>
    `${id} ${gaps.length} ${isHalted(pause)}`;

/** The track for the map, in pieces of which a new fix changes only the last. */
export function createDrawnTrack(session: Session) {
    let drawn: { phase: string; lastAt: number; pieces: Pieces } | null = null;
    return {
        /** Does nothing until a screen has asked for the track. */
        follow(hike: LiveHike, guidance: Guidance): void {
            const fix = guidance.motion.marks?.step;
            if (!fix || drawn?.phase !== phaseOf(hike, guidance) || fix.at <= drawn.lastAt) return;
            const { pieces, lastAt, phase } = drawn;
            const afterPause = lastAt < (guidance.gaps[guidance.gaps.length - 1]?.to ?? 0);
            const open = afterPause ? pieces.length : Math.max(0, pieces.length - 1);
            const grown = piecesOf([...(pieces[open] ?? []), lngLatOf(fix)]);
            drawn = { phase, lastAt: fix.at, pieces: pieces.slice(0, open).concat(grown) };
        },
        async of(hike: LiveHike): Promise<Pieces> {
            const { guidance } = hike.state;
            const phase = phaseOf(hike, guidance);
            if (drawn?.phase !== phase) {
                const { gaps } = endPause(guidance, Infinity);
                const track = walkedTrack(await session.fixes(hike), gaps);
                const last = track[track.length - 1] ?? [];
                const pieces = track.flatMap((segment) => piecesOf(segment.map(lngLatOf)));
                drawn = { phase, pieces, lastAt: last[last.length - 1]?.t ?? 0 };
            }
            return drawn.pieces;
        },
    };
}

export type DrawnTrack = ReturnType<typeof createDrawnTrack>;
