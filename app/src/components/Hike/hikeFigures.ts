import { MINUTE_MS } from '@yamashiori/core/time/japanTime';
import type { Wording } from '../../locales/wording';
import type { HikeView } from '../../services/hike/hikeView';
import type { Figure } from '../Figures/Figures';

export function figuresSoFar({ t, format }: Wording, hike: HikeView): Figure[] {
    const { movingMs, walkedM } = hike.guidance.motion;
    const time = (ms: number) => format.hoursMinutes(Math.floor(Math.max(0, ms) / MINUTE_MS));
    return [
        { label: t('hike.figures.elapsed'), value: time(hike.now - hike.startedAt) },
        { label: t('hike.figures.moving'), value: time(movingMs) },
        { label: t('hike.figures.walked'), value: format.distance(walkedM) },
    ];
}

export function figuresAhead({ t, format }: Wording, { here, route }: HikeView): Figure[] {
    const height = { label: t('common.figures.height'), value: format.height(here?.eleM) };
    if (!route) return [height];
    return [
        height,
        { label: t('hike.figures.left'), value: format.distance(route.remainingM) },
        { label: t('hike.figures.ascentLeft'), value: format.height(route.remainingGainM) },
    ];
}
