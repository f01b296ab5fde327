import { useNavigation } from '@react-navigation/native';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { usePhotosQuery, useWaitingPhotosQuery } from '../../store/media.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { COLUMNS, stylesheet } from './style';
import { Thumbnail } from './Thumbnail';

const MOST_SHOWN = 2 * COLUMNS;

function WaitingPhotos({ recordId }: { recordId: string }) {
    const { photoCopies } = useServices();
    const { t } = useWording();
    const { count, copying } = useWaitingPhotosQuery(recordId).data ?? {};
    const giveUp = useAction(() => photoCopies.giveUp(recordId));
    if (!count) return null;
    if (copying)
        return (
            <Notice
                icon="image-sync-outline"
                message={t('media.photos.copying', { left: count })}
            />
        );
    return (
        <Notice icon="cloud-download-outline" message={t('media.photos.waiting', { count })}>
            <Button kind="outline" title={t('common.retry')} onPress={photoCopies.copyWaiting} />
            <Button kind="plain" title={t('media.photos.giveUp')} onPress={giveUp.run} />
        </Notice>
    );
}

export function RecordPhotos({ record: { id: recordId } }: { record: HikeRecord }) {
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { t } = useWording();
    const query = usePhotosQuery(recordId);
    const photos = query.data ?? [];
    const total = photos.length;
    return (
        <Card title={t('media.photos.title')}>
            {query.isError && <Pending query={query} />}
            {total === 0 ? (
                <Text type="small" color="muted">
                    {t('media.photos.private')}
                </Text>
            ) : (
                <View style={styles.grid}>
                    {photos.slice(0, MOST_SHOWN).map(({ id, uri }, index) => (
                        <Thumbnail
                            key={id}
                            uri={uri}
                            label={t('media.photos.numbered', { number: index + 1, total })}
                            onPress={() => navigation.navigate('PhotoViewer', { recordId, index })}
                        >
                            {index === MOST_SHOWN - 1 && total > MOST_SHOWN && (
                                <View style={styles.more}>
                                    <Text type="figure" color="onPrimary">
                                        +{total - MOST_SHOWN}
                                    </Text>
                                </View>
                            )}
                        </Thumbnail>
                    ))}
                </View>
            )}
            <WaitingPhotos recordId={recordId} />
            <Button
                kind="outline"
                icon="image-plus"
                title={t('media.photos.add')}
                onPress={() => navigation.navigate('AddPhotos', { recordId })}
            />
        </Card>
    );
}
