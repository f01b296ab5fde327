import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        row: { flexDirection: 'row', alignItems: 'center', gap: space.m },
        drawing: { pointerEvents: 'none' },
    });
