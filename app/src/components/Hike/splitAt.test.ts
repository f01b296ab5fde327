import { spot } from '@yamashiori/core/guidance/testing/walks';
import { splitAt } from './splitAt';

const north = (...metres) => metres.map((northM) => spot(0, northM));
const ahead = (line, vertex) =>
    splitAt({ line, checkpoints: [], stretches: [] }, vertex, line[vertex]).route.line;

test('a round trip shows its walked part on the way up, and the whole way home from the top', () => {
    const line = north(0, 100, 200, 100, 0);
    expect(ahead(line, 0)).toEqual(line);
    expect(ahead(line, 1)).toEqual(north(100, 200, 100));
    expect(ahead(line, 2)).toEqual(north(200, 100, 0));
});

test('a way down to another trailhead is always shown', () => {
    const line = [...north(0, 100, 200, 100), spot(500, 0)];
    expect(ahead(line, 1)).toEqual(line.slice(1));
});

test('the walked line meets the route ahead at the hiker, not at the last vertex', () => {
    const course = { line: north(0, 100, 300, 100, 0), checkpoints: [], stretches: [] };
    const { passed, route } = splitAt(course, 1, spot(0, 220));
    expect(passed).toEqual([north(0, 100, 220)]);
    expect(route.line).toEqual(north(220, 300, 220));
});
