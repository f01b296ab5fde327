import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        notice: { padding: space.l, borderRadius: radius.card },
        top: { alignItems: 'flex-start' },
    });
