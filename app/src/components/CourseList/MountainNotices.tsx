import type { Mountain } from '@yamashiori/core/catalog/model';
import { useWording } from '../../providers/WordingProvider';
import { Notice } from '../Notice/Notice';

export function MountainNotices({ mountain }: { mountain: Mountain }) {
    const { t, format } = useWording();
    const { hikersTop, summitClosed, activeVolcano } = mountain;
    const aboutTop = [
        summitClosed && t('climb.closedSummit'),
        hikersTop &&
            t('climb.hikersTop', {
                name: hikersTop.name,
                height: format.height(hikersTop.elevationM),
            }),
    ].filter(Boolean);
    return (
        <>
            {aboutTop.length > 0 && (
                <Notice tone={summitClosed ? 'danger' : 'info'} message={aboutTop.join(' ')} />
            )}
            {activeVolcano && (
                <Notice tone="warning" icon="volcano-outline" message={t('climb.volcano')} />
            )}
        </>
    );
}
