import { hazardsOf } from './hazards';
import { changeCheckpoint, clockOf, startDayAt, stayAt } from './itinerary';
import { isInSeason, snowSeasonAt } from './seasons';
import { edited, leaving, roundTrip } from './testing/plans';
import { planWarnings } from './warnings';

const kinds = (plan, hazards = null) => planWarnings(plan, hazards).map(({ kind }) => kind);
const hazards = (course, around = {}) =>
    hazardsOf(course, { mountains: [], trails: [], ...around });

describe('daylight', () => {
    test.each([
        ['06:00', []],
        ['13:40', ['nearSunset']],
        ['14:00', ['afterSunset']],
        ['20:00', ['afterSunset']],
        ['03:00', ['darkStart']],
    ])('five hours from %s on 1 August', (start, expected) => {
        expect(kinds(leaving(`2025-08-01 ${start}`))).toEqual(expected);
    });

    test('breaks alone can take the finish past sunset', () => {
        const plan = leaving('2025-08-01 13:00', changeCheckpoint(2, { breakMinutes: 60 }));
        expect(kinds(plan)).toEqual(['afterSunset']);
    });

    test('a climb through the night is held to the next day’s sunset', () => {
        expect(kinds({ ...leaving('2025-08-01 22:00'), paceFactor: 2 })).toEqual(['darkStart']);
    });

    test('the suggested start and the suggested hut each mend the plan', () => {
        const plan = leaving('2025-08-01 14:00');
        const [{ latestStartAt, hutIndex }] = planWarnings(plan, null);
        expect([clockOf(latestStartAt), hutIndex]).toEqual(['13:20', 1]);
        expect(kinds(edited(plan, startDayAt(0, latestStartAt)))).toEqual([]);
        expect(kinds(edited(plan, stayAt(hutIndex)))).toEqual([]);
    });

    test.each(['坊主岩小屋', '滝谷避難小屋', null])('%s is not suggested for the night', (name) => {
        const plan = leaving('2025-08-01 14:00');
        const checkpoints = plan.checkpoints.map((checkpoint) => ({ ...checkpoint, name }));
        expect(planWarnings({ ...plan, checkpoints }, null)[0].hutIndex).toBeNull();
    });

    test('a later day is mended by its own start', () => {
        const plan = leaving('2025-08-01 08:00', changeCheckpoint(1, { nextDayStart: '16:00' }));
        const [{ dayIndex, latestStartAt }] = planWarnings(plan, null);
        const mended = edited(plan, startDayAt(dayIndex, latestStartAt));
        expect([kinds(mended), mended.departureAt]).toEqual([[], plan.departureAt]);
    });

    test('no start is suggested for a day longer than the light', () => {
        const plan = leaving('2025-08-01 06:00', changeCheckpoint(2, { segMinutes: 800 }));
        expect(planWarnings(plan, null)).toMatchObject([{ latestStartAt: null, hutIndex: 1 }]);
    });

    test('the last ride needs a quarter of an hour to spare', () => {
        const plan = leaving('2025-08-01 08:00');
        expect(kinds({ ...plan, lastRide: '13:15' })).toEqual([]);
        expect(kinds({ ...plan, lastRide: '13:10' })).toEqual(['missedRide']);
    });
});

describe('the route', () => {
    const closed = (...line) => ({ closed: true, expert: false, hazardName: '崩落地', line });
    const volcano = (id, lon) => ({
        id,
        name: id,
        romaji: null,
        lat: 36.02,
        lon,
        activeVolcano: true,
    });

    test('a closure listed after the plan was saved is found under its line', () => {
        const trails = [closed([138.0001, 36.004, 0], [138.0001, 36.008, 0])];
        expect(hazards(roundTrip(), { trails }).closed).toEqual(['崩落地']);
    });

    test('closed trails that only cross the route are no warning', () => {
        const trails = [36.002, 36.004, 36.006, 36.008, 36.012].map((lat) =>
            closed([137.99, lat, 0], [138.01, lat, 0])
        );
        expect(hazards(roundTrip(), { trails }).closed).toBeNull();
    });

    test('an expert stretch is named once, and warns even without a name', () => {
        const stretch = { expert: true, hazardName: '大キレット' };
        expect(hazards(roundTrip({ stretches: [stretch, stretch] })).expert).toEqual([
            '大キレット',
        ]);
        expect(kinds(leaving('2025-08-01 06:00'), hazards(roundTrip({ expert: true })))).toEqual([
            'expert',
        ]);
    });

    test('a volcano counts within 2 km, also for a route with no mountain', () => {
        const mountains = [volcano('near', 138.02), volcano('far', 138.03)];
        expect(hazards(roundTrip({ mountainId: null }), { mountains }).volcanoes).toEqual([
            { name: 'near', romaji: null },
        ]);
    });

    test('a route without heights says that its times are too short', () => {
        const plan = { ...leaving('2025-08-01 06:00'), course: roundTrip({ gainM: null }) };
        expect(kinds(plan)).toEqual(['noHeights']);
    });

    test('the gravest warning comes first', () => {
        expect(kinds(leaving('2026-01-10 14:00'), hazards(roundTrip()))).toEqual([
            'afterSunset',
            'snow',
        ]);
    });
});

describe('seasons', () => {
    test.each([
        ['槍ヶ岳', 3180, 36.3, '2025-06-15', true],
        ['槍ヶ岳', 3180, 36.3, '2025-08-01', false],
        ['槍ヶ岳', 3180, 36.3, '2025-10-20', true],
        ['旭岳', 2291, 43.7, '2025-09-28', true],
        ['雲取山', 2017, 35.9, '2025-10-20', false],
        ['藻岩山', 531, 43, '2026-01-10', true],
        ['高尾山', 599, 35.6, '2026-01-10', false],
        ['鶴見岳', 1375, 33.3, '2026-01-10', true],
    ])('snow on %s (%d m, %d N) on %s: %s', (_name, eleM, lat, date, expected) => {
        const season = snowSeasonAt(eleM, lat);
        expect(season !== null && isInSeason(date, season)).toBe(expected);
    });

    const TOP = [138.7274, 35.3607, 3776];
    const YOSHIDA = [138.7332, 35.3945, 2305];
    const FUJINOMIYA = [138.7335, 35.3367, 2380];
    const HOEI = [138.7517, 35.3425, 2693];
    test.each([
        ['Yoshida', [YOSHIDA, TOP, YOSHIDA], '2025-07-05', false],
        ['Yoshida', [YOSHIDA, TOP, YOSHIDA], '2025-09-11', true],
        ['Fujinomiya', [FUJINOMIYA, TOP, FUJINOMIYA], '2025-07-05', true],
        ['Fujinomiya', [FUJINOMIYA, TOP, FUJINOMIYA], '2025-07-10', false],
        ['Hōei-zan', [FUJINOMIYA, HOEI, FUJINOMIYA], '2025-09-20', false],
    ])('Fuji by %s, case %#', (_name, line, date, shut) => {
        const found = kinds(leaving(`${date} 06:00`), hazards(roundTrip({ line })));
        expect(found.includes('fujiClosed')).toBe(shut);
    });
});
