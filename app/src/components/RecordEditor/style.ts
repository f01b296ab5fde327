import { StyleSheet } from 'react-native';

export const stylesheet = () =>
    StyleSheet.create({
        pair: { alignItems: 'flex-start' },
    });
