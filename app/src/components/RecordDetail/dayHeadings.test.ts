import { findDayHeadings } from './dayHeadings';

const createPassages = (...times) =>
    times.map((time) => ({ at: time && Date.parse(`${time}+09:00`) }));

test('a multi-day hike has a heading at the first passage reached each day', () => {
    const passages = createPassages(
        '2025-08-02T07:00',
        '2025-08-02T12:00',
        null,
        '2025-08-03T06:00'
    );
    expect(findDayHeadings(passages)).toEqual(['2025-08-02', null, null, '2025-08-03']);
});

test('a single-day hike that crosses midnight UTC has no heading', () => {
    const passages = createPassages('2025-08-02T07:00', '2025-08-02T12:00');
    expect(findDayHeadings(passages)).toEqual([null, null]);
});
