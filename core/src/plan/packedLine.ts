import type { Position } from '../geo/point';

/** Steps in a degree of longitude, a degree of latitude and a metre of height. */
const STEPS = [1e6, 1e6, 10];
const RADIX = 36;

/**
 * A line as short text, to about 10 cm: each number is its difference from the one before, and an
 * unknown height is left empty.
 */
export function packLine(line: readonly Position[]): string {
    const last = [0, 0, 0];
    const pack = (value: number | null, axis: number) => {
        if (value === null) return '';
        const step = Math.round(value * STEPS[axis]) - last[axis];
        last[axis] += step;
        return step.toString(RADIX);
    };
    return line.map((position) => position.map(pack).join(',')).join(' ');
}

export function isPackedLine(text: string): boolean {
    const vertices = text.split(' ');
    const vertex = /^-?[\da-z]+,-?[\da-z]+,(-?[\da-z]+)?$/;
    return vertices.length >= 2 && vertices.every((packed) => vertex.test(packed));
}

export function unpackLine(text: string): Position[] {
    const last = [0, 0, 0];
    const unpack = (step: string, axis: number) =>
        (last[axis] += parseInt(step, RADIX)) / STEPS[axis];
    return text.split(' ').map((vertex) => {
        const [lon, lat, ele] = vertex.split(',');
        return [unpack(lon, 0), unpack(lat, 1), ele === '' ? null : unpack(ele, 2)];
    });
}
