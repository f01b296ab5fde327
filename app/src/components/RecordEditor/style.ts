import { StyleSheet } from 'react-native';

export const stylesheet = () =>
    StyleSheet.create({
        mountain: { justifyContent: 'flex-end' },
        wholeLine: { width: '100%' },
        pair: { alignItems: 'flex-start' },
    });
