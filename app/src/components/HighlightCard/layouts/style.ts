import { StyleSheet } from 'react-native';
import { pictureColors as colors } from '../../../theme/pictureColors';

/** Four by five, which feeds show uncropped: 1080 × 1350 pixels on most phones. */
export const CARD = { width: 360, height: 450 };
export const MARGIN = 20;

export const styles = StyleSheet.create({
    card: { ...CARD, overflow: 'hidden', backgroundColor: colors.deep },
    paper: { backgroundColor: colors.paper },
    over: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
    placed: { position: 'absolute' },
    atFoot: { position: 'absolute', bottom: 0, left: 0 },
    sheet: { flex: 1, justifyContent: 'space-between', padding: MARGIN },
    row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
    figures: { flexDirection: 'row', gap: 18 },
    unit: { fontSize: 10 },
    brand: { alignItems: 'center', gap: 2, paddingBottom: 3 },
    outline: { marginBottom: 10 },
    map: { overflow: 'hidden', backgroundColor: colors.mapGround },
    credit: {
        position: 'absolute',
        right: 0,
        bottom: 0,
        maxWidth: '100%',
        paddingHorizontal: 4,
        backgroundColor: colors.creditGround,
    },
    band: { paddingTop: 14, paddingBottom: 16 },
    snapshot: {
        position: 'absolute',
        right: MARGIN,
        padding: 3,
        backgroundColor: colors.light,
        transform: [{ rotate: '3deg' }],
    },
    collage: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        overflow: 'hidden',
        borderRadius: 8,
    },
    bookmark: { position: 'absolute', top: 0, right: MARGIN },
});
