import type { HikeRecord } from '@yamashiori/core/record/model';
import { lastDayOf } from '@yamashiori/core/record/sameHike';
import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { Column, Row } from '../Layout/Layout';
import { HikeFigures } from '../Records/HikeSummary';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';

export function SummaryCard({ record }: { record: HikeRecord }) {
    const { t, format, names } = useWording();
    const { date, startedAt, endedAt, descentAt } = record;
    const lastDay = lastDayOf(record);
    const isTimed = startedAt !== null && endedAt !== null && endedAt > startedAt;
    const from = [format.date(date), startedAt !== null && format.clock(startedAt)];
    const to = [lastDay !== date && format.day(lastDay), isTimed && format.clock(endedAt)];
    const span = [from, to].map((parts) => parts.filter(Boolean).join(' ')).filter(Boolean);
    return (
        <Card>
            <Column gap="xs">
                <Text type="section">{names.record(record)}</Text>
                <Text type="small" color="muted">
                    {span.join(' – ')}
                </Text>
            </Column>
            <HikeFigures facts={record} />
            <Row wrap>
                {record.state === 'draft' && <Tag tone="warning" title={t('logbook.draft')} />}
                {isTimed && (
                    <Tag
                        icon="clock-outline"
                        title={t('logbook.detail.elapsed', {
                            duration: format.duration(
                                Math.floor(endedAt / MINUTE_MS) - Math.floor(startedAt / MINUTE_MS)
                            ),
                        })}
                    />
                )}
                {descentAt !== null && (
                    <Tag
                        icon="arrow-bottom-right"
                        title={t('logbook.detail.descentAt', { time: format.clock(descentAt) })}
                    />
                )}
                <Tag title={t(`logbook.sources.${record.source}`)} />
            </Row>
        </Card>
    );
}
