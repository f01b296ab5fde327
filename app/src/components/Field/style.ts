import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        box: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.s,
            minHeight: size.field,
            paddingHorizontal: space.m,
            borderWidth: 1,
            borderRadius: radius.control,
            borderColor: colors.border,
            backgroundColor: colors.card,
        },
        search: { paddingRight: 0 },
        invalid: { borderColor: colors.danger },
        input: {
            flex: 1,
            minWidth: 0,
            minHeight: size.touch,
            padding: 0,
            color: colors.text,
            outlineWidth: 0,
            outlineStyle: 'solid',
        },
        multiline: { minHeight: 2 * size.field, paddingVertical: space.m, verticalAlign: 'top' },
        shown: { flexShrink: 1 },
    });
