import { at, issue } from '../../test/issues';
import { AreaService } from '../area/area.service';
import { issueSchema } from '../forecast/interfaces/issue.input';
import { valuesOf } from '../forecast/issueValues';
import { WeatherService } from './weather.service';

const JONEN = [137.7276, 36.3255];
const ASAMA_FOOT = [138.55, 36.35];
const areas = new AreaService();

function forecast(issues, now, point = JONEN) {
    const values = issues.flatMap((file) => valuesOf(issueSchema.parse(file)));
    return new WeatherService(areas, { valuesAt: async () => values }).forecastAt(
        point,
        Date.parse(now)
    );
}
const temperatures = (days) => days.map((day) => [day.tMinC, day.tMaxC, day.station?.name.ja]);

test('series are joined by Japanese date, and an empty value is null while "0" is zero', async () => {
    const file = issue(3, 5);
    file[0].timeSeries[1].areas[0].pops.splice(0, 2, '0', '');
    const [today, tomorrow, third] = await forecast([file], at(3, 6));
    expect([today.date, tomorrow.date, third.date]).toEqual([
        '2024-08-03',
        '2024-08-04',
        '2024-08-05',
    ]);
    expect(today.sixHourPrecipProb).toEqual([null, 0, null, 30]);
});

test.each([
    [5, 300],
    [8, 300],
    [11, 201],
    [17, 201],
    [20, 201],
])('the issue of hour %i gives three days', async (hour, thirdCode) => {
    const days = await forecast([issue(3, hour)], at(3, hour));
    expect(days.map((day) => day.weatherCode)).toEqual([201, 201, thirdCode]);
});

test('today’s minimum comes only from yesterday’s issues, and an evening issue has no today', async () => {
    expect(temperatures(await forecast([issue(3, 5)], at(3, 6))).slice(0, 2)).toEqual([
        [null, 28, '松本'],
        [19, 29, '松本'],
    ]);
    expect(temperatures(await forecast([issue(2, 17), issue(3, 5)], at(3, 6)))[0]).toEqual([
        18,
        28,
        '松本',
    ]);
    expect(temperatures(await forecast([issue(3, 17)], at(3, 18)))[0]).toEqual([
        null,
        null,
        undefined,
    ]);
});

test('day three’s figures come from the weekly part, with that part’s station', async () => {
    const [, , third] = await forecast([issue(3, 11)], at(3, 12));
    expect(third).toMatchObject({
        tMinC: 20,
        tMaxC: 30,
        precipProb: 25,
        station: { name: { en: 'Nagano' } },
    });
});

test('after midnight the evening file’s first day is yesterday', async () => {
    const days = await forecast([issue(3, 17)], at(4, 2));
    expect(days.map((day) => [day.date, day.weatherCode])).toEqual([
        ['2024-08-04', 201],
        ['2024-08-05', 201],
        ['2024-08-06', 300],
    ]);
    expect(days[2].weatherText).toBeNull();
});

test('past six-hour slots are left out, and the day’s chance is the highest of the rest', async () => {
    const [today, tomorrow] = await forecast([issue(3, 17)], at(3, 18));
    expect(today.sixHourPrecipProb).toEqual([null, null, null, 30]);
    expect(tomorrow).toMatchObject({ sixHourPrecipProb: [0, 10, 20, 30], precipProb: 30 });
});

test('Tokachi is found inside another office’s file, leading zero and all', async () => {
    const file = issue(3, 5, {
        area: '014030',
        weekly: '014000',
        stations: ['20432'],
        weeklyStation: '19432',
    });
    expect(temperatures(await forecast([file], at(3, 6), [143.2, 42.92]))).toEqual([
        [null, 33, '帯広'],
        [24, 34, '帯広'],
        [20, 30, '釧路'],
    ]);
});

test('a point just off the outlines takes the nearest area, and one abroad none', () => {
    expect(areas.areaAt([139.48, 35.29]).name.ja).toBe('神奈川県 東部');
    expect(
        [
            [129.07, 35.18],
            [142.08, 45.95],
            [0, 0],
        ].map((point) => areas.areaAt(point))
    ).toEqual([null, null, null]);
});

test('an area’s station is the nearest of its own, with its height, whatever the file’s order', async () => {
    const [today] = await forecast([issue(3, 5)], at(3, 6), ASAMA_FOOT);
    expect(today).toMatchObject({
        tMaxC: 18,
        station: { name: { ja: '軽井沢' }, elevationM: 999 },
    });
});

test('the weekly area changes with the season', async () => {
    const days = await forecast(
        [issue(3, 11), issue(3, 17, { weekly: '200100', weeklyStation: '48361' })],
        at(3, 18)
    );
    expect(temperatures(days)[2]).toEqual([20, 30, '松本']);
});

test.each(['88836', '88837'])('a renumbered station is known as %s', async (code) => {
    const file = issue(3, 5, {
        area: '460040',
        weekly: '460040',
        stations: [code],
        weeklyStation: code,
    });
    expect(temperatures(await forecast([file], at(3, 6), [129.32, 28.3]))[1]).toEqual([
        24,
        34,
        '名瀬',
    ]);
});

test('a station’s position is converted from degrees and minutes', () => {
    const matsumoto = areas.areaAt(JONEN).stations.find(({ code }) => code === '48361');
    expect(matsumoto).toMatchObject({
        lat: expect.closeTo(36.247, 2),
        lon: expect.closeTo(137.97, 2),
        elevationM: 610,
    });
});

test('a code’s group is not its first digit', async () => {
    const [today] = await forecast([issue(3, 5, { code: '102' })], at(3, 6));
    expect(today).toMatchObject({ weatherCode: 102, sky: 'rain', summary: { ja: '晴一時雨' } });
});

test('a summit gets the town’s temperatures unchanged', async () => {
    const inTown = await forecast([issue(3, 5)], at(3, 6), [137.97, 36.24]);
    expect(temperatures(await forecast([issue(3, 5)], at(3, 6)))).toEqual(temperatures(inTown));
});

test('what is left of an old weekly forecast is not served as today’s', async () => {
    await expect(forecast([issue(3, 5)], at(6, 6))).rejects.toMatchObject({ status: 503 });
});
