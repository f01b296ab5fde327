import { useEffect } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useMemosQuery } from '../../store/hike.queries';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { useNow } from '../Hike/useNow';
import { useIsInFront } from '../Hike/useSensor';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { memoLength } from './memoLength';
import { MemoRow } from './MemoRow';

function Recording({ since }: { since: number }) {
    const { t } = useWording();
    return (
        <Row>
            <Icon name="record-circle" color="danger" size={32} />
            <Text type="figure" color="danger">
                {t('hike.memos.recording', { length: memoLength(useNow(500) - since) })}
            </Text>
        </Row>
    );
}

interface MemoSheetProps {
    recordId: string;
    place: { lat: number; lon: number } | null;
    onClose(): void;
}

export function MemoSheet({ recordId, place, onClose }: MemoSheetProps) {
    const { memos } = useServices();
    const { t } = useWording();
    const { saved = [], recordingSince = null } = useMemosQuery(recordId).data ?? {};
    const idle = recordingSince === null;
    const toggle = useAction(() => (idle ? memos.record(recordId, place) : memos.stop()), {
        inline: true,
    });

    // Closing the sheet or locking the phone ends the memo, and keeps it.
    const inFront = useIsInFront();
    useEffect(() => (inFront ? () => void memos.hush() : undefined), [memos, inFront]);

    return (
        <Sheet title={t('hike.memos.title')} onClose={onClose}>
            {idle && saved.map((memo) => <MemoRow key={memo.id} memo={memo} />)}
            {idle ? (
                <Text type="small" color="muted">
                    {t('hike.memos.privacy')}
                </Text>
            ) : (
                <Recording since={recordingSince} />
            )}
            {toggle.failure && <Notice tone="danger" message={toggle.failure} />}
            <Button
                gloved
                icon={idle ? 'microphone' : 'stop'}
                title={t(idle ? 'hike.memos.record' : 'hike.memos.stop')}
                busy={toggle.busy}
                onPress={toggle.run}
            />
        </Sheet>
    );
}
