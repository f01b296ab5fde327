import { sexagesimal } from './coordinates';

test.each([
    [35.360556, { sign: 'plus', degrees: 35, minutes: 21, seconds: '38.0' }],
    [138.999999, { sign: 'plus', degrees: 139, minutes: 0, seconds: '0.0' }],
    [-0.5, { sign: 'minus', degrees: 0, minutes: 30, seconds: '0.0' }],
])('%d° in degrees, minutes and seconds', (angle, parts) => {
    expect(sexagesimal(angle)).toEqual(parts);
});
