import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        shade: { backgroundColor: colors.scrim },
        sheet: {
            height: 'auto',
            maxHeight: '88%',
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            backgroundColor: colors.card,
        },
        header: { paddingLeft: space.xl, paddingRight: space.s, paddingVertical: space.m },
        title: { flex: 1 },
        content: { gap: space.m, paddingHorizontal: space.xl },
    });
