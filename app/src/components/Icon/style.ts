import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';

export const MARKER = 28;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        marker: {
            width: MARKER,
            height: MARKER,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: MARKER / 2,
            backgroundColor: colors.infoGround,
        },
        summit: { backgroundColor: colors.action },
    });
