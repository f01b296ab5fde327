import { useDeferredValue, useMemo, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { SHELVES, type Found } from '../../services/browse.service';
import { useMountainSearchQuery } from '../../store/catalog.queries';
import { Pending } from '../Feedback/Pending';
import { SearchField } from '../Field/SearchField';
import { ActiveHikeCard } from '../Hike/ActiveHikeCard';
import { CurrentPlanCard } from '../PlanEditor/CurrentPlanCard';
import { ListScreen } from '../Screen/Screen';
import { resultsOf, SearchResult, type Result } from './SearchResult';
import { Shelf } from './Shelf';
import { Shortcuts } from './Shortcuts';

type Item = { listId: string } | { result: Result };

const SCREENFUL = 8;
const SHELF_ITEMS: Item[] = SHELVES.map((listId) => ({ listId }));

const renderItem = ({ item }: { item: Item }) =>
    'listId' in item ? <Shelf {...item} /> : <SearchResult {...item} />;

/** Rows below the first screenful follow a moment later, so that they never hold up typing. */
function useResultItems(found: Found | undefined): Item[] {
    const items = useMemo(
        () => (found ? resultsOf(found) : []).map((result) => ({ result })),
        [found]
    );
    const settled = useDeferredValue(items);
    return [...items.slice(0, SCREENFUL), ...settled.slice(SCREENFUL, items.length)];
}

export function Climb() {
    const { t } = useWording();
    const [typed, setTyped] = useState('');
    const searching = typed.trim() !== '';
    const search = useMountainSearchQuery(typed.trim(), {
        skip: !searching,
        selectFromResult: ({ data, error }) => ({ data, error }),
    });
    const results = useResultItems(search.data);
    return (
        <ListScreen
            title={t('common.tabs.Climb')}
            data={searching ? results : SHELF_ITEMS}
            renderItem={renderItem}
            initialNumToRender={searching ? SCREENFUL : 1}
            maxToRenderPerBatch={searching ? SCREENFUL : 1}
            windowSize={3}
            ListEmptyComponent={<Pending query={search} />}
            header={
                <>
                    <SearchField
                        label={t('climb.search')}
                        placeholder={t('climb.searchHint')}
                        value={typed}
                        onChange={setTyped}
                    />
                    {!searching && (
                        <>
                            <ActiveHikeCard />
                            <CurrentPlanCard />
                            <Shortcuts />
                        </>
                    )}
                </>
            }
        />
    );
}
