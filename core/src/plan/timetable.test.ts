import fc from 'fast-check';
import { japanInstant, MINUTE_MS } from '../time/japanTime';
import { figuresBetween } from './dayFigures';
import { changeCheckpoint, clockOf, departOn, newItinerary, stayAt } from './itinerary';
import { dayClock, edited, leaving, roundTrip } from './testing/plans';
import { isDayHike, summitDateOf, timetableOf } from './timetable';

const passings = (plan) =>
    timetableOf(plan).stops.map((stop) => `${clockOf(stop.arriveAt)}-${clockOf(stop.leaveAt)}`);

describe('passing times', () => {
    test('arrival leaves out the break, and leaving includes it', () => {
        const plan = leaving('2025-08-01 06:00', changeCheckpoint(1, { breakMinutes: 10 }));
        expect(passings(plan).slice(0, 3)).toEqual(['06:00-06:00', '07:00-07:10', '09:10-09:10']);
    });

    test('pace multiplies walking and not breaks', () => {
        const plan = leaving('2025-08-01 06:00', changeCheckpoint(2, { breakMinutes: 30 }));
        const { finishAt, finishWithoutRestsAt } = timetableOf({ ...plan, paceFactor: 1.5 });
        expect([finishWithoutRestsAt, finishAt].map(clockOf)).toEqual(['13:30', '14:00']);
    });

    test('a departure written in another zone gives the same timetable', () => {
        const plan = leaving('2025-08-01 05:30');
        expect(timetableOf({ ...plan, departureAt: '2025-07-31T20:30:00Z' })).toEqual(
            timetableOf(plan)
        );
    });

    test('changing the date keeps the time, and the reverse', () => {
        const plan = leaving('2025-08-01 05:30', departOn({ date: '2025-09-03' }));
        expect(plan.departureAt).toBe('2025-09-03T05:30:00+09:00');
        expect(edited(plan, departOn({ clock: '00:10' })).departureAt).toBe(
            '2025-09-03T00:10:00+09:00'
        );
    });

    test('time never runs backwards, whatever the minutes and nights', () => {
        const clock = fc.nat(1439).map((minute) => clockOf(minute * MINUTE_MS));
        const times = fc.record({
            segMinutes: fc.nat(1440),
            breakMinutes: fc.nat(1440),
            nextDayStart: fc.option(clock),
        });
        fc.assert(
            fc.property(
                clock,
                fc.array(times, { minLength: 4, maxLength: 4 }),
                (start, changes) => {
                    const edits = changes.map((change, index) =>
                        changeCheckpoint(index + 1, change)
                    );
                    const { stops } = timetableOf(leaving(`2025-08-01 ${start}`, ...edits));
                    const instants = stops.flatMap((stop) => [stop.arriveAt, stop.leaveAt]);
                    expect(instants).toEqual([...instants].sort((a, b) => a - b));
                }
            ),
            { seed: 4 }
        );
    });
});

describe('nights', () => {
    test('each day has its own start, totals and sunset', () => {
        const timetable = timetableOf(
            leaving(
                '2025-08-01 13:00',
                stayAt(1),
                changeCheckpoint(3, { nextDayStart: '07:30', breakMinutes: 45 })
            )
        );
        expect(
            timetable.days.map((day) => [dayClock(day.startAt), day.walkingMin, day.breakMin])
        ).toEqual([
            ['08-01 13:00', 60, 0],
            ['08-02 06:00', 210, 0],
            ['08-03 07:30', 30, 0],
        ]);
        expect(dayClock(timetable.days[2].sunsetAt)).toMatch(/^08-03 18:5/);
        expect(summitDateOf(timetable, 'top')).toBe('2025-08-02');
    });

    test.each([
        ['reached before the hour of the next start', '04:00', '06:00', '08-02 06:00'],
        ['reached after midnight', '23:30', '06:00', '08-02 06:00'],
        ['left the same evening, for the sunrise', '15:00', '23:30', '08-01 23:30'],
        ['left in the small hours', '15:00', '01:00', '08-02 01:00'],
    ])('a hut %s', (_case, departure, nextDayStart, expected) => {
        const plan = leaving(`2025-08-01 ${departure}`, changeCheckpoint(1, { nextDayStart }));
        expect(dayClock(timetableOf(plan).days[1].startAt)).toBe(expected);
    });

    test('the days add up to the published figures of the course', () => {
        const course = roundTrip({ distanceM: 5000, gainM: 1200 });
        const [up, rest] = [figuresBetween(course, 0, 1), figuresBetween(course, 1, 4)];
        expect(up).toEqual({ distanceM: expect.closeTo(1250), gainM: 600, lossM: 0 });
        expect(rest).toEqual({ distanceM: expect.closeTo(3750), gainM: 600, lossM: 1000 });
        expect(figuresBetween(roundTrip({ gainM: null }), 0, 1).gainM).toBeNull();
    });
});

