import { ground } from '../network/testing/ground';
import { allowRetreat, createArea } from './area';
import { opposesOneWayTrail } from './beneath';
import { firstWay, footingsAt } from './ways';

const { at, between, trail } = ground({
    base: [0, 0, 2300],
    top: [0, 3000, 3700],
    bend: [500, 1500, 3000],
});
const ascent = trail('base', 'top', { oneWay: true });
const descent = [trail('top', 'bend', { oneWay: true }), trail('bend', 'base', { oneWay: true })];
const volcano = createArea([ascent, ...descent], [], []);

function findSegmentsToBase(area, from) {
    const route = firstWay(area, footingsAt(area, from, 1), footingsAt(area, at('base'), 1));
    return route?.legs.map(({ segment }) => segment);
}

test('a planned route never descends the ascent trail', () => {
    expect(findSegmentsToBase(volcano, between('base', 'top', 0.4))).toEqual([ascent, ...descent]);
});

test('a retreat from low on the ascent trail does not climb on', () => {
    expect(findSegmentsToBase(allowRetreat(volcano), between('base', 'top', 0.4))).toEqual([
        ascent,
    ]);
});

test('a retreat from the top takes the descent trail', () => {
    expect(findSegmentsToBase(allowRetreat(volcano), at('top'))).toEqual(descent);
});

test('a retreat never takes a closed trail', () => {
    const area = createArea([descent[0], { ...descent[1], closed: true }, ascent], [], []);
    expect(findSegmentsToBase(allowRetreat(area), at('bend'))).toEqual([descent[0], ascent]);
});

test('a line opposes a one-way trail only against its direction', () => {
    expect(opposesOneWayTrail(volcano, [at('base'), at('top')])).toBe(false);
    expect(opposesOneWayTrail(volcano, [at('top'), at('base')])).toBe(true);
});
