import type { HikeRecord } from '@yamashiori/core/record/model';
import type { ReactNode } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useAppDispatch } from '../../store/app.store';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { WithRecord } from '../RecordDetail/WithRecord';
import { Screen } from '../Screen/Screen';

interface ShareGateProps {
    title: string;
    recordId: string;
    children(record: HikeRecord): ReactNode;
}

/** Lets a finished record through to its card or timelapse, and tells a draft why not. */
export function ShareGate({ title, recordId, children }: ShareGateProps) {
    const dispatch = useAppDispatch();
    const { t } = useWording();
    const draft = (
        <Screen title={title}>
            <EmptyState
                icon="file-clock-outline"
                title={t('media.draft.title')}
                advice={t('media.draft.advice')}
            >
                <Button
                    title={t('media.draft.upgrade')}
                    onPress={() => dispatch(upgradeOffered('records'))}
                />
            </EmptyState>
        </Screen>
    );
    return (
        <WithRecord recordId={recordId}>
            {(record) => (record.state === 'draft' ? draft : children(record))}
        </WithRecord>
    );
}
