import type { Size } from '../tiles/mercator';

export const MARK_RADIUS = 11;
/** The width of a full-width character in a mark's name. */
const CHARACTER_WIDTH = 13;
const REACHES = [22, 44, 66, 88];
const TURNS = [0, 4, 1, 3, 7, 5, 2, 6].map((eighth) => (eighth * Math.PI) / 4);

type Point = [x: number, y: number];
type Box = [left: number, top: number, right: number, bottom: number];

const overlap = (a: Box, b: Box) => a[0] < b[2] && b[0] < a[2] && a[1] < b[3] && b[1] < a[3];

function candidatesFor([fromX, fromY]: Point, name: string | null) {
    const nameWidth = [...(name ?? '')].length * CHARACTER_WIDTH;
    return REACHES.flatMap((reach) =>
        TURNS.map((turn) => {
            const x = Math.round(fromX + reach * Math.cos(turn));
            const y = Math.round(fromY - reach * Math.sin(turn));
            const side = x < fromX - 1 ? -1 : 1;
            const box: Box = [x - MARK_RADIUS, y - MARK_RADIUS, x + MARK_RADIUS, y + MARK_RADIUS];
            box[side + 1] += side * nameWidth;
            return { centre: [x, y] as Point, side, box };
        })
    );
}

/**
 * Finds each mark of a printed map the nearest spot beside its point where it hides no other. Its
 * name runs on from there to the right (`side` 1) or the left (-1).
 */
export function placeMarks<Mark extends { at: Point; name: string | null }>(
    marks: readonly Mark[],
    { width, height }: Size
) {
    const taken = marks.map(({ at: [x, y] }): Box => [x - 4, y - 4, x + 4, y + 4]);
    const onPage = ([left, top, right, bottom]: Box) =>
        left >= 0 && top >= 0 && right <= width && bottom <= height;
    return marks.map((mark) => {
        const candidates = candidatesFor(mark.at, mark.name);
        const { box, ...spot } =
            candidates.find(
                ({ box }) => onPage(box) && !taken.some((other) => overlap(box, other))
            ) ?? candidates[0];
        taken.push(box);
        return { ...mark, ...spot };
    });
}
