import { TIMELAPSE } from '@yamashiori/core/timelapse/scene';
import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        stage: {
            aspectRatio: TIMELAPSE.width / TIMELAPSE.height,
            justifyContent: 'center',
            overflow: 'hidden',
            borderRadius: radius.card,
            backgroundColor: colors.primary,
        },
        making: { gap: space.m, padding: space.xxl },
        centred: { textAlign: 'center' },
    });
