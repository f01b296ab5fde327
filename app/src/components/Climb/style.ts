import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const PICTURE = { width: 168, height: 112 };

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        shortcut: {
            flexGrow: 1,
            flexBasis: '45%',
            flexDirection: 'row',
            alignItems: 'center',
            gap: space.s,
            minHeight: size.gloved,
            paddingVertical: space.s,
            paddingHorizontal: space.m,
            borderRadius: radius.card,
            backgroundColor: colors.card,
        },
        hidden: { display: 'none' },
        wideShortcut: { flexBasis: '100%' },
        shortcutTitle: { flex: 1 },
        section: { marginTop: space.s },
        shelf: { minHeight: 240, marginTop: space.s },
        shelfRow: { marginHorizontal: -space.l },
        shelfContent: { gap: space.m, paddingHorizontal: space.l },
        card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.card },
        picture: { aspectRatio: PICTURE.width / PICTURE.height, backgroundColor: colors.well },
        caption: { padding: space.m },
    });
