import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const stylesheet = () =>
    StyleSheet.create({
        checklist: { rowGap: 0 },
        item: { flexDirection: 'row', alignItems: 'center', gap: space.xs, width: '48%' },
        wide: { width: '100%' },
        itemTitle: { flex: 1 },
    });
