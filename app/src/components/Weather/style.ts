import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        sky: { padding: space.s, borderRadius: radius.card, backgroundColor: colors.well },
        slot: {
            flexGrow: 1,
            alignItems: 'center',
            padding: space.s,
            borderRadius: radius.control,
            backgroundColor: colors.well,
        },
        rest: { flex: 1 },
    });
