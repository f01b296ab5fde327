import { View } from 'react-native';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useStyles } from '../../theme/useStyles';
import { Figures } from '../Figures/Figures';
import { Row } from '../Layout/Layout';
import { ActionTile } from './ActionTile';
import { figuresAhead, figuresSoFar } from './hikeFigures';
import { stylesheet } from './style';

const THREE_COLUMNS_UP_TO = 1.15;

/** The figures in fixed columns, so that none shifts as its digits change. */
export function Readings({ hike, onFinish }: { hike: HikeView; onFinish(): void }) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const figures = [...figuresAhead(wording, hike), ...figuresSoFar(wording, hike)];
    const column = useTextScale() > THREE_COLUMNS_UP_TO ? styles.half : styles.third;
    return (
        <Row gap="xs">
            <View style={styles.figures}>
                {figures.map((figure) => (
                    <View key={figure.label} style={column}>
                        <Figures figures={[figure]} />
                    </View>
                ))}
            </View>
            <ActionTile
                lit
                grow={false}
                icon="stop"
                title={wording.t('hike.buttons.finish')}
                onPress={onFinish}
            />
        </Row>
    );
}
