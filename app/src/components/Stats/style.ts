import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';

export const CHART_HEIGHT = 190;

export const stylesheet = () =>
    StyleSheet.create({
        chart: { height: CHART_HEIGHT, marginHorizontal: -space.m },
        period: { flex: 1, textAlign: 'center' },
        section: { marginTop: space.s },
        tiles: { alignItems: 'stretch' },
        tile: { flexGrow: 1, flexBasis: '45%', gap: space.xs, padding: space.l },
        wideTile: { flexBasis: '100%' },
        tileLabel: { flex: 1 },
    });
