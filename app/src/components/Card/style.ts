import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        card: {
            gap: space.m,
            padding: space.xl,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
    });
