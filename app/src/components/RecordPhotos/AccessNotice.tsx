import type { PhotoAccess } from '../../interfaces/media/photos';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Notice } from '../Notice/Notice';

interface AccessNoticeProps {
    access: PhotoAccess;
    /** The hiker has gone to widen the access. */
    onWiden?(): void;
}

/** Says so when the app sees none or only part of the library, and offers the way to more. */
export function AccessNotice({ access, onWiden }: AccessNoticeProps) {
    const { photos, adapters } = useServices();
    const { t } = useWording();
    const widen = useAction(async (ask: () => Promise<void>) => {
        await ask();
        onWiden?.();
    });
    if (access !== 'denied' && access !== 'limited') return null;
    return (
        <Notice
            tone="warning"
            title={t(`media.access.${access}`)}
            message={t(`media.access.${access}Advice`)}
        >
            {access === 'limited' && (
                <Button
                    kind="outline"
                    title={t('media.access.chooseMore')}
                    onPress={() => widen.run(photos.chooseMore)}
                />
            )}
            <Button
                kind={access === 'limited' ? 'plain' : 'outline'}
                title={t('media.access.openSettings')}
                onPress={() => widen.run(adapters.permissions.openSettings)}
            />
        </Notice>
    );
}
