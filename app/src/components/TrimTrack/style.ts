import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { size } from '../../theme/tokens';

const THUMB = 24;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        slider: {
            flex: 1,
            height: size.touch,
            marginHorizontal: THUMB / 2,
            justifyContent: 'center',
        },
        rail: {
            height: 6,
            borderRadius: 3,
            justifyContent: 'center',
            backgroundColor: colors.divider,
            pointerEvents: 'none',
        },
        kept: {
            position: 'absolute',
            height: 6,
            borderRadius: 3,
            backgroundColor: colors.progress,
        },
        thumb: {
            position: 'absolute',
            width: THUMB,
            height: THUMB,
            marginLeft: -THUMB / 2,
            borderRadius: THUMB / 2,
            backgroundColor: colors.action,
        },
    });
