import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        toast: { width: '92%', borderRadius: radius.card, boxShadow: '0 4px 16px #00000040' },
        emblem: {
            alignSelf: 'center',
            padding: space.l,
            borderRadius: 2 * radius.chip,
            backgroundColor: colors.infoGround,
        },
        centred: { textAlign: 'center' },
        spinner: { padding: space.xxl },
        track: {
            height: space.s,
            borderRadius: radius.control,
            overflow: 'hidden',
            backgroundColor: colors.well,
        },
        filled: { height: '100%', borderRadius: radius.control, backgroundColor: colors.progress },
    });
