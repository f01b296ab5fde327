import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
        carded: {
            paddingVertical: space.m,
            paddingHorizontal: space.l,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
    });
