import { monthsOfYear, percentOf, sumTotals, yearlyTotals } from './totals';

const month = (period, hikes) => ({ ...sumTotals([]), period, hikes });
const MONTHS = [month('2022-03', 1), month('2024-01', 2), month('2024-12', 4)];

test('a chart keeps the months and years without a hike', () => {
    expect(
        monthsOfYear(MONTHS, '2024')
            .map(({ hikes }) => hikes)
            .join('')
    ).toBe('200000000004');
    expect(yearlyTotals(MONTHS)).toEqual([month('2022', 1), month('2023', 0), month('2024', 6)]);
});

test('rounding never makes a list look complete or untouched', () => {
    expect([0, 1, 150, 300, 301].map((part) => percentOf(part, 301))).toEqual([0, 1, 50, 99, 100]);
});
