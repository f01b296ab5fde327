import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        topBar: { position: 'absolute', left: space.l, right: space.l, pointerEvents: 'box-none' },
        panel: {
            marginTop: -radius.card,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            overflow: 'hidden',
            backgroundColor: colors.card,
        },
        panelContent: { gap: space.m, padding: space.l },
        footer: { paddingHorizontal: space.l, paddingTop: space.s, paddingBottom: space.m },
        cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
        coverContent: { gap: space.s, padding: space.l, paddingTop: 0 },
    });
