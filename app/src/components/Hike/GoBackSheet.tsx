import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Pending } from '../Feedback/Pending';
import { showToast } from '../Feedback/Toasts';
import { useAction } from '../Feedback/useAction';
import { ListRow } from '../ListRow/ListRow';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';

const WAYS = [
    ['walked', 'shoe-print'],
    ['quickest', 'exit-run'],
] as const;

export function GoBackSheet({ onClose }: { onClose(): void }) {
    const { hike } = useServices();
    const { t } = useWording();
    const goBack = useAction(
        async (way: 'walked' | 'quickest') => {
            const { isDiverted } = await hike.goBack(way);
            onClose();
            showToast(t(isDiverted ? 'hike.goBack.diverted' : 'hike.marked.rerouted'));
        },
        { inline: true }
    );
    return (
        <Sheet title={t('hike.goBack.title')} onClose={onClose}>
            {WAYS.map(([way, icon]) => (
                <ListRow
                    key={way}
                    icon={icon}
                    title={t(`hike.goBack.${way}`)}
                    detail={t(`hike.goBack.${way}Detail`)}
                    onPress={() => goBack.run(way)}
                />
            ))}
            {goBack.busy && <Pending />}
            {goBack.failure && <Notice tone="danger" message={goBack.failure} />}
        </Sheet>
    );
}
