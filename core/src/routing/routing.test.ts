import { offsetBy } from '../geo/point';
import { trailsBeneath } from './beneath';
import { descentsOf } from './descents';
import { escapeRoutesOf } from './escapes';
import { bestWayOut, exitsOf } from './exits';
import { ridgesBefore } from './ridges';
import { sideTripsOf } from './sideTrips';
import { stopAtTap } from './stops';
import { at, between, courseBy, namesOn, range } from './testing/range';
import { firstWay, footingsAt } from './ways';

const roundTrip = courseBy([at('south'), at('peak'), at('south')], { mountainId: 'peak' });

describe('an expert ridge', () => {
    test('is avoided between its two summits, however long the other way', () => {
        const course = courseBy([at('peak'), at('horn')]);
        expect(namesOn(course)).toEqual(['peak', 'hut', 'horn']);
        expect(course.expert).toBe(false);
    });

    test('is followed by a hiker who is already on it', () => {
        const course = courseBy([between('peak', 'horn', 0.3), at('horn')]);
        expect(course).toMatchObject({ expert: true, distanceM: 700 });
    });

    test('is not crossed by a hiker who has strayed a few steps onto it', () => {
        expect(namesOn(courseBy([between('peak', 'horn', 0.1), at('horn')]))).toContain('hut');
    });

    test('is rejoined by a hiker who planned it', () => {
        const planned = courseBy([at('hut'), between('peak', 'horn', 0.3), at('horn')]);
        const ridges = ridgesBefore(planned, planned.checkpoints[2]);
        const [from, to] = [at('peak'), at('horn')].map((end) => footingsAt(range, end, 1));
        expect(firstWay(range, from, to, ridges)?.legs).toHaveLength(1);
    });

    test('is not where a fix a few metres from the summit puts the hiker', () => {
        const [footing] = footingsAt(range, offsetBy(at('peak'), 8, 0), 200);
        expect(footing.segment.expert).toBe(false);
    });

    test('is no way down, although it is the quickest', () => {
        const [top] = footingsAt(range, at('peak'), 1);
        const way = bestWayOut(range.router().reachFrom(top, Infinity), exitsOf(range));
        expect(way?.landmark.name).toBe('west');
    });
});

test('other descents come served first and then quickest, without the present one or expert ground', () => {
    const descents = descentsOf(range, roundTrip, []);
    expect(descents.map(({ endName, via, expert }) => [endName, via, expert])).toEqual([
        ['west', 'col', false],
        ['north', 'col', false],
        ['east', 'hut', false],
    ]);
});

test('an escape route is listed once, from the checkpoint where it branches off', () => {
    const traverse = courseBy([at('south'), at('north')]);
    expect(escapeRoutesOf(range, traverse).map(({ course }) => namesOn(course))).toEqual([
        ['col', 'west'],
    ]);
});

test('an escape route never repeats the planned descent', () => {
    const viaPeak = courseBy([at('north'), at('peak'), at('west')]);
    expect(escapeRoutesOf(range, viaPeak)).toEqual([]);
});

test('a side trip is offered at its first passing, and never to expert or closed ground', () => {
    const trips = sideTripsOf(range, roundTrip);
    expect(trips).toMatchObject([{ name: 'knoll', mountainId: 'knoll', lineIndex: 4 }]);
    expect(roundTrip.line[4]).toEqual(at('fork'));
    expect(trips[0].detour.distanceM).toBe(1000);
});

describe('a tap', () => {
    test('beside a trail lands on it', () => {
        const { position } = stopAtTap(range, offsetBy(between('south', 'fork', 0.4), 30, 0), 60);
        expect(position[2]).toBeCloseTo(1120);
    });

    test('just past a junction means the junction', () => {
        expect(stopAtTap(range, offsetBy(at('fork'), -15, 0), 60).position).toEqual(at('fork'));
    });

    test('near a hut means the hut', () => {
        expect(stopAtTap(range, offsetBy(at('hut'), 0, 30), 60).landmark?.name).toBe('hut');
    });

    test('on open ground or a closed trail is refused', () => {
        expect(() => stopAtTap(range, offsetBy(at('south'), 900, 0), 60)).toThrow('noTrail');
        expect(() => stopAtTap(range, between('peak', 'crater', 0.5), 60)).toThrow('closed');
    });
});

describe('the trails beneath a drawn line', () => {
    const hazardsUnder = (line) =>
        trailsBeneath(range, line).path.stretches.flatMap(({ hazardName }) => hazardName ?? []);

    test('show a hazard between two far-apart points', () => {
        expect(hazardsUnder([at('hut'), at('peak'), at('horn')])).toEqual(['arête']);
        expect(hazardsUnder([at('hut'), at('peak'), at('crater')])).toEqual(['crater']);
    });

    test('show none where a recording only wanders at its junction', () => {
        const wander = between('peak', 'horn', 0.02);
        expect(hazardsUnder([at('hut'), at('peak'), wander, at('peak'), at('col')])).toEqual([]);
    });
});
