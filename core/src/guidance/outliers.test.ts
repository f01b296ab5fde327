import { along, fixesAt, hikerOn, roundTrip, spot } from './testing/walks';
import { walkedTrack } from './walkedTrack';

const insertSpike = (spike) => [
    ...along([spot(0, 0), spot(0, 600)]),
    ...spike,
    ...along([spot(0, 620), spot(0, 800)]),
];

test.each([
    ['one fix behind the hiker', [spot(0, 300)]],
    ['one fix at a checkpoint ahead', [spot(0, 1000)]],
    ['two fixes behind the hiker', [spot(0, 300), spot(0, 310)]],
])('a spike of %s raises no event', (_description, spike) => {
    const hiker = hikerOn(roundTrip());
    hiker.visit(insertSpike(spike));
    expect(hiker.events).toEqual([]);
});

test('a spike adds nothing to the walked distance', () => {
    const hiker = hikerOn(null);
    hiker.visit(insertSpike([spot(60, 610)]));
    expect(hiker.state.motion.walkedM).toBeCloseTo(800, 0);
});

test('a spike is left out of the recorded track', () => {
    const [segment] = walkedTrack(fixesAt(insertSpike([spot(60, 610)]), 0), []);
    expect(new Set(segment.map(({ lon }) => lon))).toEqual(new Set([138]));
});

test('sustained fast movement is followed', () => {
    const hiker = hikerOn(roundTrip());
    hiker.visit(along([spot(0, 0), spot(0, 800)], 100));
    expect(hiker.state.progress.atM).toBeCloseTo(800, 0);
});
