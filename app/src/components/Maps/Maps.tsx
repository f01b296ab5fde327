import { countedAreas, type MapArea } from '@yamashiori/core/tiles/area';
import type { MapShelf } from '@yamashiori/core/tiles/coverage';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useAppDispatch } from '../../store/app.store';
import { useMapOverviewQuery } from '../../store/maps.queries';
import { upgradeOffered } from '../../store/upgrade.reducer';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { SearchField } from '../Field/SearchField';
import { Row } from '../Layout/Layout';
import { ListScreen } from '../Screen/Screen';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';
import { Text } from '../Text/Text';
import { AreaCard } from './AreaCard';
import { areaWords } from './areaWords';
import { MountainMatches } from './MountainMatches';

function FreeAllowance({ areas, limit }: MapShelf) {
    const { t } = useWording();
    const dispatch = useAppDispatch();
    if (limit === Infinity || areas.length === 0) return null;
    const used = countedAreas(areas).length;
    return (
        <Row wrap spread>
            <Text type="small" color="muted">
                {t('maps.used', { used, limit })}
            </Text>
            {used >= limit && (
                <Button
                    kind="outline"
                    title={t('maps.moreWithPro')}
                    onPress={() => dispatch(upgradeOffered('mapAreas'))}
                />
            )}
        </Row>
    );
}

export function Maps() {
    const wording = useWording();
    const { t } = wording;
    const { maps } = useServices();
    const overview = useMapOverviewQuery();
    const [text, setText] = useState('');
    const [deleting, setDeleting] = useState<MapArea | null>(null);
    const sought = text.trim();
    const shelf = sought ? undefined : overview.data;

    function inPlaceOfAreas() {
        if (sought) return <MountainMatches text={sought} onChosen={() => setText('')} />;
        if (!shelf) return <Pending query={overview} />;
        if (shelf.areas.length > 0) return null;
        return (
            <EmptyState
                icon="map-outline"
                title={t('maps.empty.title')}
                advice={t('maps.empty.advice')}
            />
        );
    }

    return (
        <>
            <ListScreen
                title={t('maps.title')}
                header={
                    <>
                        <SearchField
                            label={t('maps.search')}
                            placeholder={t('maps.searchHint')}
                            value={text}
                            onChange={setText}
                        />
                        {inPlaceOfAreas()}
                    </>
                }
                data={[...(shelf?.areas ?? [])].reverse()}
                keyExtractor={({ id }) => id}
                renderItem={({ item }) => (
                    <AreaCard
                        area={item}
                        online={!!shelf?.online}
                        onDelete={() => setDeleting(item)}
                    />
                )}
                ListFooterComponent={shelf && <FreeAllowance {...shelf} />}
            />
            {deleting && (
                <ConfirmSheet
                    danger
                    title={t('maps.deleteTitle')}
                    message={t('maps.deleteMessage', { name: areaWords(wording).name(deleting) })}
                    confirmTitle={t('common.delete')}
                    onConfirm={() => maps.remove(deleting.id)}
                    onClose={() => setDeleting(null)}
                />
            )}
        </>
    );
}
