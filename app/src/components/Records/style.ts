import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius } from '../../theme/tokens';

export const THUMBNAIL = 64;

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        thumbnail: {
            width: THUMBNAIL,
            height: THUMBNAIL,
            alignItems: 'center',
            justifyContent: 'center',
            alignSelf: 'flex-start',
            borderRadius: radius.card,
            backgroundColor: colors.primary,
        },
    });
