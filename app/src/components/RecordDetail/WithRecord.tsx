import type { HikeRecord } from '@yamashiori/core/record/model';
import type { Track } from '@yamashiori/core/track/model';
import type { ReactNode } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useRecordQuery, useRecordTrackQuery } from '../../store/records.queries';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { Screen } from '../Screen/Screen';

interface WithRecordProps {
    recordId: string;
    children(record: HikeRecord, track: Track): ReactNode;
}

/** Draws a screen once its record and track have loaded, or says why they have not. */
export function WithRecord({ recordId, children }: WithRecordProps) {
    const { t } = useWording();
    const record = useRecordQuery(recordId);
    const track = useRecordTrackQuery(recordId);
    if (record.currentData && track.currentData)
        return children(record.currentData, track.currentData.read());
    return (
        <Screen title={t('common.untitledHike')}>
            {record.currentData === null ? (
                <EmptyState
                    icon="delete-outline"
                    title={t('logbook.errors.gone')}
                    advice={t('logbook.detail.goneAdvice')}
                />
            ) : (
                <Pending query={record.isError ? record : track} />
            )}
        </Screen>
    );
}
