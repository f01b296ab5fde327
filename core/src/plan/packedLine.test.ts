import fc from 'fast-check';
import { isPackedLine, packLine, unpackLine } from './packedLine';

test('a line comes back as it was, and an unknown height stays unknown', () => {
    const steps = (most, perUnit) =>
        fc.integer({ min: -most * perUnit, max: most * perUnit }).map((count) => count / perUnit);
    const vertex = fc.tuple(steps(180, 1e6), steps(90, 1e6), fc.option(steps(4000, 10)));
    fc.assert(
        fc.property(fc.array(vertex, { minLength: 2 }), (line) => {
            expect(isPackedLine(packLine(line))).toBe(true);
            expect(unpackLine(packLine(line))).toEqual(line);
        }),
        { seed: 4 }
    );
});

test.each(['', '1,2,3', '1,2,3 4,5', '1,2,3 4,?,6'])('%j is not a line', (text) => {
    expect(isPackedLine(text)).toBe(false);
});
