import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        title: {
            flexShrink: 1,
            minHeight: size.square,
            paddingHorizontal: space.l,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
        titleText: { flexShrink: 1 },
        mapButtons: { pointerEvents: 'box-none' },
        ends: { alignItems: 'stretch' },
        end: {
            flex: 1,
            paddingVertical: space.xs,
            paddingHorizontal: space.m,
            borderWidth: 1,
            borderRadius: radius.control,
            borderColor: colors.border,
        },
    });
