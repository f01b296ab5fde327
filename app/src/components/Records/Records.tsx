import type { HikeRecord } from '@yamashiori/core/record/model';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useRecordPageQuery } from '../../store/records.queries';
import { IconButton } from '../Button/IconButton';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { SearchField } from '../Field/SearchField';
import { ListRow } from '../ListRow/ListRow';
import { ListScreen } from '../Screen/Screen';
import { MenuSheet } from '../Sheet/MenuSheet';
import { Text } from '../Text/Text';
import { DraftNotice } from './DraftNotice';
import { RecordCard } from './RecordCard';
import { useWaysToAdd } from './useWaysToAdd';

const FIRST_PAGE = 30;
const monthOf = (row?: { record: HikeRecord }) => row?.record.date.slice(0, 7);

export function Records() {
    const { t } = useWording();
    const { recordExports } = useServices();
    const [wanted, setWanted] = useState({ query: '', count: FIRST_PAGE });
    const [adding, setAdding] = useState(false);
    const page = useRecordPageQuery(wanted);
    const waysToAdd = useWaysToAdd();
    const exportAll = useAction(recordExports.shareLogbook);
    const { rows = [], finished = 0, drafts = 0, limit = Infinity } = page.data ?? {};
    const hasAny = finished + drafts > 0;

    const header = hasAny && (
        <>
            <SearchField
                label={t('logbook.search')}
                placeholder={t('logbook.searchHint')}
                value={wanted.query}
                onChange={(query) => setWanted({ query, count: FIRST_PAGE })}
            />
            {page.isError && <Pending query={page} />}
            {drafts > 0 && wanted.query === '' && (
                <DraftNotice message={t('logbook.drafts', { count: drafts })} />
            )}
            {drafts === 0 && wanted.query === '' && (
                <Text type="small" color="muted">
                    {limit < Infinity && finished <= limit
                        ? t('logbook.freeCount', { used: finished, limit })
                        : t('logbook.count', { count: finished })}
                </Text>
            )}
        </>
    );
    const empty = hasAny ? (
        <EmptyState
            icon="magnify"
            title={t('logbook.noMatchTitle')}
            advice={t('logbook.noMatchAdvice')}
        />
    ) : (
        <EmptyState
            icon="notebook-outline"
            title={t('logbook.emptyTitle')}
            advice={t('logbook.emptyAdvice')}
        >
            {waysToAdd.map((way) => (
                <ListRow key={way.title} {...way} />
            ))}
        </EmptyState>
    );

    return (
        <>
            <ListScreen
                title={t('common.tabs.Records')}
                actions={
                    <>
                        {hasAny && (
                            <IconButton
                                plain
                                icon="export-variant"
                                label={t('logbook.exportLogbook')}
                                disabled={exportAll.busy}
                                onPress={exportAll.run}
                            />
                        )}
                        <IconButton
                            icon="plus"
                            label={t('logbook.add')}
                            onPress={() => setAdding(true)}
                        />
                    </>
                }
                header={header}
                data={rows}
                keyExtractor={({ record }) => record.id}
                renderItem={({ item, index }) => (
                    <RecordCard {...item} opensMonth={monthOf(item) !== monthOf(rows[index - 1])} />
                )}
                // Doubling keeps the cost of scrolling to the end in step with the logbook's length.
                onEndReached={() =>
                    page.currentData?.hasMore && setWanted({ ...wanted, count: wanted.count * 2 })
                }
                ListEmptyComponent={page.data ? empty : <Pending query={page} />}
            />
            {adding && (
                <MenuSheet
                    title={t('logbook.add')}
                    items={waysToAdd}
                    onClose={() => setAdding(false)}
                />
            )}
        </>
    );
}