describe('the turn-back time', () => {
    const plan = leaving(
        '2025-08-01 06:00',
        changeCheckpoint(2, { breakMinutes: 60 }),
        changeCheckpoint(3, { breakMinutes: 20 })
    );

    test('leaves the descent, its breaks and half an hour before sunset', () => {
        const [{ turnBack, sunsetAt }] = timetableOf(plan).days;
        expect(turnBack).toMatchObject({ index: 2, limit: 'sunset' });
        expect(clockOf(turnBack.at)).toBe(clockOf(sunsetAt - (120 + 20 + 30) * MINUTE_MS));
    });

    test('follows the last ride only when that comes first', () => {
        const turnBack = (lastRide) => timetableOf({ ...plan, lastRide }).days[0].turnBack;
        expect([clockOf(turnBack('16:00').at), turnBack('16:00').limit]).toEqual([
            '13:25',
            'lastRide',
        ]);
        expect(turnBack('21:00').limit).toBe('sunset');
    });

    test('a last train after midnight is that of the coming night', () => {
        expect(dayClock(timetableOf({ ...plan, lastRide: '00:10' }).lastRideAt)).toBe(
            '08-02 00:10'
        );
    });

    test('on an earlier day, aims for the hut and not the last ride', () => {
        const { days } = timetableOf({ ...edited(plan, stayAt(3)), lastRide: '09:00' });
        expect(days.map(({ turnBack }) => turnBack?.limit)).toEqual(['sunset', undefined]);
    });

    test('is for the high point of a route that names no summit', () => {
        const checkpoints = plan.checkpoints.map((one) => ({
            ...one,
            kind: 'waypoint',
            mountainId: null,
        }));
        expect(timetableOf({ ...plan, checkpoints }).days[0].turnBack.index).toBe(2);
    });
});

test.each([
    ['a short course, planned in the evening', 200, '2025-08-01 20:00', '08-02 08:00'],
    ['a short course, planned at dawn', 200, '2025-08-01 05:00', '08-01 08:00'],
    ['a full day', 420, '2025-08-01 20:00', '08-02 06:30'],
    ['a very long day in summer', 900, '2025-08-01 20:00', '08-02 05:00'],
    ['a very long day in winter', 900, '2025-12-20 20:00', '12-21 07:00'],
])('the first departure offered for %s', (_case, courseTimeMin, now, expected) => {
    const { departureAt } = newItinerary(
        roundTrip({ courseTimeMin }),
        japanInstant(...now.split(' '))
    );
    expect(dayClock(Date.parse(departureAt))).toBe(expected);
});

describe('isDayHike', () => {
    test.each([
        ['five hours in daylight', true, leaving('2025-08-01 06:00')],
        ['five hours that end after sunset', true, leaving('2025-08-01 15:00')],
        ['five hours that pass midnight', false, leaving('2025-08-01 22:00')],
        [
            'twenty hours within one date',
            false,
            leaving('2025-08-01 02:00', () => ({ paceFactor: 4 })),
        ],
        ['a plan with a night', false, leaving('2025-08-01 06:00', stayAt(1))],
    ])('%s: %s', (_description, expected, plan) => {
        expect(isDayHike(timetableOf(plan))).toBe(expected);
    });
});
