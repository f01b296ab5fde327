import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.s, rowGap: space.s },
        figure: { flexGrow: 1, maxWidth: '100%' },
    });
