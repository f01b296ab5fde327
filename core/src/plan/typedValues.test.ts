import { parseAge } from './notice';
import { checkedPlanName } from './planName';
import { parseBreak, parseMinutes, parsePace, stepPace } from './typedValues';

test.each(['45', '４５', ' 45　', '045', '45分', '45 min'])('%j is 45 minutes', (text) => {
    expect(parseMinutes(text)).toBe(45);
});

test.each(['', 'abc', '-5', '1.5', '1e2', '1441', '1:30'])('%j is refused as minutes', (text) => {
    expect(parseMinutes(text)).toBeNull();
});

test('an emptied break is no break', () => {
    expect(['', '　', 'x'].map(parseBreak)).toEqual([0, 0, null]);
});

test('pace runs from 0.5 to 2.0', () => {
    expect(['0.5', '１．２', '1,15', '2'].map(parsePace)).toEqual([0.5, 1.2, 1.15, 2]);
    expect(['0.49', '2.01', '', 'slow'].map(parsePace)).toEqual([null, null, null, null]);
});

test('pace steps to whole tenths and stops at its ends', () => {
    expect([0.7, 1.1, 1.15, 2].map((pace) => stepPace(pace, 1))).toEqual([0.8, 1.2, 1.2, 2]);
    expect([0.5, 1.1, 1.15].map((pace) => stepPace(pace, -1))).toEqual([0.5, 1, 1.1]);
});

test('a plan’s name has 1 to 40 characters', () => {
    expect(checkedPlanName(`　${'𠮷'.repeat(40)} `)).toBe('𠮷'.repeat(40));
    expect(() => checkedPlanName('　')).toThrow('nameEmpty');
    expect(() => checkedPlanName('山'.repeat(41))).toThrow('nameTooLong');
});

test('an age is whole years', () => {
    expect(['４２歳', '7', '4.5', '1980'].map(parseAge)).toEqual([42, 7, null, null]);
});
