import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useAction } from '../Feedback/useAction';
import { ListRow } from '../ListRow/ListRow';
import { afterSheetCloses } from '../Sheet/MenuSheet';
import { Sheet } from '../Sheet/Sheet';
import { AlertSettings } from './AlertSettings';

interface MoreSheetProps {
    hike: HikeView;
    onOpen(sheet: 'times' | 'goBack' | 'finish'): void;
    onClose(): void;
}

export function MoreSheet({ hike: view, onOpen, onClose }: MoreSheetProps) {
    const { hike } = useServices();
    const { t } = useWording();
    const night = useAction(() => {
        onClose();
        return hike.stopForNight();
    });
    const opening = (sheet: Parameters<typeof onOpen>[0]) => () => {
        onClose();
        afterSheetCloses(() => onOpen(sheet));
    };
    return (
        <Sheet title={view.title} onClose={onClose}>
            {view.route && (
                <ListRow
                    icon="clock-outline"
                    title={t('hike.times.title')}
                    detail={t('hike.times.detail')}
                    onPress={opening('times')}
                />
            )}
            <ListRow
                icon="arrow-u-left-top"
                title={t('hike.goBack.title')}
                detail={t('hike.goBack.detail')}
                onPress={opening('goBack')}
            />
            {view.guidance.pause?.kind !== 'night' && (
                <ListRow
                    icon="weather-night"
                    title={t('hike.actions.night')}
                    detail={t('hike.night.detail')}
                    trailing={null}
                    onPress={night.run}
                />
            )}
            <ListRow icon="stop" title={t('hike.finish.save')} onPress={opening('finish')} />
            <AlertSettings />
        </Sheet>
    );
}
