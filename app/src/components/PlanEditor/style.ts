import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, size, space } from '../../theme/tokens';
import { MARKER } from '../Icon/style';

export const MINUTES_PADDING = 6;

/** Above this text size, what stood side by side or stayed pinned goes into the column. */
export const LARGE_TEXT_SCALE = 1.3;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        fill: { flex: 1 },
        date: { flexGrow: 3, flexShrink: 1 },
        time: { flexGrow: 1 },
        bottom: { alignItems: 'flex-end' },
        tight: { rowGap: 0 },
        shrink: { flexShrink: 1 },

        timeline: { marginHorizontal: -space.s },
        stop: { flexDirection: 'row', gap: space.s },
        clock: { paddingVertical: 11, textAlign: 'right' },
        rail: { width: MARKER, alignItems: 'center' },
        lineAbove: { width: 2, height: (size.touch - MARKER) / 2 },
        lineBelow: { width: 2, flex: 1 },
        line: { backgroundColor: colors.progress },
        place: { minHeight: size.touch },
        placeNames: { paddingVertical: space.xs },
        outlook: { justifyContent: 'space-around' },
        centred: { alignItems: 'center', justifyContent: 'center' },
        leg: { paddingBottom: space.s },
        minutes: {
            flexGrow: 1,
            flexShrink: 1,
            minHeight: size.touch + 2,
            paddingHorizontal: MINUTES_PADDING,
            borderWidth: 1,
            borderColor: colors.well,
            borderBottomColor: colors.border,
            borderRadius: radius.control,
            backgroundColor: colors.well,
        },
        minutesInput: {
            position: 'absolute',
            left: 0,
            width: '100%',
            height: '100%',
            paddingVertical: 0,
            textAlign: 'right',
            color: colors.text,
        },
        invalid: { borderColor: colors.danger, borderBottomColor: colors.danger },
        night: { backgroundColor: colors.infoGround },
    });
