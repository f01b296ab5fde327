import { memo } from 'react';
import { SHELVES } from '../../services/browse.service';
import { useHikeQuery } from '../../store/hike.queries';
import { ActiveHikeCard } from '../Hike/ActiveHikeCard';
import { Column } from '../Layout/Layout';
import { CurrentPlanCard } from '../PlanEditor/CurrentPlanCard';
import { CardList } from '../Screen/CardList';
import { Shelf } from './Shelf';
import { Shortcuts } from './Shortcuts';

function BrowseHeader() {
    const { isHiking } = useHikeQuery(undefined, {
        selectFromResult: ({ data }) => ({ isHiking: Boolean(data) }),
    });
    return (
        <Column gap="m">
            {isHiking ? <ActiveHikeCard /> : <CurrentPlanCard />}
            <Shortcuts />
        </Column>
    );
}

export const BrowseList = memo(function BrowseList() {
    return (
        <CardList
            data={SHELVES}
            renderItem={({ item }) => <Shelf listId={item} />}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={3}
            ListHeaderComponent={BrowseHeader}
        />
    );
});
