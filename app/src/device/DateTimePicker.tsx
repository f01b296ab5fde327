import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { inJapan, japanInstant } from '@yamashiori/core/time/japanTime';
import { Platform, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../interfaces/dateTimePicker';

const ANY_DAY = '2025-01-01';

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });

export function DateTimePicker({
    mode,
    value,
    label,
    language,
    dark,
    onChange,
    renderField,
}: DateTimePickerProps) {
    const shared = {
        mode,
        timeZoneName: 'Asia/Tokyo',
        value: new Date(
            mode === 'date' ? japanInstant(value, '12:00') : japanInstant(ANY_DAY, value)
        ),
        onValueChange: (_event: unknown, picked: Date) =>
            onChange(inJapan(picked.getTime()).format(mode === 'date' ? 'YYYY-MM-DD' : 'HH:mm')),
    };
    if (Platform.OS === 'android') {
        return renderField(() => DateTimePickerAndroid.open({ ...shared, is24Hour: true }));
    }
    return (
        <NativePicker
            {...shared}
            display="compact"
            accessibilityLabel={label}
            locale={language}
            themeVariant={dark ? 'dark' : 'light'}
            style={styles.picker}
        />
    );
}
