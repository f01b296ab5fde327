import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useColors, useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const LOOKS = {
    night: { icon: 'weather-night', ground: 'infoGround', ink: 'heading' },
    rest: { icon: 'pause', ground: 'infoGround', ink: 'heading' },
    offRoute: { icon: 'alert', ground: 'hard', ink: 'onGrade' },
    locating: { icon: 'crosshairs-question', ground: 'medium', ink: 'onGrade' },
    onRoute: { icon: 'check-bold', ground: 'easy', ink: 'onGrade' },
    recording: { icon: 'record-circle-outline', ground: 'easy', ink: 'onGrade' },
} as const;

function statusOf({ guidance: { pause, deviation }, here, route }: HikeView): keyof typeof LOOKS {
    if (deviation.off) return 'offRoute';
    if (pause) return pause.kind;
    if (!here) return 'locating';
    return route ? 'onRoute' : 'recording';
}

export function StatusPill({ hike }: { hike: HikeView }) {
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const status = statusOf(hike);
    const { icon, ground, ink } = LOOKS[status];
    return (
        <Row gap="xs" style={[styles.status, { backgroundColor: useColors()[ground] }]}>
            <Icon name={icon} size={18} color={ink} />
            <Text type="strong" color={ink} style={styles.shrink}>
                {t(`hike.status.${status}`)}
            </Text>
        </Row>
    );
}
