import { momentsOf } from './moments';

const at = (lat, t) => ({ lat, lon: 138, ele: 1000, t });

test('a rest takes no frames, and the gap between two segments is jumped', () => {
    const track = [
        [at(36, 0), at(36.001, 100), at(36.001, 5000), at(36.003, 5200)],
        [at(36.02, 9000), at(36.022, 9200)],
    ];
    const moments = momentsOf(track, 5);
    expect(moments.map(({ t }) => Math.round(t))).toEqual([0, 5025, 5150, 9075, 9200]);
    expect(moments.map(({ segment }) => segment)).toEqual([0, 0, 0, 1, 1]);
    expect(moments[3].position[1]).toBeCloseTo(36.02075, 6);
});

test('a track that never moves still has a start and an end', () => {
    expect(momentsOf([[at(36, 0), at(36, 60)]], 2)).toMatchObject([
        { t: 0, position: [138, 36, 1000] },
        { t: 60, position: [138, 36, 1000] },
    ]);
});
