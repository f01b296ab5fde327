import { StyleSheet } from 'react-native';
import { radius } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        tag: {
            alignSelf: 'flex-start',
            maxWidth: '100%',
            paddingHorizontal: 10,
            paddingVertical: 3,
            borderRadius: radius.chip,
        },
        title: { flexShrink: 1 },
    });
