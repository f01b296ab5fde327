import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { fonts, radius, space } from '../../theme/tokens';

export const TAB_BAR_HEIGHT = 62;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        tabBar: {
            paddingTop: space.xs,
            borderTopWidth: 0,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            backgroundColor: colors.primary,
        },
        tabLabel: { fontFamily: fonts.bold, fontWeight: 'normal', fontSize: 12, lineHeight: 18 },
    });
