import { boundsOf, padBounds } from '../geo/bounds';
import { ground } from '../network/testing/ground';
import { createArea } from './area';
import { isCutOff, mayLeave } from './outside';

const { at, trail } = ground({
    west: [0, 0, 100],
    top: [1000, 0, 900],
    east: [2000, 0, 100],
    westRoad: [0, -1000, 100],
    eastRoad: [2000, -1000, 100],
});
const over = [trail('west', 'top'), trail('top', 'east')];
const [from, to] = [
    { segment: over[0], at: 0 },
    { segment: over[1], at: 4 },
];
const box = padBounds(boundsOf([at('west'), at('east')]), 500);
const areaWith = (...others) => createArea([...over, ...others], [], []);

test('a level road outside the box might beat the climb inside it', () => {
    const area = areaWith(trail('west', 'westRoad'), trail('east', 'eastRoad'));
    expect(mayLeave(area, box, area.router().route(from, to)!.minutes, from, to)).toBe(true);
    // Two kilometres of path and two of road take 53 minutes at the very least.
    expect(mayLeave(area, box, 45, from, to)).toBe(false);
});

test('a way out with no way back in matters only to a walk without an end', () => {
    const area = areaWith(trail('west', 'westRoad'), trail('east', 'eastRoad', { closed: true }));
    expect(mayLeave(area, box, 30, from)).toBe(true);
    expect(mayLeave(area, box, 10, from)).toBe(false);
    expect(mayLeave(area, box, area.router().route(from, to)!.minutes, from, to)).toBe(false);
});

test('a fragment is cut off only if no trail joins it to the outside in either direction', () => {
    expect(isCutOff(areaWith(), box, from)).toBe(true);
    expect(isCutOff(areaWith(trail('eastRoad', 'east', { oneWay: true })), box, from)).toBe(false);
});
