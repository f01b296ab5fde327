import { countedAreas } from '@yamashiori/core/tiles/area';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useMapOverviewQuery } from '../../store/maps.queries';
import { Button } from '../Button/Button';
import { ChipChoice } from '../Chip/Chip';
import { useAction } from '../Feedback/useAction';
import { Column } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { areaWords } from './areaWords';

/** The free way past the limit: give up an old area for the one that was turned away. */
export function ReplaceArea({ onDone }: { onDone(): void }) {
    const wording = useWording();
    const { t } = wording;
    const words = areaWords(wording);
    const { maps } = useServices();
    const shelf = useMapOverviewQuery().data;
    const [chosenId, setChosenId] = useState<string | null>(null);
    const replace = useAction((id: string) => maps.replace(id).then(onDone), { inline: true });
    if (!shelf?.turnedAway) return null;

    const areas = countedAreas(shelf.areas);
    const chosen = areas.find(({ id }) => id === chosenId);
    return (
        <Column gap="m">
            <Text type="heading" color="heading" role="heading">
                {t('maps.replace.title')}
            </Text>
            <Text type="small">
                {t('maps.replace.advice', { name: words.name(shelf.turnedAway) })}
            </Text>
            <ChipChoice<string>
                label={t('maps.replace.title')}
                options={areas.map((area) => ({ value: area.id, title: words.name(area) }))}
                value={chosenId}
                onChange={setChosenId}
            />
            {chosen && !shelf.online && (
                <Notice tone="warning" message={t('maps.replace.offline')} />
            )}
            {replace.failure && <Notice tone="danger" message={replace.failure} />}
            <Button
                kind="danger"
                title={t('maps.replace.confirm')}
                disabled={!chosen}
                busy={replace.busy}
                onPress={() => chosen && replace.run(chosen.id)}
            />
        </Column>
    );
}
