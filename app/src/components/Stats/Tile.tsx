import { useTextScale } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

interface TileProps {
    icon: IconName;
    label: string;
    value: string;
    subject?: string;
    detail: string;
    onPress?(): void;
}

const MOST_SCALE_FOR_TWO_COLUMNS = 1.3;

/** One figure on a card of half the page's width. */
export function Tile({ icon, label, value, subject, detail, onPress }: TileProps) {
    const styles = useStyles(stylesheet);
    const wide = useTextScale() > MOST_SCALE_FOR_TWO_COLUMNS;
    return (
        <Card onPress={onPress} style={[styles.tile, wide && styles.wideTile]}>
            <Row gap="xs">
                <Icon name={icon} size={20} color="figure" />
                <Text type="tag" color="muted" style={styles.tileLabel}>
                    {label}
                </Text>
            </Row>
            <Text type="figure" color="figure">
                {value}
            </Text>
            {subject !== undefined && (
                <Text type="small" numberOfLines={2}>
                    {subject}
                </Text>
            )}
            <Text type="label" color="muted">
                {detail}
            </Text>
        </Card>
    );
}
