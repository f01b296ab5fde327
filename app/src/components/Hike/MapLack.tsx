import type { Course } from '@yamashiori/core/course/model';
import { boundsOf, containsBounds } from '@yamashiori/core/geo/bounds';
import { shareOnMaps } from '@yamashiori/core/tiles/coverage';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useMapOverviewQuery } from '../../store/maps.queries';
import { Tag } from '../Tag/Tag';

/** A change of route can lead off the downloaded map. */
export const MapLack = memo(function MapLack({ line }: Pick<Course, 'line'>) {
    const { t } = useWording();
    const areas = useMapOverviewQuery().data?.areas;
    if (!areas) return null;
    const share = shareOnMaps(line, areas);
    if (share === 'all') return null;
    const download = areas.find(
        ({ state, bbox }) => state === 'downloading' && containsBounds(bbox, boundsOf(line))
    );
    const title = download
        ? t('maps.coverage.downloading', { percent: Math.round(download.progress * 100) })
        : t(`maps.coverage.${share}`);
    return <Tag tone="warning" icon="map-outline" title={title} />;
});
