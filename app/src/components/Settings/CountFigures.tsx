import { useWording } from '../../providers/WordingProvider';
import type { Counts } from '../../services/safekeeping/collections/collection';
import { Figures } from '../Figures/Figures';

const ORDER = ['records', 'photos', 'memos', 'plans'] as const;

export function CountFigures({ counts }: { counts: Counts }) {
    const { t, format } = useWording();
    return (
        <Figures
            figures={ORDER.map((kind) => ({
                label: t(`safekeeping.backup.kinds.${kind}`),
                value: format.number(counts[kind]),
            }))}
        />
    );
}
