import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        page: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.background },
        map: StyleSheet.absoluteFill,
        topBar: { position: 'absolute', left: space.m, right: space.m, pointerEvents: 'box-none' },
        statusRoom: { flex: 1, alignItems: 'flex-start', gap: space.xs, pointerEvents: 'none' },
        status: {
            maxWidth: '100%',
            paddingHorizontal: space.m,
            paddingVertical: space.s,
            borderRadius: radius.chip,
        },
        shrink: { flexShrink: 1 },
        sos: {
            minWidth: size.gloved,
            minHeight: size.gloved,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.card,
            borderWidth: 2,
            borderColor: colors.danger,
            backgroundColor: colors.card,
        },
        dock: {
            maxHeight: '60%',
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
            backgroundColor: colors.card,
            overflow: 'hidden',
        },
        readings: { gap: space.s, padding: space.m },
        next: {
            minHeight: size.gloved,
            gap: space.xs,
            paddingBottom: space.s,
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderColor: colors.divider,
        },
        end: { alignItems: 'flex-end', maxWidth: '45%' },
        figures: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
        third: { width: '33.3%' },
        half: { minWidth: '50%' },
        actions: {
            paddingHorizontal: space.m,
            paddingTop: space.s,
            alignItems: 'stretch',
            borderTopWidth: StyleSheet.hairlineWidth,
            borderColor: colors.divider,
        },
        action: {
            minWidth: size.gloved,
            minHeight: size.gloved + space.xs,
            padding: space.xs,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.card,
            backgroundColor: colors.well,
        },
        spread: { flexGrow: 1 },
        lit: { backgroundColor: colors.action },
        stop: {
            paddingBottom: space.s,
            borderBottomWidth: StyleSheet.hairlineWidth,
            borderColor: colors.divider,
        },
    });
