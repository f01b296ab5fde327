import { metresBetween } from '@yamashiori/core/geo/point';
import type { AreaRequest } from '@yamashiori/core/tiles/area';
import type { Wording } from '../../locales/wording';

/** So that a few tiles do not read as none. */
const LEAST_SHOWN_BYTES = 100_000;

export function areaWords({ t, names, format }: Wording) {
    return {
        name: (area: AreaRequest) => (area.name ? names.mountain(area) : t('maps.unnamed')),
        size: (bytes: number) => format.megabytes(Math.max(bytes, LEAST_SHOWN_BYTES)),
        waiting: (online: boolean) => t(online ? 'maps.waitingItsTurn' : 'maps.waitingForNetwork'),
        extent: ({ bbox: [west, south, east, north] }: AreaRequest) =>
            t('maps.extent', {
                across: format.distance(metresBetween(west, north, east, north)),
                along: format.distance(metresBetween(west, south, west, north)),
            }),
    };
}
