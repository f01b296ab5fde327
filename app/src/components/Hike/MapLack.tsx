import type { Course } from '@yamashiori/core/course/model';
import { shareOnMaps } from '@yamashiori/core/tiles/coverage';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useReadyAreasQuery } from '../../store/maps.queries';
import { Tag } from '../Tag/Tag';

/** A change of route can lead off the downloaded map. */
export const MapLack = memo(function MapLack({ line }: Pick<Course, 'line'>) {
    const { t } = useWording();
    const areas = useReadyAreasQuery().data;
    const share = areas ? shareOnMaps(line, areas) : 'all';
    if (share === 'all') return null;
    return <Tag tone="warning" icon="map-outline" title={t(`maps.coverage.${share}`)} />;
});
