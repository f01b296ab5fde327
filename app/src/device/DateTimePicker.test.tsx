import './testing/nativeModules';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, NativeModules, Platform } from 'react-native';
import { DateTimePicker } from './DateTimePicker';

const onChange = jest.fn();

/** Picks `isoInstant` in the native picker, and returns the options that the picker was given. */
async function pickInstant(mode, value, isoInstant) {
    const timestamp = Date.parse(isoInstant);
    render(
        <DateTimePicker
            {...{ mode, value, onChange }}
            label="Departure"
            language="ja"
            renderField={(open) => <Button title="Open" onPress={open} />}
        />
    );
    if (Platform.OS === 'ios') {
        const picker = screen.getByLabelText('Departure');
        fireEvent(picker, 'change', { nativeEvent: { timestamp } });
        return { timeZoneName: picker.props.timeZoneName, value: picker.props.date };
    }
    const { open } = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
    open.mockResolvedValue({ action: `${mode}SetAction`, timestamp });
    await act(async () => fireEvent.press(screen.getByRole('button')));
    return open.mock.lastCall[0];
}

test.each([
    ['date', '2025-08-01', '2025-08-01T12:00:00+09:00'],
    ['time', '05:30', '2025-01-01T05:30:00+09:00'],
])('a %s is shown in Japan time', async (mode, value, expected) => {
    expect(await pickInstant(mode, value, expected)).toMatchObject({
        timeZoneName: 'Asia/Tokyo',
        value: Date.parse(expected),
    });
});

test.each([
    ['date', '2025-08-01', '2025-08-03'],
    ['time', '05:30', '04:15'],
])('a picked %s is read in Japan time', async (mode, value, expected) => {
    await pickInstant(mode, value, '2025-08-02T19:15:00Z');
    expect(onChange).toHaveBeenLastCalledWith(expected);
});
