import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useHikeQuery } from '../../store/hike.queries';
import { useDraftPlanQuery } from '../../store/planning.queries';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { ActiveHikeCard } from '../Hike/ActiveHikeCard';
import { ListRow } from '../ListRow/ListRow';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { PhoneCheck } from './PhoneCheck';
import { PlanCheck } from './PlanCheck';

export function HikeStart({ navigation, route }: ScreenProps<'HikeStart'>) {
    const { hike, access } = useServices();
    const { t } = useWording();
    const underWay = Boolean(useHikeQuery().data);
    const planQuery = useDraftPlanQuery();
    const plan = route.params.withPlan ? planQuery.data : null;
    const start = useAction(async () => {
        await access.ask('location');
        await access.ask('notifications');
        await hike.start(plan ?? null);
        navigation.reset({ index: 1, routes: [{ name: 'Home' }, { name: 'Hike' }] });
    });

    const title = t('hike.start.title');
    if (underWay && !start.busy) {
        return (
            <Screen title={title}>
                <Notice message={t('hike.errors.underWay')} />
                <ActiveHikeCard />
            </Screen>
        );
    }
    return (
        <Screen
            title={title}
            footer={
                <Button
                    gloved
                    icon="hiking"
                    title={t('hike.start.go')}
                    disabled={plan === undefined}
                    busy={start.busy}
                    onPress={start.run}
                />
            }
        >
            {plan === undefined && <Pending query={planQuery} />}
            {plan && <PlanCheck plan={plan} />}
            {plan === null && (
                <Card title={t('hike.start.noPlan')}>
                    <Text>{t('hike.start.noPlanDetail')}</Text>
                    <ListRow
                        icon="map-outline"
                        title={t('hike.start.maps')}
                        onPress={() => navigation.navigate('Maps')}
                    />
                </Card>
            )}
            <PhoneCheck />
        </Screen>
    );
}
