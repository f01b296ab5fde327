import { useWording } from '../../providers/WordingProvider';
import { useMemosQuery } from '../../store/hike.queries';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { MemoRow } from './MemoRow';

/** A record's voice memos. With none, it shows nothing. */
export function MemoList({ recordId }: { recordId: string }) {
    const { t } = useWording();
    const query = useMemosQuery(recordId);
    if (query.isError) return <Pending query={query} />;
    if (!query.data?.saved.length) return null;
    return (
        <Card title={t('hike.memos.title')}>
            {query.data.saved.map((memo) => (
                <MemoRow key={memo.id} memo={memo} />
            ))}
        </Card>
    );
}
