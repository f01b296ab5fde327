import { StyleSheet } from 'react-native';

export const stylesheet = () => StyleSheet.create({ drawing: { pointerEvents: 'none' } });
