import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { radius, space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        benefits: {
            padding: space.l,
            borderRadius: radius.card,
            backgroundColor: colors.infoGround,
        },
        benefit: { flex: 1 },
    });
