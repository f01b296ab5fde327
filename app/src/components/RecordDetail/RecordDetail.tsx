import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { lngLatOf, type Position } from '@yamashiori/core/geo/point';
import type { HikeRecord } from '@yamashiori/core/record/model';
import { pointCount } from '@yamashiori/core/track/lines';
import type { Track } from '@yamashiori/core/track/model';
import { walkedParts } from '@yamashiori/core/track/rides';
import { drawnLines } from '@yamashiori/core/track/thin';
import { useState, useMemo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useMountainQuery } from '../../store/catalog.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { ElevationProfile } from '../ElevationProfile/ElevationProfile';
import { Deferred } from '../Layout/Deferred';
import { ListRow } from '../ListRow/ListRow';
import { MemoList } from '../Memos/MemoList';
import { RecordPhotos } from '../RecordPhotos/RecordPhotos';
import { DraftNotice } from '../Records/DraftNotice';
import { DetailScreen } from '../Screen/DetailScreen';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { MountainsCard } from './MountainsCard';
import { PassagesCard } from './PassagesCard';
import { RecordActions } from './RecordActions';
import { SummaryCard } from './SummaryCard';
import { TrackMap } from './TrackMap';
import { WithRecord } from './WithRecord';

function Detail({ record, track }: { record: HikeRecord; track: Track }) {
    const { t } = useWording();
    const navigation = useNavigation();
    const [cursor, setCursor] = useState<Position | null>(null);
    const [walked, whole] = useMemo(() => [walkedParts(track), track].map(drawnLines), [track]);
    const firstListed = record.mountains.find(({ mountainId }) => mountainId !== null);
    const mountain = useMountainQuery(firstListed?.mountainId ?? skipToken).currentData;
    const recordId = record.id;
    const points = pointCount(track);
    const isDraft = record.state === 'draft';

    const frame = {
        actions: <RecordActions record={record} points={points} />,
        footer: !isDraft && (
            <Button
                icon="card-text-outline"
                title={t('logbook.detail.card')}
                onPress={() => navigation.navigate('HighlightCard', { recordId })}
            />
        ),
    };
    const cards = (
        <>
            <SummaryCard record={record} />
            {isDraft && <DraftNotice message={t('logbook.draftDetail')} />}
            <Deferred>
                {points > 1 && record.source !== 'photo' && (
                    <Card title={t('common.profile.title')}>
                        <ElevationProfile segments={walked} onCursor={setCursor} />
                    </Card>
                )}
                {record.mountains.length > 0 && <MountainsCard mountains={record.mountains} />}
                {record.note !== '' && (
                    <Card title={t('logbook.editor.note')}>
                        <Text selectable>{record.note}</Text>
                    </Card>
                )}
                <RecordPhotos record={record} />
                {record.actualTimes.length > 0 && <PassagesCard passages={record.actualTimes} />}
                <MemoList recordId={recordId} />
                {points > 1 && !isDraft && (
                    <ListRow
                        carded
                        icon="movie-play-outline"
                        title={t('logbook.detail.timelapse')}
                        detail={t('logbook.detail.timelapseDetail')}
                        onPress={() => navigation.navigate('Timelapse', { recordId })}
                    />
                )}
            </Deferred>
        </>
    );

    if (points === 0 && !firstListed) {
        return (
            <Screen title={t('common.untitledHike')} {...frame}>
                {cards}
            </Screen>
        );
    }
    const picture =
        points > 0 ? (
            <TrackMap whole={whole} kept={walked} cursor={cursor} />
        ) : (
            mountain && (
                <TrackMap whole={[[lngLatOf(mountain)]]} kept={[]} cursor={lngLatOf(mountain)} />
            )
        );
    return (
        <DetailScreen picture={picture} {...frame}>
            {cards}
        </DetailScreen>
    );
}

export function RecordDetail({ route }: ScreenProps<'RecordDetail'>) {
    return (
        <WithRecord recordId={route.params.recordId}>
            {(record, track) => <Detail record={record} track={track} />}
        </WithRecord>
    );
}
