import { ground } from '../network/testing/ground';
import { createArea } from './area';
import { bestWayOut, exitsOf } from './exits';

function findExitNameFromLodge(lodgeM: number) {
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
    return bestWayOut(reach, exitsOf(area, ['lodge']))?.landmark.name;
}

test('a usual trailhead at a roadless hut is a way down in a valley, but not on a ridge', () => {
    expect(findExitNameFromLodge(800)).toBe('lodge');
    expect(findExitNameFromLodge(2400)).toBe('village');
});

test("the hiker's own trailhead is trusted", () => {
    const { trail, place } = ground({ top: [0, 0, 2400], gate: [1000, 0, 2200] });
    const area = createArea([trail('top', 'gate')], [place('gate', 'trailhead')], []);
    expect(exitsOf(area)[0].served).toBe(false);
    expect(exitsOf(area, ['gate'])[0].served).toBe(true);
});

test.each([
    ['pass', 'path'],
    ['junction', 'forest_road'],
    ['hut', 'forest_road'],
])("a %s on a high %s is no exit, even if the hiker's route ends there", (placeKind, kind) => {
    const { trail, place } = ground({ top: [0, 0, 3100], ridge: [1000, 0, 3000] });
    const area = createArea([trail('top', 'ridge', { kind })], [place('ridge', placeKind)], []);
    expect(exitsOf(area, [], ['ridge'])).toEqual([]);
});

test('a roadless junction on a ridge is not served, even at the end of a standard course', () => {
    const { trail, place } = ground({ top: [0, 0, 2900], ridge: [1000, 0, 2800] });
    const area = createArea([trail('top', 'ridge')], [place('ridge', 'junction')], []);
    expect(exitsOf(area, ['ridge'], ['ridge'])).toMatchObject([{ served: false }]);
});

/** A place of `kind` is half an hour from the top, and a bus stop is three hours the other way. */
function findExitName(
    kind,
    { usualIds = [], ownIds = [], clock = '12:00', hasBus = true, onPublicRoad = false } = {}
) {
    const { trail, place } = ground({
        top: [0, 0, 700],
        near: [1500, 0, 500],
        village: [-11_000, 0, 100],
    });
    const trails = [trail('top', 'near', { kind: 'forest_road' }), trail('top', 'village')];
    const places = [
        { ...place('near', kind), onPublicRoad },
        ...(hasBus ? [place('village', 'bus')] : []),
    ];
    const area = createArea(trails, places, []);
    const reach = area.router().reachFrom({ segment: trails[0], at: 0 }, Infinity);
    const departureAt = Date.parse(`2025-08-01T${clock}:00+09:00`);
    return bestWayOut(reach, exitsOf(area, usualIds, ownIds), departureAt)?.landmark.name;
}

test.each(['trailhead', 'ropeway'])('an unconfirmed %s loses to a distant bus stop', (kind) => {
    expect(findExitName(kind)).toBe('village');
});

test.each(['trailhead', 'ropeway'])('a standard course confirms its %s', (kind) => {
    expect(findExitName(kind, { usualIds: ['near'] })).toBe('near');
});

test('a hut is an exit only for a hiker whose own route ends there', () => {
    expect(findExitName('hut', { usualIds: ['near'] })).toBe('village');
    expect(findExitName('hut', { ownIds: ['near'] })).toBe('near');
});

test('a low trailhead on a public road beats a distant bus stop', () => {
    expect(findExitName('trailhead', { onPublicRoad: true })).toBe('near');
});

test('an unconfirmed trailhead is the exit if there is no other', () => {
    expect(findExitName('trailhead', { hasBus: false })).toBe('near');
});

test('a ropeway is no exit for a hiker who would reach it after hours', () => {
    expect(findExitName('ropeway', { usualIds: ['near'], clock: '16:45' })).toBe('village');
});
