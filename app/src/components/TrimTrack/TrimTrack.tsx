import { useNavigation } from '@react-navigation/native';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { pointCount } from '@yamashiori/core/track/lines';
import { measureTrack } from '@yamashiori/core/track/measure';
import type { Track } from '@yamashiori/core/track/model';
import { drawnLines } from '@yamashiori/core/track/thin';
import { rangeOnFoot, sliceTrack, type TrackRange } from '@yamashiori/core/track/trim';
import { useState, useMemo } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Notice } from '../Notice/Notice';
import { TrackMap } from '../RecordDetail/TrackMap';
import { WithRecord } from '../RecordDetail/WithRecord';
import { HikeFigures } from '../Records/HikeSummary';
import { DetailScreen } from '../Screen/DetailScreen';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { EndSlider } from './EndSlider';

function Trimmer({ record, track }: { record: HikeRecord; track: Track }) {
    const { t } = useWording();
    const { recordEdits } = useServices();
    const navigation = useNavigation();
    const { points, whole, onFoot } = useMemo(
        () => ({ points: track.flat(), whole: drawnLines(track), onFoot: rangeOnFoot(track) }),
        [track]
    );
    const [range, setRange] = useState<TrackRange>([0, points.length - 1]);
    const [confirming, setConfirming] = useState(false);
    const kept = useMemo(() => {
        const part = sliceTrack(track, range);
        return { lines: drawnLines(part), measure: measureTrack(part) };
    }, [track, range]);
    const isWhole = range[0] === 0 && range[1] === points.length - 1;

    return (
        <DetailScreen
            pinned
            picture={<TrackMap whole={whole} kept={kept.lines} />}
            footer={
                <Button
                    icon="content-cut"
                    title={t('logbook.trim.confirm')}
                    disabled={isWhole}
                    onPress={() => setConfirming(true)}
                />
            }
        >
            <Card title={t('logbook.trim.title')}>
                {onFoot && isWhole && (
                    <Notice icon="car-outline" message={t('logbook.trim.driven')}>
                        <Button
                            kind="outline"
                            title={t('logbook.trim.cutDrive')}
                            onPress={() => setRange(onFoot)}
                        />
                    </Notice>
                )}
                <HikeFigures facts={kept.measure} />
                <EndSlider end="start" points={points} range={range} onChange={setRange} />
                <EndSlider end="end" points={points} range={range} onChange={setRange} />
            </Card>
            {confirming && (
                <ConfirmSheet
                    danger
                    title={t('logbook.trim.confirmTitle')}
                    message={t('logbook.trim.confirmMessage')}
                    confirmTitle={t('logbook.trim.confirm')}
                    onConfirm={async () => {
                        await recordEdits.trim(record, range);
                        navigation.goBack();
                    }}
                    onClose={() => setConfirming(false)}
                />
            )}
        </DetailScreen>
    );
}

export function TrimTrack({ route }: ScreenProps<'TrimTrack'>) {
    return (
        <WithRecord recordId={route.params.recordId}>
            {(record, track) =>
                track.length > 0 && (
                    <Trimmer key={pointCount(track)} record={record} track={track} />
                )
            }
        </WithRecord>
    );
}
