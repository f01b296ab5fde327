import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        button: {
            minHeight: size.field,
            gap: space.s,
            paddingHorizontal: space.l,
            borderRadius: radius.control,
            borderWidth: 1.5,
        },
        main: { backgroundColor: colors.action, borderColor: colors.action },
        outline: { backgroundColor: 'transparent', borderColor: colors.heading },
        plain: { backgroundColor: 'transparent', borderColor: 'transparent' },
        danger: { backgroundColor: 'transparent', borderColor: colors.danger },
        title: { flexShrink: 1, textAlign: 'center' },
        grow: { flexGrow: 1, maxWidth: '100%' },
        gloved: { minHeight: size.gloved, minWidth: size.gloved },
        centred: { alignItems: 'center', justifyContent: 'center' },
        square: {
            width: size.square,
            height: size.square,
            borderRadius: radius.card,
            backgroundColor: colors.primary,
        },
    });
