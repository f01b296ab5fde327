import { DAY_MS, HOUR_MS } from '@yamashiori/core/time/japanTime';
import { expectsStrongWind, expectsThunder } from '@yamashiori/core/weather/reading';
import { launch } from '../../../../dev/node/simulatedPhone';

const yari = { id: 'yn533', name: '槍ヶ岳', lat: 36.342, lon: 137.6477 };

afterEach(() => jest.useRealTimers());

test('only the mountain’s position is sent, and thunder is read from the text', async () => {
    const { phone, services } = await launch();
    const asked = jest.spyOn(phone.weatherSource, 'forecastAt');
    const forecasts = (await services.weather.latest(yari)).days.map((day) => day.forecast);
    expect(asked.mock.calls[0][0]).toEqual({ lat: 36.342, lon: 137.6477 });
    expect(forecasts.map(expectsThunder)).toEqual([false, true, null]);
    expect(forecasts.map(expectsStrongWind)).toEqual([false, true, false]);
});

test.each(['slow', 'refusing', 'malformed'])(
    'a %s server leaves the cached forecast, after a restart too',
    async (fault) => {
        const { phone, services } = await launch();
        const { fetchedAt } = await services.weather.latest(yari);
        phone.forecastFaults.set({ [fault]: true });
        phone.clock.advance(2 * HOUR_MS);
        const { weather } = (await launch(phone)).services;
        jest.useFakeTimers();
        const asking = weather.latest(yari);
        await jest.advanceTimersByTimeAsync(8000);
        expect(await asking).toMatchObject({
            fromCache: true,
            fetchedAt,
            checkedAt: fetchedAt + 2 * HOUR_MS,
        });
    }
);

test('cached days that have passed are never shown as today, and the sun needs no signal', async () => {
    const { phone, services } = await launch();
    await services.weather.latest(yari);
    phone.conditions.set({ offline: true });
    phone.clock.advance(2 * DAY_MS);
    expect((await services.weather.latest(yari)).days.map((day) => day.forecast?.date)).toEqual([
        '2025-08-03',
        undefined,
        undefined,
    ]);
    phone.clock.advance(DAY_MS);
    const { fetchedAt, days } = await services.weather.latest(yari);
    expect(fetchedAt).toBeNull();
    expect(services.settings.wording().format.clock(days[0].sunsetAt)).toMatch(/^18:5/);
});
