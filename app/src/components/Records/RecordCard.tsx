import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ListedRecord } from '../../services/logbook/recordList.service';
import { Card } from '../Card/Card';
import { Column } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { HikeSummary } from './HikeSummary';

export const RecordCard = memo(function RecordCard({
    record,
    outline,
    opensMonth,
}: ListedRecord & { opensMonth: boolean }) {
    const { t, format } = useWording();
    const navigation = useNavigation();
    return (
        <Column gap="s">
            {opensMonth && (
                <Text type="section" color="heading">
                    {format.month(record.date)}
                </Text>
            )}
            <Card
                testID="record"
                onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
            >
                <HikeSummary
                    facts={record}
                    outline={outline}
                    tag={
                        record.state === 'draft' && (
                            <Tag tone="warning" title={t('logbook.draft')} />
                        )
                    }
                />
            </Card>
        </Column>
    );
});
