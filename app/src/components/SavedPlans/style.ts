import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        heading: { paddingRight: size.touch - space.m },
        menu: { position: 'absolute', top: space.m, right: space.s },
        actions: { flexDirection: 'row', gap: space.s, paddingLeft: space.s },
        action: {
            minWidth: 80,
            gap: space.xs,
            padding: space.s,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.card,
        },
        rename: { backgroundColor: colors.action },
        delete: { backgroundColor: colors.danger },
    });
