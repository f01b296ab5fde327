import { sumTotals } from '@yamashiori/core/stats/totals';
import fc from 'fast-check';
import { launch } from '../../../../dev/node/simulatedPhone';
import { addHike, TAKAO, TATESHINA, TSUKUBA } from './testing/hikes';

async function proHiker() {
    const { services } = await launch();
    await services.pro.buy();
    return services;
}

test('totals each month, with the summits set out for and reached', async () => {
    const services = await proHiker();
    await addHike(services, '2024-07-31', { distanceM: 5000, tops: { [TAKAO]: true } });
    await addHike(services, '2024-08-01', { distanceM: 7000, gainM: 800.4, movingMin: 200 });
    await addHike(services, '2024-08-20', { tops: { [TSUKUBA]: false, [TAKAO]: true } });

    expect((await services.stats.overview()).months).toEqual([
        {
            period: '2024-07',
            hikes: 1,
            distanceM: 5000,
            gainM: 0,
            movingMin: 0,
            attempts: 1,
            summits: 1,
        },
        {
            period: '2024-08',
            hikes: 2,
            distanceM: 7000,
            gainM: 800.4,
            movingMin: 200,
            attempts: 2,
            summits: 1,
        },
    ]);
});

test('each personal best names its record, and a summit missed is no height reached', async () => {
    const services = await proHiker();
    const long = await addHike(services, '2024-01-01', {
        distanceM: 21_000,
        tops: { [TATESHINA]: false },
    });
    const high = await addHike(services, '2024-02-01', {
        gainM: 700,
        highestM: 915,
        tops: { [TSUKUBA]: true },
    });
    await addHike(services, '2024-03-01', { distanceM: 21_000 });

    const { bests } = await services.stats.overview();
    expect(bests.map(({ kind, value, record }) => [kind, value, record.id])).toEqual([
        ['highest', 877, high.id],
        ['longest', 21_000, long.id],
        ['mostGain', 700, high.id],
    ]);
});

test('a draft counts nowhere until there is room for it', async () => {
    const { services } = await launch();
    const first = await addHike(services, '2024-01-01');
    await addHike(services, '2024-01-02');
    await addHike(services, '2024-01-03');
    await addHike(services, '2024-09-04', {
        movingMin: 90,
        standardMin: 100,
        tops: { [TSUKUBA]: true },
    });
    const counted = async () => ({
        ...(await services.stats.overview()),
        pace: await services.stats.personalPace(),
        ascents: (await services.peaks.peak(TSUKUBA)).ascents,
    });

    expect(await counted()).toMatchObject({
        months: [{ hikes: 3 }],
        bests: [],
        pace: null,
        ascents: [],
    });
    await services.records.remove(first.id);
    expect(await counted()).toMatchObject({
        months: [{ hikes: 2 }, { hikes: 1 }],
        pace: { factor: 0.9 },
        ascents: [{ date: '2024-09-04' }],
    });
});

test('the pace is the median of the last ten real walks', async () => {
    const services = await proHiker();
    const walk = (date, movingMin, standardMin = 300) =>
        addHike(services, date, { movingMin, standardMin });
    for (let day = 10; day < 22; day++) await walk(`2015-01-${day}`, 450);
    for (let day = 10; day < 19; day++) await walk(`2024-01-${day}`, 243);
    await walk('2024-02-01', 600);
    await walk('2024-02-02', 30);
    await walk('2024-02-03', 40, 20);

    expect(await services.stats.personalPace()).toEqual({ factor: 0.8, hikes: 10 });
});

test('the totals follow any run of additions, edits and deletions', async () => {
    const step = fc.record({
        action: fc.constantFrom('add', 'add', 'edit', 'remove'),
        date: fc.constantFrom('2023-12-31', '2024-01-01', '2024-02-29'),
        distanceM: fc.option(fc.double({ min: 0, max: 50_000, noNaN: true })),
    });
    const holds = async (steps) => {
        const { services } = await launch();
        const ids = [];
        for (const { action, date, distanceM } of steps) {
            if (action === 'add' || ids.length === 0)
                ids.push((await addHike(services, date, { distanceM })).id);
            else if (action === 'edit') await services.records.update(ids[0], { date, distanceM });
            else await services.records.remove(ids.shift());
        }
        const finished = await services.storage.records.table.where("state = 'finished'");
        const { months } = await services.stats.overview();
        expect(sumTotals(months).hikes).toBe(finished.length);
        for (const { period, distanceM } of months) {
            const inMonth = finished.filter(({ date }) => date.startsWith(period));
            expect(distanceM).toBeCloseTo(inMonth.reduce((sum, each) => sum + each.distanceM, 0));
        }
    };
    await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 15 }), holds), {
        seed: 6,
        numRuns: 20,
    });
});
