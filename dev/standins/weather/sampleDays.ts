export const SAMPLE_OFFICE = 'SAMPLE サンプル (not a real forecast)';

/** The three days that both the stand-in and the sample forecast files tell of. */
export const SAMPLE_DAYS = [
    {
        weatherCode: 101,
        sky: 'clear',
        summary: { ja: '晴時々曇', en: 'Partly cloudy' },
        weatherText: '【サンプル】晴れ　時々　くもり',
        wind: '北の風',
        tMaxC: 28,
        tMinC: null,
        sixHourPrecipProb: [null, 0, 10, 10],
    },
    {
        weatherCode: 201,
        sky: 'cloudy',
        summary: { ja: '曇時々晴', en: 'Mostly cloudy' },
        weatherText: '【サンプル】くもり　時々　晴れ　所により　夕方　雷雨',
        wind: '南の風　やや強く',
        tMaxC: 26,
        tMinC: 18,
        sixHourPrecipProb: [10, 20, 40, 30],
    },
    {
        weatherCode: 300,
        sky: 'rain',
        summary: { ja: '雨', en: 'Rain' },
        weatherText: null,
        wind: null,
        tMaxC: 22,
        tMinC: 17,
        sixHourPrecipProb: [null, null, null, null],
    },
] as const;

export const SAMPLE_DAILY_RAIN = [10, 40, 80];
