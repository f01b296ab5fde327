import { PbfReader, PbfWriter } from 'pbf';
import type { Leg } from '../network/leg';
import type { TrailSegment } from './model';

/** Where a stored course goes. Its line is kept once, in the trail graph. */
interface CourseWay {
    /** The cells that hold its segments. */
    cells: number[];
    /** Twice a segment's id to walk along it, and one more to walk against it. */
    arcs: number[];
    /** Places that must be checkpoints: forks where people go wrong. */
    forkIds: string[];
}

export function legOfArc(arc: number, segment: TrailSegment): Leg {
    const last = segment.line.length - 1;
    return arc & 1 ? { segment, from: last, to: 0 } : { segment, from: 0, to: last };
}

export function encodeCourseWay({ cells, arcs, forkIds }: CourseWay): Uint8Array {
    const out = new PbfWriter();
    for (const numbers of [cells, arcs]) {
        out.writeVarint(numbers.length);
        numbers.forEach((value, i) => out.writeSVarint(value - (numbers[i - 1] ?? 0)));
    }
    for (const id of forkIds) out.writeString(id);
    return out.finish();
}

export function decodeCourseWay(bytes: Uint8Array): CourseWay {
    const input = new PbfReader(bytes);
    const readNumbers = () => {
        let value = 0;
        return Array.from({ length: input.readVarint() }, () => (value += input.readSVarint()));
    };
    const way: CourseWay = { cells: readNumbers(), arcs: readNumbers(), forkIds: [] };
    while (input.pos < input.length) way.forkIds.push(input.readString());
    return way;
}
