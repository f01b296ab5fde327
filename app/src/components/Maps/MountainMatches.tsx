import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useMappableMountainsQuery } from '../../store/maps.queries';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { MountainRow } from '../ListRow/MountainRow';

export function MountainMatches({ text, onChosen }: { text: string; onChosen(): void }) {
    const { t } = useWording();
    const navigation = useNavigation();
    const search = useMappableMountainsQuery(useDeferredValue(text));
    if (!search.data || search.error) return <Pending query={search} />;
    if (search.data.length === 0)
        return (
            <EmptyState
                icon="magnify"
                title={t('maps.noMatch.title')}
                advice={t('maps.noMatch.advice')}
            />
        );
    return search.data.map((mountain) => (
        <MountainRow
            key={mountain.id}
            mountain={mountain}
            onPress={() => {
                navigation.navigate('MapDownload', { mountainId: mountain.id });
                onChosen();
            }}
        />
    ));
}
