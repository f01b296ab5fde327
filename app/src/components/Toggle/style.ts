import { StyleSheet } from 'react-native';

export const stylesheet = () =>
    StyleSheet.create({
        toggle: { justifyContent: 'center' },
        drawing: { pointerEvents: 'none' },
    });
