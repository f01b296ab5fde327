import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useAction } from '../Feedback/useAction';
import { ListRow } from '../ListRow/ListRow';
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
    return (
        <Sheet title={view.title} onClose={onClose}>
            {view.route && (
                <ListRow
                    icon="clock-outline"
                    title={t('hike.times.title')}
                    detail={t('hike.times.detail')}
                    onPress={() => onOpen('times')}
                />
            )}
            <ListRow
                icon="arrow-u-left-top"
                title={t('hike.goBack.title')}
                detail={t('hike.goBack.detail')}
                onPress={() => onOpen('goBack')}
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
            <ListRow icon="stop" title={t('hike.finish.save')} onPress={() => onOpen('finish')} />
            <AlertSettings />
        </Sheet>
    );
}
