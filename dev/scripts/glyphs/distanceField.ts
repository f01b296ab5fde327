import type { Path } from 'fontkit';

/** MapLibre's conventions: a 3-pixel border, 8 pixels of distance, the edge at three quarters. */
const BORDER = 3;
const RANGE = 8;
const EDGE = 0.75;
const CURVE_STEPS = 6;

type Point = [x: number, y: number];

/** A TrueType outline as straight edges. */
function edgesOf({ commands }: Path): [Point, Point][] {
    const rings: Point[][] = [];
    for (const { command, args } of commands) {
        const ring = rings[rings.length - 1];
        if (command === 'moveTo') rings.push([[args[0], args[1]]]);
        if (command === 'lineTo') ring.push([args[0], args[1]]);
        if (command !== 'quadraticCurveTo') continue;
        const from = ring[ring.length - 1];
        for (let step = 1; step <= CURVE_STEPS; step++) {
            const t = step / CURVE_STEPS;
            const along = (axis: number) =>
                (1 - t) ** 2 * from[axis] + 2 * t * (1 - t) * args[axis] + t ** 2 * args[axis + 2];
            ring.push([along(0), along(1)]);
        }
    }
    return rings.flatMap((ring) =>
        ring.map((point, i): [Point, Point] => [point, ring[(i + 1) % ring.length]])
    );
}

/** Positive inside the outline. */
function signedDistance(edges: [Point, Point][], x: number, y: number): number {
    let nearest = RANGE;
    let winding = 0;
    for (const [[ax, ay], [bx, by]] of edges) {
        const [dx, dy] = [bx - ax, by - ay];
        const t = Math.min(
            Math.max(((x - ax) * dx + (y - ay) * dy) / (dx * dx + dy * dy) || 0, 0),
            1
        );
        nearest = Math.min(nearest, Math.hypot(ax + t * dx - x, ay + t * dy - y));
        if (ay <= y !== by <= y && x < ax + ((y - ay) / dy) * dx) winding += Math.sign(dy);
    }
    return winding === 0 ? -nearest : nearest;
}

/** An outline, already scaled to pixels, as the bitmap that MapLibre draws text from. */
export function distanceField(outline: Path) {
    const { minX, minY, maxX, maxY } = outline.bbox;
    const [left, top] = [Math.floor(minX), Math.ceil(maxY)];
    const [width, height] = [Math.ceil(maxX) - left, top - Math.floor(minY)];
    const edges = edgesOf(outline);
    const across = width + 2 * BORDER;
    const bitmap = new Uint8ClampedArray(across * (height + 2 * BORDER)).map((_, i) => {
        const x = left - BORDER + (i % across) + 0.5;
        const y = top + BORDER - Math.floor(i / across) - 0.5;
        return 255 * (EDGE + signedDistance(edges, x, y) / RANGE);
    });
    return { left, top, width, height, bitmap: new Uint8Array(bitmap) };
}
