import { offsetBy, type Position } from '../../geo/point';
import { sumClimb } from '../../track/climb';
import { trackOf } from '../../track/lines';
import { measureTrack } from '../../track/measure';
import { lineToFollow } from './line';

test('a course is timed on the ascent that its track measures, not on height noise', () => {
    const recorded = Array.from({ length: 501 }, (_, i): Position => {
        const noiseM = 12 * Math.sin((2 * Math.PI * i) / 20);
        return [...offsetBy([138, 36], 0, 10 * i), 1000 + 0.2 * i + noiseM];
    });
    const track = trackOf(recorded);
    const timedGainM = sumClimb(
        lineToFollow(track).map((position) => position[2]),
        0
    ).gainM;
    expect(timedGainM / measureTrack(track).gainM).toBeCloseTo(1, 1);
});
