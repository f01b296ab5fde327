import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { TabRoutes } from '../../routes';
import type { PeakFilter } from '../../services/media/peaks.service';
import { useCompletionQuery, usePeaksQuery } from '../../store/stats.queries';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { ChipChoice } from '../Chip/Chip';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { SearchField } from '../Field/SearchField';
import { ListScreen } from '../Screen/Screen';
import { ListPicker } from './ListPicker';
import { PeakRow } from './PeakRow';
import { PeakSheet } from './PeakSheet';

const FIRST_LIST = 'hyakumeizan';
const FIRST_ROWS = 40;
const SHOWN = ['all', 'climbed', 'left'] as const;

export function Peaks({ route, navigation: tab }: BottomTabScreenProps<TabRoutes, 'Peaks'>) {
    const navigation = useNavigation();
    const { t } = useWording();
    const listId = route.params?.listId ?? FIRST_LIST;
    const [search, setSearch] = useState('');
    const [show, setShow] = useState<PeakFilter['show']>('all');
    const [openId, setOpenId] = useState<string | null>(null);

    const filter = { listId, show, search: useDeferredValue(search) };
    const filterKey = JSON.stringify(filter);
    const [loaded, setLoaded] = useState({ filterKey, limit: FIRST_ROWS });
    const limit = loaded.filterKey === filterKey ? loaded.limit : FIRST_ROWS;
    const query = usePeaksQuery({ ...filter, limit });
    const { peaks = [], count = 0 } = query.data ?? {};
    const lists = useCompletionQuery().data ?? [];
    const chosen = lists.find(({ id }) => id === listId);

    function renderEmpty() {
        if (!query.data) return <Pending query={query} />;
        const reason = search.trim() ? 'noMatch' : show === 'left' ? 'noneLeft' : 'noneClimbed';
        return (
            <EmptyState
                icon={reason === 'noneLeft' ? 'trophy' : 'image-filter-hdr'}
                title={t(`achievements.peaks.${reason}`)}
                advice={t(`achievements.peaks.${reason}Advice`)}
            >
                {reason === 'noMatch' && (listId !== 'all' || show !== 'all') && (
                    <Button
                        title={t('achievements.peaks.searchAll')}
                        onPress={() => {
                            setShow('all');
                            tab.setParams({ listId: 'all' });
                        }}
                    />
                )}
            </EmptyState>
        );
    }

    return (
        <>
            <ListScreen
                title={t('common.tabs.Peaks')}
                actions={
                    <IconButton
                        icon="map-outline"
                        label={t('achievements.peaks.map')}
                        disabled={count === 0}
                        onPress={() => navigation.navigate('PeakMap', filter)}
                    />
                }
                header={
                    <>
                        {chosen && (
                            <ListPicker
                                lists={lists}
                                chosen={chosen}
                                onChoose={(id) => tab.setParams({ listId: id })}
                            />
                        )}
                        <SearchField
                            label={t('achievements.peaks.search')}
                            value={search}
                            onChange={setSearch}
                        />
                        <ChipChoice
                            label={t('achievements.peaks.show')}
                            options={SHOWN.map((value) => ({
                                value,
                                title: t(`achievements.peaks.${value}`),
                            }))}
                            value={show}
                            onChange={setShow}
                        />
                    </>
                }
                data={peaks}
                keyExtractor={({ mountain }) => mountain.id}
                renderItem={({ item }) => <PeakRow {...item} onOpen={setOpenId} />}
                ListEmptyComponent={renderEmpty()}
                onEndReached={() => {
                    if (peaks.length < count) setLoaded({ filterKey, limit: peaks.length * 2 });
                }}
            />
            {openId && <PeakSheet mountainId={openId} onClose={() => setOpenId(null)} />}
        </>
    );
}
