import { MARK_RADIUS, placeMarks } from './sketchMarks';

const PAGE = { width: 900, height: 600 };

test('marks of places close together do not cover each other', () => {
    const marks = [0, 1, 2, 3, 4, 5].map((step) => ({ at: [400 + step * 3, 300], name: null }));
    const centres = placeMarks(marks, PAGE).map(({ centre }) => centre);
    const gaps = centres.flatMap((a, index) =>
        centres.slice(0, index).map((b) => Math.hypot(a[0] - b[0], a[1] - b[1]))
    );
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * MARK_RADIUS);
});

test('a name near the right edge runs to the left', () => {
    expect(placeMarks([{ at: [860, 300], name: '新穂高温泉' }], PAGE)[0].side).toBe(-1);
});
