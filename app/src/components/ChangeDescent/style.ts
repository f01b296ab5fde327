import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        heading: { gap: 0, paddingVertical: space.m },
        option: {
            gap: space.s,
            paddingVertical: space.m,
            paddingHorizontal: space.l,
            borderRadius: radius.card,
            borderWidth: 2,
            borderColor: colors.card,
            backgroundColor: colors.card,
        },
        chosen: { borderColor: colors.action },
    });
