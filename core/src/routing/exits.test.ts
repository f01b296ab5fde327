import { ground } from '../network/testing/ground';
import { createArea } from './area';
import { bestWayOut, exitsOf } from './exits';

function wayDownFrom(lodgeM: number, usualIds: string[] = []) {
    const { trail, place } = ground({
        top: [0, 0, lodgeM + 200],
        lodge: [1000, 0, lodgeM],
        village: [-9000, 0, lodgeM - 700],
    });
    const trails = [trail('top', 'lodge'), trail('top', 'village')];
    const places = [
        place('lodge', 'trailhead'),
        { ...place('lodge', 'hut'), id: 'hut' },
        place('village', 'bus'),
    ];
    const area = createArea(trails, places, []);
    const reach = area.router().reachFrom({ segment: trails[0], at: 0 }, Infinity);
    return bestWayOut(reach, exitsOf(area, usualIds))?.landmark.name;
}

test('a trailhead at a hut is a way down in a valley, but not on a ridge', () => {
    expect(wayDownFrom(800)).toBe('lodge');
    expect(wayDownFrom(2400)).toBe('village');
});

test("the hiker's own trailhead is trusted, unless it is a hut that no road reaches", () => {
    expect(wayDownFrom(2400, ['lodge'])).toBe('village');
    const { trail, place } = ground({ top: [0, 0, 2400], gate: [1000, 0, 2200] });
    const area = createArea([trail('top', 'gate')], [place('gate', 'trailhead')], []);
    expect(exitsOf(area)[0].minutesBeyond).toBeGreaterThan(300);
    expect(exitsOf(area, ['gate'])[0].minutesBeyond).toBe(0);
});

test.each([
    ['down a valley', 950, 'village'],
    ['over a hill', 1300, 'gate'],
])('past a gate, with the bus %s at %i m, the way ends at the %s', (_lie, bendM, end) => {
    const { trail, place } = ground({
        top: [0, 0, 1500],
        gate: [2000, 0, 1000],
        bend: [8000, 0, bendM],
        village: [14000, 0, 900],
    });
    const trails = [trail('top', 'gate'), trail('gate', 'bend'), trail('bend', 'village')];
    const area = createArea(trails, [place('gate', 'trailhead'), place('village', 'bus')], []);
    const reach = area.router().reachFrom({ segment: trails[0], at: 0 }, Infinity);
    expect(bestWayOut(reach, exitsOf(area))?.landmark.name).toBe(end);
});
