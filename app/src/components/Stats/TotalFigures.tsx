import type { Totals } from '@yamashiori/core/stats/totals';
import type { Wording } from '../../locales/wording';
import { useWording } from '../../providers/WordingProvider';
import { Figures } from '../Figures/Figures';

/** The four things that are totalled. `unit` is how much of each makes one `symbol` on an axis. */
export function measuresIn({ t, format }: Wording) {
    return [
        {
            key: 'hikes',
            label: t('achievements.stats.hikes'),
            write: format.number,
            unit: 1,
            symbol: '',
        },
        {
            key: 'distanceM',
            label: t('common.figures.distance'),
            write: format.distance,
            unit: format.distanceUnit.metres,
            symbol: format.distanceUnit.symbol,
        },
        {
            key: 'gainM',
            label: t('common.figures.gain'),
            write: format.height,
            unit: format.heightUnit.metres,
            symbol: format.heightUnit.symbol,
        },
        {
            key: 'movingMin',
            label: t('achievements.stats.time'),
            write: format.hoursMinutes,
            unit: 60,
            symbol: 'h',
        },
    ] as const;
}

export function TotalFigures({ totals }: { totals: Totals }) {
    const wording = useWording();
    const figures = measuresIn(wording).map(({ key, label, write }) => ({
        label,
        // Hikes that total nothing have no such figure, as when they come from photos.
        value:
            totals.hikes > 0 && totals[key] === 0
                ? wording.t('common.unknown')
                : write(totals[key]),
    }));
    return <Figures figures={figures} />;
}
