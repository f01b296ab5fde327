import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useSyncStatusQuery } from '../../store/safekeeping.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Pending } from '../Feedback/Pending';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

export function SyncStatus() {
    const { t, format, explain } = useWording();
    const styles = useStyles(stylesheet);
    const { sync } = useServices();
    const status = useSyncStatusQuery();
    if (!status.data) return <Pending query={status} />;

    const { lastSyncAt: at, waiting, progress, error } = status.data;
    const settled = at !== null && waiting === 0 && error === null;
    return (
        <>
            <Row gap="m" style={styles.inset}>
                <Icon name={settled ? 'cloud-check-outline' : 'cloud-clock-outline'} />
                <Column fill>
                    <Text type="strong">
                        {waiting > 0
                            ? t('safekeeping.sync.waiting', { count: waiting })
                            : t('safekeeping.sync.nothingWaiting')}
                    </Text>
                    <Text type="small" color="muted">
                        {at === null
                            ? t('safekeeping.sync.never')
                            : t('safekeeping.sync.last', {
                                  day: format.day(at),
                                  clock: format.clock(at),
                              })}
                    </Text>
                </Column>
            </Row>
            {error !== null && <Notice tone="warning" message={explain(error)} />}
            {!!progress && (
                <ProgressBar fraction={progress} label={t('safekeeping.sync.running')} />
            )}
            <Button
                kind="outline"
                icon="sync"
                title={t('safekeeping.sync.now')}
                busy={progress !== null}
                onPress={sync.now}
            />
        </>
    );
}
