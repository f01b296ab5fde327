import { useWording } from '../../providers/WordingProvider';
import { Pending } from '../Feedback/Pending';
import { Notice } from '../Notice/Notice';
import { Screen } from '../Screen/Screen';

interface AwaitingCatalogProps {
    query: { currentData?: unknown; error?: unknown; refetch(): unknown };
}

/** The screen until a mountain or course has been read, or when the catalog does not hold it. */
export function AwaitingCatalog({ query }: AwaitingCatalogProps) {
    const { t } = useWording();
    return (
        <Screen title={t('climb.courses')}>
            {query.currentData === null ? (
                <Notice message={t('climb.missing')} />
            ) : (
                <Pending query={query} />
            )}
        </Screen>
    );
}
