import { StyleSheet } from 'react-native';
import type { Colors } from '../../theme/colors';
import { space } from '../../theme/tokens';

export const stylesheet = (colors: Colors) =>
    StyleSheet.create({
        wholeLine: { width: '100%' },
        ruled: {
            justifyContent: 'flex-end',
            paddingTop: space.s,
            borderTopWidth: 1,
            borderTopColor: colors.divider,
        },
        clock: { textAlign: 'right' },
        // Keeps a name readable: at large text the button beside it moves below.
        mountain: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
    });
