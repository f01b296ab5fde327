import fc from 'fast-check';
import { boundsAround, containsBounds } from '../geo/bounds';
import { metresBetween, offsetBy } from '../geo/point';
import { boxForCourse, summitBox } from './area';
import { drawnLine } from './drawnLine';
import { boundsOfFrame, frameAround, metresPerPoint, projectionOf } from './mercator';
import { roundLength } from './scale';
import { climb, YARI } from './testing/areas';
import { countTiles, tilesOf, tilesOnlyIn, type TilePyramid } from './tile';

const pyramids = fc
    .tuple(
        fc.integer({ min: -6000, max: 6000 }),
        fc.integer({ min: -6000, max: 6000 }),
        fc.nat(4000)
    )
    .map(([eastM, northM, radiusM]): TilePyramid => ({
        bbox: boundsAround(offsetBy(YARI, eastM, northM), radiusM),
        zooms: [11, 15],
    }));

test("Fuji's summit lies in GSI's tile 12/3626/1617", () => {
    expect(tilesOf({ bbox: boundsAround([138.7274, 35.3606], 0), zooms: [12, 12] })).toEqual([
        { z: 12, x: 3626, y: 1617 },
    ]);
});

test('the tiles that only one area holds are exactly those that no other lists', () => {
    const key = (tile: object) => JSON.stringify(tile);
    fc.assert(
        fc.property(pyramids, fc.array(pyramids, { maxLength: 3 }), (own, others) => {
            const kept = new Set(others.flatMap(tilesOf).map(key));
            expect(tilesOf(own)).toHaveLength(countTiles(own));
            expect(tilesOnlyIn(own, others)).toEqual(
                tilesOf(own).filter((tile) => !kept.has(key(tile)))
            );
        }),
        { seed: 4, numRuns: 50 }
    );
});

test("a short course needs only its summit's 3 km", () => {
    expect(boxForCourse(climb('Yari'))).toEqual(summitBox(YARI));
});

test('a long course keeps 1 km of map beyond its start', () => {
    const box = boxForCourse(climb('Yari', { fromKm: -10 }));
    expect(containsBounds(box, summitBox(YARI))).toBe(true);
    expect(metresBetween(YARI[0], box[1], YARI[0], YARI[1])).toBeCloseTo(11_000, -1);
});

test('a frame holds its bounds and touches them on the tighter side', () => {
    const box = boundsAround(YARI, 3000);
    const frame = frameAround(box, { width: 300, height: 600 }, 16);
    expect(projectionOf(frame)([box[0], YARI[1]])[0]).toBeCloseTo(0);
    expect(projectionOf(frame)(frame.center)).toEqual([expect.closeTo(150), expect.closeTo(300)]);
    expect(boundsOfFrame(frame)[2]).toBeCloseTo(box[2], 8);
    expect(metresPerPoint(YARI[1], frame.zoom)).toBeCloseTo(20, 1);
});

test('a single point is framed at the deepest zoom allowed', () => {
    expect(frameAround(boundsAround(YARI, 0), { width: 300, height: 300 }, 15).zoom).toBe(15);
});

test.each([
    [950, 1000, 1, '500 short'],
    [2400, 1000, 1, '2 long'],
    [1500, 1609.344, 0.3048, '2000 short'],
    [1700, 1609.344, 0.3048, '1 long'],
])(
    'a scale of at most %d m, in units of %d and %d m, reads %s',
    (limitM, longM, shortM, reading) => {
        const { count, symbol } = roundLength(
            limitM,
            { symbol: 'long', metres: longM },
            { symbol: 'short', metres: shortM }
        );
        expect(`${count} ${symbol}`).toBe(reading);
    }
);

test('a drawn line keeps both ends, and drops heights and crowded vertices', () => {
    const at = (northM: number) => offsetBy(YARI, 0, northM);
    const line = [0, 4, 30, 33, 34].map((northM) => [...at(northM), null] as const);
    expect(drawnLine(line, 10)).toEqual([at(0), at(30), at(34)]);
});
