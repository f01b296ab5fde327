import type { HikeRecord } from '@yamashiori/core/record/model';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { useServices, useViews } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useTimelapseSceneQuery } from '../../store/media.queries';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { ProgressBar } from '../Feedback/ProgressBar';
import { useAction } from '../Feedback/useAction';
import { ShareGate } from '../HighlightCard/ShareGate';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

function Studio({ record }: { record: HikeRecord }) {
    const styles = useStyles(stylesheet);
    const { timelapse } = useServices();
    const { TimelapseEncoder, VideoPlayer } = useViews();
    const { t, format, names, explain } = useWording();
    const query = useTimelapseSceneQuery(record.id);
    const scene = query.data;
    const [fraction, setFraction] = useState(0);
    const [failure, setFailure] = useState<string | null>(null);
    const [video, setVideo] = useState<{ path: string; uri: string } | null>(null);
    const noEncoder = t('media.errors.noEncoder');
    const share = useAction(() => video && timelapse.share(video.path));

    function renderBody() {
        if (query.isError) return <Pending query={query} />;
        if (scene === null) {
            return (
                <EmptyState
                    icon="map-marker-path"
                    title={t('media.timelapse.noTrack')}
                    advice={t('media.timelapse.noTrackAdvice')}
                />
            );
        }
        if (failure === noEncoder) return <Notice tone="warning" message={noEncoder} />;
        if (failure) {
            return (
                <Notice tone="danger" message={failure}>
                    <Button
                        kind="outline"
                        title={t('common.retry')}
                        onPress={() => setFailure(null)}
                    />
                </Notice>
            );
        }
        const label = t('media.timelapse.video', { title: names.record(record) });
        return (
            <View style={styles.stage}>
                {!video && (
                    <View style={styles.making}>
                        <Text type="strong" color="onPrimary" style={styles.centred}>
                            {t('media.timelapse.making')} {format.percent(fraction * 100)}
                        </Text>
                        <ProgressBar fraction={fraction} label={t('media.timelapse.making')} />
                    </View>
                )}
                <Suspense>
                    {video && <VideoPlayer uri={video.uri} label={label} />}
                    {!video && scene && (
                        <TimelapseEncoder
                            loadScene={async () => scene}
                            onProgress={async (done) => setFraction(done)}
                            onEncoded={async (mp4) => setVideo(await timelapse.keep(record, mp4))}
                            onFailed={async (cause) =>
                                setFailure(cause === null ? noEncoder : explain(cause))
                            }
                        />
                    )}
                </Suspense>
            </View>
        );
    }

    const footer = scene !== null && (
        <Button
            icon="share-variant"
            title={t('media.timelapse.share')}
            disabled={!video}
            busy={share.busy}
            onPress={share.run}
        />
    );
    return (
        <Screen title={t('media.timelapse.title')} footer={footer}>
            {renderBody()}
        </Screen>
    );
}

/** Encodes as soon as it opens. Going back cancels that. */
export function Timelapse({ route }: ScreenProps<'Timelapse'>) {
    const { t } = useWording();
    return (
        <ShareGate title={t('media.timelapse.title')} recordId={route.params.recordId}>
            {(record) => <Studio record={record} />}
        </ShareGate>
    );
}
