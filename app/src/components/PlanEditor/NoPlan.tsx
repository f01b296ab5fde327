import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../providers/WordingProvider';
import { useDraftPlanQuery } from '../../store/planning.queries';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { Screen } from '../Screen/Screen';

export function FindMountainButton() {
    const { t } = useWording();
    const navigation = useNavigation();
    return (
        <Button
            icon="magnify"
            title={t('planning.editor.findMountain')}
            onPress={() => navigation.navigate('Home', { screen: 'Climb' }, { pop: true })}
        />
    );
}

/** A screen that needs the current plan, while that is loading or when there is none. */
export function NoPlan({ title }: { title: string }) {
    const { t } = useWording();
    const query = useDraftPlanQuery();
    return (
        <Screen title={title}>
            {query.data === null ? (
                <EmptyState
                    icon="map-marker-path"
                    title={t('planning.editor.none')}
                    advice={t('planning.editor.noneAdvice')}
                >
                    <FindMountainButton />
                </EmptyState>
            ) : (
                <Pending query={query} />
            )}
        </Screen>
    );
}
