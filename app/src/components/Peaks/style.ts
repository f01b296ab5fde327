import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        fill: { flex: 1 },
        row: {
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.m,
            paddingVertical: space.m,
            paddingHorizontal: space.l,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
        completion: { gap: space.xs, justifyContent: 'center' },
        back: { position: 'absolute', left: space.l },
    });
