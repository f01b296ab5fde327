import { padBounds } from '../geo/bounds';
import { requestForCourse } from './area';
import { coverageOf } from './coverage';
import { climb } from './testing/areas';

const saved = (atKm: number, state = 'ready') => ({
    ...requestForCourse(climb(`at ${atKm}`, { atKm })),
    state,
    sizeBytes: 1,
});
const stateOf = (wanted, ...areas) => coverageOf(wanted, { areas, limit: 3 }).state;

test('a box a little larger than a saved one is ready if it needs no other tile', () => {
    const area = saved(0);
    expect(stateOf({ ...area, bbox: padBounds(area.bbox, 1) }, area)).toBe('ready');
    expect(stateOf({ ...area, bbox: padBounds(area.bbox, 600) }, area)).toBe('missing');
});

test('two areas can hold a map between them, once both are ready', () => {
    expect(stateOf(saved(2), saved(0), saved(4))).toBe('ready');
    expect(stateOf(saved(2), saved(0), saved(4, 'downloading'))).toBe('missing');
});
