export const at = (day, hour = 0) =>
    `2024-08-${String(day).padStart(2, '0')}T${String(hour).padStart(2, '0')}:00:00+09:00`;

const series = (timeDefines, rows) => ({
    timeDefines,
    areas: rows.map(([code, columns]) => ({ area: { code }, ...columns })),
});

/**
 * A Nagano file of August 2024, in the shape that the agency gives it at that hour. Its figures
 * tell where they stand: at the first station a day's maximum is 30 plus its date and its minimum
 * 20 plus its date, and each further station is 5 colder. The weekly ones are 25 and 15 plus it.
 */
export function issue(
    day,
    hour,
    {
        area = '200020',
        weekly = '200000',
        stations = ['48156', '48361', '48491', '48331'],
        weeklyStation = '48156',
        code = '201',
        text = 'くもり　時々　晴れ',
    } = {}
) {
    const days = hour < 11 ? [day, day + 1] : [day, day + 1, day + 2];
    const slots = [day, day + 1]
        .flatMap((d) => [0, 6, 12, 18].map((h) => [d, h]))
        .slice(hour < 11 ? 1 : hour < 17 ? 2 : 3);
    const temps = [
        [at(day, 9), 30 + day],
        [at(day), 30 + day],
        [at(day + 1), 21 + day],
        [at(day + 1, 9), 31 + day],
    ].slice(hour < 17 ? 0 : 2);
    const week = [0, 1, 2, 3, 4, 5, 6].map((offset) => day + offset + (hour < 11 ? 0 : 1));
    const afterFirst = (value) => week.map((d, index) => (index === 0 ? '' : String(value(d))));
    return [
        {
            publishingOffice: '長野地方気象台',
            reportDatetime: at(day, hour),
            timeSeries: [
                series(
                    days.map((d) => at(d, d === day ? hour : 0)),
                    [
                        [
                            area,
                            {
                                weatherCodes: days.map(() => code),
                                weathers: days.map(() => text),
                                winds: days.map(() => '北の風'),
                            },
                        ],
                    ]
                ),
                series(
                    slots.map(([d, h]) => at(d, h)),
                    [[area, { pops: slots.map(([, h]) => String((h / 6) * 10)) }]]
                ),
                series(
                    temps.map(([time]) => time),
                    stations.map((station, index) => [
                        station,
                        { temps: temps.map(([, value]) => String(value - 5 * index)) },
                    ])
                ),
            ],
        },
        {
            publishingOffice: '長野地方気象台',
            reportDatetime: hour < 11 ? at(day - 1, 17) : at(day, hour < 17 ? 11 : 17),
            timeSeries: [
                series(
                    week.map((d) => at(d)),
                    [
                        [
                            weekly,
                            { weatherCodes: week.map(() => '300'), pops: afterFirst((d) => d * 5) },
                        ],
                    ]
                ),
                series(
                    week.map((d) => at(d)),
                    [
                        [
                            weeklyStation,
                            {
                                tempsMin: afterFirst((d) => 15 + d),
                                tempsMax: afterFirst((d) => 25 + d),
                            },
                        ],
                    ]
                ),
            ],
        },
    ];
}
