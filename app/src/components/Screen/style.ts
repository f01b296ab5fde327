import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        page: { flex: 1, backgroundColor: colors.background },
        topBar: { paddingHorizontal: space.l, paddingBottom: space.s },
        floatingBar: {
            position: 'absolute',
            left: space.l,
            right: space.l,
            pointerEvents: 'box-none',
        },
        backdrop: { position: 'absolute', top: 0, left: 0, right: 0 },
        opaque: { backgroundColor: colors.background },
        content: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.xxl },
        overPicture: { marginTop: -space.l },
        listHeader: { gap: space.m },
        fixedHeader: { gap: space.m, paddingHorizontal: space.l, paddingBottom: space.m },
        tabTitle: { minHeight: size.square, marginTop: space.l },
        title: { flex: 1 },
        footer: {
            gap: space.s,
            paddingTop: space.m,
            paddingHorizontal: space.l,
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.divider,
            backgroundColor: colors.card,
        },
    });
