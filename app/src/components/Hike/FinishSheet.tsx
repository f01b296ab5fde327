import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Figures } from '../Figures/Figures';
import { Notice } from '../Notice/Notice';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';
import { figuresSoFar } from './hikeFigures';
import { useEnding } from './useEnding';

export function FinishSheet({ hike, onClose }: { hike: HikeView; onClose(): void }) {
    const wording = useWording();
    const { t } = wording;
    const [discarding, setDiscarding] = useState(false);
    const { finish, discard } = useEnding();
    const end = useAction(discarding ? discard : finish, { inline: true });
    return (
        <Sheet
            title={t(discarding ? 'hike.finish.discardTitle' : 'hike.finish.title')}
            onClose={onClose}
        >
            <Figures figures={figuresSoFar(wording, hike)} />
            {discarding && <Text>{t('hike.finish.discardMessage')}</Text>}
            {end.failure && <Notice tone="danger" message={end.failure} />}
            <Button
                gloved
                kind={discarding ? 'danger' : 'main'}
                title={t(discarding ? 'hike.finish.discardConfirm' : 'hike.finish.save')}
                busy={end.busy}
                onPress={end.run}
            />
            <Button gloved kind="outline" title={t('hike.finish.keepGoing')} onPress={onClose} />
            {!discarding && (
                <Button
                    gloved
                    kind="plain"
                    title={t('hike.finish.discard')}
                    onPress={() => setDiscarding(true)}
                />
            )}
        </Sheet>
    );
}
