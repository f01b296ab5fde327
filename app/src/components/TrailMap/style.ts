import { StyleSheet } from 'react-native';
import { mapColors } from '../../theme/mapColors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.ground },
        furniture: {
            position: 'absolute',
            left: space.l,
            right: space.l,
            flexDirection: 'row',
            alignItems: 'flex-end',
            justifyContent: 'space-between',
            gap: space.s,
            pointerEvents: 'box-none',
        },
        left: { alignItems: 'flex-start', gap: space.s, pointerEvents: 'box-none' },
        right: { flexShrink: 1, alignItems: 'flex-end', pointerEvents: 'box-none' },
        buttons: { alignItems: 'flex-end', gap: space.s, pointerEvents: 'box-none' },
        credit: { justifyContent: 'flex-end' },
        plate: {
            paddingHorizontal: space.xs,
            borderRadius: space.xs,
            backgroundColor: mapColors.plate,
            pointerEvents: 'none',
        },
        ink: { color: mapColors.ink },
        link: { color: mapColors.ink, textDecorationLine: 'underline' },
        scaleBar: {
            height: 5,
            marginTop: -3,
            marginBottom: 3,
            borderWidth: 1.5,
            borderTopWidth: 0,
            borderColor: mapColors.ink,
        },
        swatch: { borderRadius: radius.control, backgroundColor: mapColors.ground },
        legend: { columnGap: space.m, rowGap: space.xs },
        legendIcon: { width: 20, height: 20 },
    });
