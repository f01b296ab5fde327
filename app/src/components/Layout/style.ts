import { StyleSheet } from 'react-native';

export const stylesheet = () =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'center' },
        wrap: { flexWrap: 'wrap' },
        spread: { justifyContent: 'space-between' },
        fill: { flex: 1 },
    });
