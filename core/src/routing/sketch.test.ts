import { ground } from '../network/testing/ground';
import { BLANK_SKETCH, retrace } from './sketch';

const { trail } = ground({ gate: [0, 0, 0], hut: [0, 500, 100], top: [0, 900, 300] });
const up = (segment) => ({ segment, from: 0, to: 4 });
const down = (segment) => ({ segment, from: 4, to: 0 });

test('a sketch is retraced leg by leg, but never against a one-way trail', () => {
    const [lower, upper] = [trail('gate', 'hut'), trail('hut', 'top')];
    const climb = (last) => ({ ...BLANK_SKETCH, ways: [[up(lower)], [up(last)]] });
    expect(retrace(climb(upper))).toEqual([down(upper), down(lower)]);
    expect(retrace(climb({ ...upper, oneWay: true }))).toBeNull();
});
