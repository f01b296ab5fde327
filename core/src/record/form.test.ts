import { UNKNOWN_FACTS } from './facts';
import { formOf, readForm } from './form';

const MILES = { distanceM: 1609.344, heightM: 0.3048 };
const initial = formOf({ ...UNKNOWN_FACTS, date: '2025-07-01', distanceM: 12_345 }, MILES);
const typed = (fields) => readForm({ ...initial, ...fields }, initial, MILES, '2025-08-01');

test('a figure that was not edited is not rounded by the form', () => {
    expect(typed({ note: ' rain ' }).change).toEqual({ note: 'rain' });
});

test('figures are read in the hiker’s units, in either width', () => {
    expect(typed({ distance: '１０', gain: '1,000', hours: '5.5' }).change).toEqual({
        distanceM: 16_093,
        gainM: 305,
        movingMin: 330,
    });
});

test('each mistake is named at its field', () => {
    expect(typed({ distance: 'far', gain: '9999999', date: '2025-08-02' }).errors).toEqual({
        distance: 'notNumber',
        gain: 'tooLarge',
        date: 'future',
    });
});
