import type { MapArea } from '@yamashiori/core/tiles/area';
import { useWording } from '../../providers/WordingProvider';
import { ProgressBar } from '../Feedback/ProgressBar';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { areaWords } from './areaWords';

export function AreaProgress({ area }: { area: MapArea }) {
    const wording = useWording();
    const { t, format } = wording;
    const name = areaWords(wording).name(area);
    return (
        <Column gap="xs">
            <ProgressBar fraction={area.progress} label={t('maps.progressLabel', { name })} />
            <Text type="small" color="muted">
                {t('maps.progress', {
                    percent: Math.round(area.progress * 100),
                    size: format.megabytes(area.sizeBytes),
                })}
            </Text>
        </Column>
    );
}
