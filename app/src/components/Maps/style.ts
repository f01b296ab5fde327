import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        area: { paddingVertical: space.l },
        actions: { gap: 0, marginRight: -space.s },
        topBar: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'box-none' },
        nameplate: { flexShrink: 1, paddingVertical: space.m, paddingHorizontal: space.l },
    });
