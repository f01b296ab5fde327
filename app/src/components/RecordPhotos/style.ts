import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { pictureColors } from '../../theme/pictureColors';
import { radius, space } from '../../theme/tokens';

export const COLUMNS = 3;
const HALF_GAP = 2;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
        listRow: { marginHorizontal: -HALF_GAP, marginBottom: -space.m },
        cell: {
            width: `${Math.floor(10_000 / COLUMNS) / 100}%`,
            aspectRatio: 1,
            padding: HALF_GAP,
        },
        thumbnail: { flex: 1, borderRadius: radius.control, backgroundColor: colors.well },
        tick: {
            position: 'absolute',
            top: space.s,
            right: space.s,
            borderRadius: radius.chip,
            backgroundColor: colors.card,
        },
        more: {
            position: 'absolute',
            inset: HALF_GAP,
            alignItems: 'center',
            justifyContent: 'center',
            borderRadius: radius.control,
            backgroundColor: `${pictureColors.night}A6`,
        },
        stage: { flex: 1, backgroundColor: pictureColors.night },
        viewerBar: { paddingHorizontal: space.l, paddingBottom: space.s },
        caption: { textAlign: 'center' },
    });
