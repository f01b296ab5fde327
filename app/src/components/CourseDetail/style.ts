import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { space } from '../../theme/tokens';
import { MARKER } from '../Icon/style';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        nameRow: { rowGap: 0 },
        leg: {
            marginLeft: MARKER / 2 - 1,
            paddingLeft: MARKER / 2 + space.m - 1,
            paddingVertical: space.xs,
            borderLeftWidth: 2,
            borderColor: colors.progress,
        },
    });
