import { useNavigation } from '@react-navigation/native';
import type { MapArea } from '@yamashiori/core/tiles/area';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { useAction } from '../Feedback/useAction';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { AreaProgress } from './AreaProgress';
import { areaWords } from './areaWords';
import { stylesheet } from './style';

const STATE_LOOKS = {
    queued: { tone: 'warning', icon: 'clock-outline' },
    downloading: { tone: 'neutral', icon: 'download' },
    ready: { tone: 'good', icon: 'check' },
    failed: { tone: 'danger', icon: 'alert-outline' },
} as const;

interface AreaCardProps {
    area: MapArea;
    online: boolean;
    onDelete(): void;
}

export function AreaCard({ area, online, onDelete }: AreaCardProps) {
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { maps } = useServices();
    const wording = useWording();
    const { t } = wording;
    const words = areaWords(wording);
    const { id, state, failure } = area;
    const name = words.name(area);
    const cancel = useAction(() => maps.remove(id));
    const retry = useAction(() => maps.retry(id));
    const isComing = state === 'queued' || state === 'downloading';

    return (
        <Card testID="map-area" style={styles.area}>
            <Row>
                <Column fill gap="xs">
                    <Text type="heading">{name}</Text>
                    <Row wrap>
                        <Tag title={t(`maps.states.${state}`)} {...STATE_LOOKS[state]} />
                        {state === 'ready' && (
                            <Text type="strong" color="figure">
                                {words.size(area.sizeBytes)}
                            </Text>
                        )}
                    </Row>
                    <Text type="small" color="muted">
                        {words.extent(area)}
                    </Text>
                </Column>
                <Row style={styles.actions}>
                    {state === 'ready' && (
                        <IconButton
                            plain
                            icon="map-outline"
                            label={t('maps.viewLabel', { name })}
                            onPress={() => navigation.navigate('SavedMap', { areaId: id })}
                        />
                    )}
                    {isComing ? (
                        <IconButton
                            plain
                            icon="close"
                            label={t('maps.cancelLabel', { name })}
                            disabled={cancel.busy}
                            onPress={cancel.run}
                        />
                    ) : (
                        <IconButton
                            plain
                            icon="trash-can-outline"
                            label={t('maps.deleteLabel', { name })}
                            onPress={onDelete}
                        />
                    )}
                </Row>
            </Row>
            {state === 'downloading' && <AreaProgress area={area} />}
            {state === 'queued' && <Text type="small">{words.waiting(online)}</Text>}
            {failure && (
                <>
                    <Text type="small" color="danger" role="alert">
                        {t(`maps.failures.${failure}`)}
                    </Text>
                    <Button
                        kind="outline"
                        icon="refresh"
                        title={t('common.retry')}
                        busy={retry.busy}
                        onPress={retry.run}
                    />
                </>
            )}
        </Card>
    );
}
