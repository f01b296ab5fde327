import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useSavedPlansQuery } from '../../store/planning.queries';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { useAction } from '../Feedback/useAction';
import { Column } from '../Layout/Layout';
import { FindMountainButton } from '../PlanEditor/NoPlan';
import { ListScreen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { KeptPlans } from './KeptPlans';
import { PlanChoiceSheet } from './PlanChoiceSheet';
import { PlanRow, type PlanChoice } from './PlanRow';

export function SavedPlans({ navigation }: ScreenProps<'SavedPlans'>) {
    const { t } = useWording();
    const { draftPlan } = useServices();
    const query = useSavedPlansQuery();
    const { plans = [], limit } = query.data ?? {};
    const [choice, setChoice] = useState<PlanChoice | null>(null);
    const open = useAction(async (id: string) => {
        await draftPlan.open(id);
        navigation.navigate('PlanEditor', undefined, { pop: true });
    });
    return (
        <>
            <ListScreen
                title={t('planning.list.title')}
                data={plans}
                initialNumToRender={5}
                renderItem={({ item }) => (
                    <PlanRow plan={item} onOpen={open.run} onChoose={setChoice} />
                )}
                header={
                    <>
                        <KeptPlans />
                        {plans.length > 0 && (
                            <Column>
                                <Text type="strong" color="heading">
                                    {t('planning.list.count', { saved: plans.length, limit })}
                                </Text>
                                <Text type="small" color="muted">
                                    {t('planning.list.hint')}
                                </Text>
                            </Column>
                        )}
                    </>
                }
                ListEmptyComponent={
                    query.data ? (
                        <EmptyState
                            icon="bookmark-multiple-outline"
                            title={t('planning.list.empty')}
                            advice={t('planning.list.emptyAdvice')}
                        >
                            <FindMountainButton />
                        </EmptyState>
                    ) : (
                        <Pending query={query} />
                    )
                }
            />
            {choice && <PlanChoiceSheet {...choice} onChoose={setChoice} />}
        </>
    );
}
