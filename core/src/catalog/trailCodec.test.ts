import fc from 'fast-check';
import { TRAIL_KINDS } from './model';
import { decodeTrails, encodeTrails } from './trailCodec';

const degrees = (min, max) =>
    fc.integer({ min: min * 1e5, max: max * 1e5 }).map((units) => units / 1e5);
const lineWith = (height) =>
    fc.array(fc.tuple(degrees(122, 154), degrees(20, 46), height), { minLength: 2 });
const segment = fc.record({
    fromNode: fc.nat(1e6),
    toNode: fc.nat(1e6),
    kind: fc.constantFrom(...TRAIL_KINDS),
    closed: fc.boolean(),
    expert: fc.boolean(),
    oneWay: fc.boolean(),
    hazardName: fc.constantFrom(null, '大キレット'),
    line: fc.oneof(lineWith(fc.integer({ min: -10, max: 3776 })), lineWith(fc.constant(null))),
});

test('segments come back as they were stored', () => {
    fc.assert(
        fc.property(fc.array(segment, { minLength: 1 }), fc.nat(1e6), (unnumbered, firstId) => {
            const segments = unnumbered.map((each, i) => ({ ...each, id: firstId + i }));
            expect(decodeTrails(encodeTrails(segments))).toEqual(segments);
        }),
        { seed: 1 }
    );
});
