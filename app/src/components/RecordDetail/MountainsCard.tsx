import { useNavigation } from '@react-navigation/native';
import type { RecordMountain } from '@yamashiori/core/record/model';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Chip } from '../Chip/Chip';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

function MountainLine({ mountain }: { mountain: RecordMountain }) {
    const { t, format, names } = useWording();
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { mountainId, elevationM, summited, summitAt } = mountain;
    const reached =
        summitAt === null
            ? t('logbook.detail.summited')
            : t('logbook.detail.summitedAt', { time: format.clock(summitAt) });
    return (
        <Row wrap>
            <Row gap="m" style={styles.mountain}>
                <Icon
                    name={summited ? 'flag-variant' : 'flag-variant-off-outline'}
                    color={summited ? 'figure' : 'muted'}
                />
                <Column fill>
                    <Text type="strong">
                        {names.mountain(mountain)}
                        {elevationM !== null && (
                            <Text
                                type="small"
                                color="muted"
                            >{` ${format.height(elevationM)}`}</Text>
                        )}
                    </Text>
                    <Text type="small" color="muted">
                        {summited ? reached : t('logbook.detail.notSummited')}
                    </Text>
                </Column>
            </Row>
            {mountainId !== null && (
                <Chip
                    icon="hiking"
                    title={t('logbook.detail.climb')}
                    onPress={() => navigation.navigate('CourseList', { mountainId })}
                />
            )}
        </Row>
    );
}

export function MountainsCard({ mountains }: { mountains: RecordMountain[] }) {
    const { t } = useWording();
    return (
        <Card title={t('logbook.detail.mountains')}>
            {mountains.map((mountain, index) => (
                <MountainLine key={index} mountain={mountain} />
            ))}
        </Card>
    );
}
