import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        candidate: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.m,
            padding: space.l,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
        details: { rowGap: 0, columnGap: space.xs },
        cover: {
            width: 64,
            height: 64,
            borderRadius: radius.control,
            backgroundColor: colors.well,
        },
    });
