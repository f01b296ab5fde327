import { StyleSheet } from 'react-native';
import { size } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        target: { minHeight: size.touch, minWidth: size.touch },
        pressed: { opacity: 0.65 },
        disabled: { opacity: 0.45 },
    });
