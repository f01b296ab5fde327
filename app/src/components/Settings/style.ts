import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        inset: { padding: space.m, borderRadius: radius.card, backgroundColor: colors.well },
        statement: { alignItems: 'flex-start' },
    });
