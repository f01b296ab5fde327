import { offsetBy } from '../geo/point';
import { walkingMinutes } from './walkingTime';

const kilometre = (fromM, toM) => [
    [138, 36, fromM],
    [...offsetBy([138, 36], 0, 1000), toM],
];

test('climbing 300 m in a kilometre takes about an hour, and coming down about half that', () => {
    const up = walkingMinutes(kilometre(500, 800), 'path');
    expect(up).toBeCloseTo(60, -1);
    expect(walkingMinutes(kilometre(500, 800), 'path', true) / up).toBeCloseTo(0.52, 1);
});

test('thin air and chains slow a climb, and a road speeds it', () => {
    const usual = walkingMinutes(kilometre(500, 800), 'path');
    expect(walkingMinutes(kilometre(2500, 2800), 'path')).toBeGreaterThan(usual * 1.2);
    expect(walkingMinutes(kilometre(500, 800), 'chain')).toBeGreaterThan(usual * 1.2);
    expect(walkingMinutes(kilometre(500, 800), 'paved')).toBeLessThan(usual * 0.8);
});

test('an unknown height counts as level ground, not as sea level', () => {
    expect(walkingMinutes(kilometre(2000, null), 'path')).toBe(
        walkingMinutes(kilometre(0, 0), 'path')
    );
});
