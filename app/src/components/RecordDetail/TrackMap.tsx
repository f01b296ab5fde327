import { boundsAround, boundsOf, joinBounds } from '@yamashiori/core/geo/bounds';
import type { LngLat } from '@yamashiori/core/geo/point';
import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';
import { TrailMap } from '../TrailMap/TrailMap';

const MIN_RADIUS_M = 400;
const SINGLE_POINT_RADIUS_M = 2000;

interface TrackMapProps {
    whole: LngLat[][];
    /** Drawn over the whole, so that a ride or a trimmed end shows in grey. */
    kept: LngLat[][];
    cursor?: LngLat | null;
}

const drawable = (lines: LngLat[][]) => lines.filter((line) => line.length > 1);

export function TrackMap({ whole, kept, cursor }: TrackMapProps) {
    // The buttons of a detail screen float over the map, and its cards start over the lower edge.
    const top = useSafeAreaInsets().top + size.touch;
    const inset = useMemo(() => ({ top, bottom: space.l }), [top]);
    const bounds = useMemo(() => {
        const points = whole.flat();
        const radiusM = points.length === 1 ? SINGLE_POINT_RADIUS_M : MIN_RADIUS_M;
        return joinBounds(boundsOf(points), boundsAround(points[0], radiusM));
    }, [whole]);
    const passed = useMemo(() => drawable(whole), [whole]);
    const track = useMemo(() => drawable(kept), [kept]);
    return <TrailMap bounds={bounds} inset={inset} passed={passed} track={track} cursor={cursor} />;
}
