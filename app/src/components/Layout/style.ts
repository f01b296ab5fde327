import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const gapStyles = StyleSheet.create({
    xs: { gap: space.xs },
    s: { gap: space.s },
    m: { gap: space.m },
    l: { gap: space.l },
});

export const stylesheet = () =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'center' },
        wrap: { flexWrap: 'wrap' },
        spread: { justifyContent: 'space-between' },
        fill: { flex: 1 },
    });
