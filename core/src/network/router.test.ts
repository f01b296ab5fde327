import fc from 'fast-check';
import { TRAIL_KINDS, type TrailSegment } from '../catalog/model';
import { walkingMinutes } from '../course/walkingTime';
import { distanceM, offsetBy, type Position } from '../geo/point';
import { lineOfLeg, mayWalk, positionOfSpot, type Route, type TrailSpot } from './leg';
import { buildNetwork } from './network';
import { avoidExpert, createRouter } from './router';

const NODES = 9;
const sometimes = fc.nat(5).map((roll) => roll === 0);
const position = fc
    .tuple(fc.nat(3000), fc.nat(3000), fc.nat(600))
    .map(([east, north, ele]): Position => [...offsetBy([138, 36], east, north), ele]);

/** Small and tangled: loops, parallel ways, islands and ends in mid-segment all come up. */
const cases = fc
    .record({
        nodes: fc.array(position, { minLength: NODES, maxLength: NODES }),
        ways: fc.array(
            fc.record({
                fromNode: fc.nat(NODES - 1),
                toNode: fc.nat(NODES - 1),
                bend: position,
                kind: fc.constantFrom(...TRAIL_KINDS),
                closed: sometimes,
                expert: sometimes,
                oneWay: sometimes,
            }),
            { minLength: 4, maxLength: 22, size: 'max' }
        ),
        picks: fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 0.4, 1, 1.7, 2)), { minLength: 4 }),
    })
    .map(({ nodes, ways, picks }) => {
        const segments = ways.map(({ bend, ...way }, id): TrailSegment => {
            const line = [nodes[way.fromNode], bend, nodes[way.toNode]];
            return { ...way, id, hazardName: null, line };
        });
        const spots = picks.map(([pick, at]) => ({ segment: segments[pick % ways.length], at }));
        return { segments, spots };
    });

/** Cuts the segments at both ends, and relaxes every piece until nothing changes. */
function plainLeastCost(segments: TrailSegment[], from: TrailSpot, to: TrailSpot): number {
    const keyOf = ({ segment, at }: TrailSpot) =>
        at === 0 ? segment.fromNode : at === 2 ? segment.toNode : `${segment.id}@${at}`;
    const pieces = segments
        .filter((segment) => !segment.closed)
        .flatMap((segment) => {
            const ends = [from, to].filter((end) => end.segment === segment).map((end) => end.at);
            const cuts = [0, 1, 2, ...ends].sort().map((at) => ({ segment, at }));
            const along = cuts.slice(1).map((cut, i) => [cuts[i], cut]);
            return segment.oneWay ? along : [...along, ...along.map(([a, b]) => [b, a])];
        });
    const costs = new Map([[keyOf(from), 0]]);
    for (let changed = true; changed;) {
        changed = false;
        for (const [a, b] of pieces) {
            const minutes = walkingMinutes([a, b].map(positionOfSpot), a.segment.kind);
            const cost = (costs.get(keyOf(a)) ?? Infinity) + minutes * avoidExpert(a.segment);
            if (cost >= (costs.get(keyOf(b)) ?? Infinity)) continue;
            costs.set(keyOf(b), cost);
            changed = true;
        }
    }
    return costs.get(keyOf(to)) ?? Infinity;
}

function expectBest(route: Route | null, from: TrailSpot, to: TrailSpot, leastCost: number) {
    if (leastCost === Infinity) return expect(route).toBeNull();
    let here = positionOfSpot(from);
    let [minutes, cost, gapsM] = [0, 0, 0];
    for (const leg of route!.legs) {
        const line = lineOfLeg(leg);
        gapsM += distanceM(here, line[0]);
        here = line[line.length - 1];
        minutes += walkingMinutes(line, leg.segment.kind);
        cost += walkingMinutes(line, leg.segment.kind) * avoidExpert(leg.segment);
    }
    expect(route!.legs.every(mayWalk)).toBe(true);
    expect(gapsM + distanceM(here, positionOfSpot(to))).toBe(0);
    expect(route!.minutes).toBeCloseTo(minutes, 2);
    expect(Math.abs(cost - leastCost)).toBeLessThanOrEqual(leastCost * 1e-4);
}

test('every search finds an unbroken, allowed way as cheap as a plain one does', () => {
    fc.assert(
        fc.property(cases, ({ segments, spots }) => {
            const router = createRouter(buildNetwork(segments));
            const [from, ...others] = spots;
            const outward = router.reachFrom(from, Infinity);
            for (const to of others) {
                const leastCost = plainLeastCost(segments, from, to);
                expectBest(router.route(from, to), from, to, leastCost);
                expectBest(router.reachTo(to, Infinity).route(from), from, to, leastCost);
                expectBest(outward.route(to), from, to, leastCost);
            }
        }),
        { seed: 3180, numRuns: 400 }
    );
});

test('expert ground is taken only where there is no other way', () => {
    fc.assert(
        fc.property(cases, ({ segments, spots: [from, to] }) => {
            const ordinary = segments.filter((segment) => !segment.expert);
            fc.pre(plainLeastCost(ordinary, from, to) < Infinity);
            const route = createRouter(buildNetwork(segments)).route(from, to);
            expect(route!.legs.filter((leg) => leg.segment.expert)).toEqual([]);
        }),
        { seed: 3190, numRuns: 200 }
    );
});

test('a time limit keeps exactly what is within it', () => {
    fc.assert(
        fc.property(cases, fc.nat(300), ({ segments, spots: [from, to] }, limit) => {
            const router = createRouter(buildNetwork(segments), () => 1);
            const minutes = router.route(from, to)?.minutes ?? Infinity;
            const expected = minutes <= limit ? expect.closeTo(minutes) : null;
            expect(router.reachFrom(from, limit).minutes(to)).toEqual(expected);
            expect(router.reachTo(to, limit).minutes(from)).toEqual(expected);
        }),
        { seed: 2999, numRuns: 200 }
    );
});
