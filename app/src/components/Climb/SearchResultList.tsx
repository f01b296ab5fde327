import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useMountainSearchQuery } from '../../store/catalog.queries';
import { Pending } from '../Feedback/Pending';
import { CardList } from '../Screen/CardList';
import { buildResultRows, SearchResult, type ResultRow } from './SearchResult';

/** The rows that fit above an open keyboard. */
const VISIBLE_ROW_COUNT = 5;

const renderRow = ({ item }: { item: ResultRow }) => <SearchResult result={item} />;

export function SearchResultList({ query }: { query: string }) {
    // An empty query runs too, which loads the name index before the first keystroke.
    const search = useMountainSearchQuery(query, {
        selectFromResult: ({ data, error }) => ({ data, error }),
    });
    const rows = useMemo(() => (search.data ? buildResultRows(search.data) : []), [search.data]);

    // Rows under the keyboard update in a deferred render, so that they never delay typing.
    const deferredRows = useDeferredValue(rows);
    const displayedRows = useMemo(
        () => [
            ...rows.slice(0, VISIBLE_ROW_COUNT),
            ...deferredRows.slice(VISIBLE_ROW_COUNT, rows.length),
        ],
        [rows, deferredRows]
    );

    const listRef = useRef<FlatList<ResultRow>>(null);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [deferredRows]);

    if (search.error) return <Pending query={search} />;
    return (
        <CardList
            ref={listRef}
            testID="search-results"
            data={displayedRows}
            renderItem={renderRow}
            initialNumToRender={VISIBLE_ROW_COUNT}
            windowSize={3}
        />
    );
}
