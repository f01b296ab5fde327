import { StyleSheet } from 'react-native';
import { radius } from '../../theme/tokens';
import { CARD } from './layouts/style';

export const stylesheet = () =>
    StyleSheet.create({
        stage: {
            aspectRatio: CARD.width / CARD.height,
            overflow: 'hidden',
            borderRadius: radius.card,
        },
        scaled: { position: 'absolute', ...CARD, transformOrigin: 'top left' },
        thumbnail: { width: 72 },
    });
