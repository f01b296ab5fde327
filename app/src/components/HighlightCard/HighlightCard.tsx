import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useCardQuery } from '../../store/media.queries';
import { Pending } from '../Feedback/Pending';
import { Screen } from '../Screen/Screen';
import { CardEditor } from './CardEditor';
import { ShareGate } from './ShareGate';

export function HighlightCard({ route }: ScreenProps<'HighlightCard'>) {
    const { recordId } = route.params;
    const title = useWording().t('media.card.title');
    const query = useCardQuery(recordId);
    return (
        <ShareGate title={title} recordId={recordId}>
            {() =>
                query.data ? (
                    <CardEditor content={query.data} />
                ) : (
                    <Screen title={title}>
                        <Pending query={query} />
                    </Screen>
                )
            }
        </ShareGate>
    );
}
