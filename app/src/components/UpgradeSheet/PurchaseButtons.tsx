import { useEffect, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useIsProQuery, useProPriceQuery } from '../../store/safekeeping.queries';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';

export function PurchaseButtons({ onUnlocked }: { onUnlocked(): void }) {
    const { t, explain } = useWording();
    const { pro } = useServices();
    const price = useProPriceQuery(undefined, { refetchOnMountOrArgChange: true });
    const [step, setStep] = useState<'buy' | 'restore' | 'pending' | null>(null);
    const action = useAction(
        async (chosen: 'buy' | 'restore') => {
            setStep(chosen);
            const outcome = await pro[chosen]();
            if (outcome === 'pending') setStep(outcome);
            else if (outcome !== 'cancelled') onUnlocked();
        },
        { inline: true }
    );
    const paidAfterWaiting = useIsProQuery().data === true && step === 'pending';
    useEffect(() => {
        if (paidAfterWaiting) onUnlocked();
    }, [paidAfterWaiting, onUnlocked]);

    return (
        <>
            {step === 'pending' && (
                <Notice icon="timer-sand" message={t('safekeeping.pro.pending')} />
            )}
            {action.failure && <Notice tone="danger" message={action.failure} />}
            {price.isError && !price.isFetching ? (
                <Notice tone="warning" message={explain(price.error)}>
                    <Button kind="outline" title={t('common.retry')} onPress={price.refetch} />
                </Notice>
            ) : (
                <Button
                    title={
                        price.data
                            ? t('safekeeping.pro.buy', { price: price.data })
                            : t('safekeeping.pro.loadingPrice')
                    }
                    busy={!price.data || (action.busy && step === 'buy')}
                    onPress={() => action.run('buy')}
                />
            )}
            <Button
                kind="plain"
                title={t('safekeeping.pro.restore')}
                busy={action.busy && step === 'restore'}
                onPress={() => action.run('restore')}
            />
        </>
    );
}
