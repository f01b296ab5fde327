import { boundsAround, containsPoint } from './bounds';
import { cumulativeM, positionAlong, projectOnLine } from './line';
import { bearingDeg, distanceM, offsetBy } from './point';

const north = [
    [138, 36, 1000],
    [138, 36.01, 1200],
    [138, 36.01, 1200],
    [138, 36.02, null],
];

test('a thousandth of a degree at 36° north is 111 m northwards and 90 m eastwards', () => {
    expect(distanceM([138, 36], [138, 36.001])).toBeCloseTo(111.2, 1);
    expect(distanceM([138, 36], [138.001, 36])).toBeCloseTo(90, 1);
    expect(bearingDeg([138, 36], offsetBy([138, 36], -50, 50))).toBeCloseTo(315);
});

test('a point is projected onto the line between its vertices, repeated ones included', () => {
    expect(projectOnLine(north, offsetBy([138, 36.015], 30, 0))).toEqual({
        index: 2,
        fraction: expect.closeTo(0.5),
        distanceM: expect.closeTo(30),
    });
});

test('a position along a line has a height only where both neighbours do', () => {
    const alongM = cumulativeM(north);
    expect(positionAlong(north, alongM, alongM[1] / 2)).toEqual([
        138,
        expect.closeTo(36.005, 6),
        1100,
    ]);
    expect(positionAlong(north, alongM, alongM[3] - 1)[2]).toBeNull();
    expect(positionAlong(north, alongM, 1e6)).toBe(north[3]);
});

test('a box round a point reaches its radius and little more', () => {
    const box = boundsAround([138, 36], 3000);
    expect(containsPoint(box, offsetBy([138, 36], -2999, 2999))).toBe(true);
    expect(containsPoint(box, offsetBy([138, 36], 3010, 0))).toBe(false);
});
