import { boundsOf, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf } from '@yamashiori/core/geo/point';
import { useMemo, useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { IconButton } from '../Button/IconButton';
import type { TrailMapProps } from '../TrailMap/props';
import { TrailMap } from '../TrailMap/TrailMap';
import { splitAt } from './splitAt';
import { useSensor } from './useSensor';

const JAPAN: LngLatBounds = [129, 30, 146, 46];

export function HikeMap({ hike, inset }: { hike: HikeView } & Pick<TrailMapProps, 'inset'>) {
    const { t } = useWording();
    const headingDeg = useSensor(useServices().adapters.positions.watchHeading);
    const [following, setFollowing] = useState(true);
    const [headingUp, setHeadingUp] = useState(false);
    const { course, position, vertex = 0 } = hike.route ?? {};
    const { fix } = hike.guidance;

    const bounds = useMemo(() => (course ? boundsOf(course.line) : JAPAN), [course]);
    const lines = useMemo(
        () => course && position && splitAt(course, vertex, position),
        [course, vertex, position]
    );
    const hiker = useMemo(
        () => fix && { at: lngLatOf(fix), accuracyM: fix.accuracyM, headingDeg },
        [fix, headingDeg]
    );
    const orientation = headingUp ? 'heading-up' : 'north-up';
    return (
        <TrailMap
            {...lines}
            bounds={bounds}
            inset={inset}
            track={hike.track}
            hiker={hiker}
            follow={following ? orientation : null}
            onDrag={() => setFollowing(false)}
            zoomButtons="gloved"
            buttons={
                following ? (
                    <IconButton
                        gloved
                        icon={headingUp ? 'navigation' : 'compass-outline'}
                        label={t(headingUp ? 'hike.buttons.northUp' : 'hike.buttons.headingUp')}
                        onPress={() => setHeadingUp(!headingUp)}
                    />
                ) : (
                    <IconButton
                        gloved
                        icon="crosshairs-gps"
                        label={t('hike.buttons.recentre')}
                        onPress={() => setFollowing(true)}
                    />
                )
            }
        />
    );
}
