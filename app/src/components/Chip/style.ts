import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        chip: {
            flexDirection: 'row',
            alignItems: 'center',
            justifyContent: 'center',
            gap: space.xs,
            maxWidth: '100%',
            paddingHorizontal: space.m,
            paddingVertical: space.xs,
            borderRadius: radius.chip,
            borderWidth: 1,
            borderColor: colors.divider,
            backgroundColor: colors.well,
        },
        selected: { backgroundColor: colors.action, borderColor: colors.action },
        title: { flexShrink: 1 },
    });
