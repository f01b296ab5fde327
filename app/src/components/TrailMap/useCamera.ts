import { frameAround, type MapFrame, type Size } from '@yamashiori/core/tiles/mercator';
import { useMemo, useState } from 'react';
import type { MapCamera, MapViewport } from '../../interfaces/maps/mapView';
import { MAP_BASE } from './mapBase';
import type { TrailMapProps } from './props';

const WALKING_ZOOM = 14.6;
/** Room round the bounds for markers and their names, as a share of the map and at most. */
const MARGIN = { share: 0.14, points: 48 };
const LEAST_ROOM = 80;

const [MIN_ZOOM, MAX_ZOOM] = MAP_BASE.cameraZooms;
const allowed = (zoom: number) => Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM);
const within = (length: number) =>
    Math.max(length - 2 * Math.min(length * MARGIN.share, MARGIN.points), LEAST_ROOM);

/** Follows the hiker, or else fits the bounds until the hiker moves the map or they change. */
export function useCamera(
    { bounds, inset, hiker, follow }: TrailMapProps,
    { width, height }: Size
) {
    const [west, south, east, north] = bounds;
    const { top = 0, bottom = 0 } = inset ?? {};
    const padding = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
    const fitted = useMemo(() => {
        const room = {
            width: within(width),
            height: within(height - padding.top - padding.bottom),
        };
        const { center, zoom } = frameAround([west, south, east, north], room, WALKING_ZOOM);
        return { center, zoom: allowed(zoom), bearing: 0, padding };
    }, [west, south, east, north, width, height, padding]);

    const boundsKey = bounds.join();
    const [moved, setMoved] = useState<{ boundsKey: string; to: MapCamera | null } | null>(null);
    if (moved && moved.boundsKey !== boundsKey && !follow) setMoved(null);

    // A hiker who stands still has no heading, and the map should not swing back to north.
    const [headingDeg, setHeadingDeg] = useState(0);
    if (follow === 'heading-up' && !Object.is(hiker?.headingDeg ?? headingDeg, headingDeg))
        setHeadingDeg(hiker?.headingDeg ?? 0);

    const [lon, lat] = (follow && hiker?.at) || [];
    const bearing = follow === 'heading-up' ? headingDeg : 0;
    const zoom = moved ? moved.to?.zoom : WALKING_ZOOM;
    const following = useMemo((): MapCamera | null => {
        if (lon === undefined || lat === undefined) return null;
        return { center: [lon, lat], bearing, padding, ...(zoom && { zoom }) };
    }, [lon, lat, bearing, padding, zoom]);

    const camera = following ?? (moved ? moved.to : fitted);
    const { center } = camera ?? fitted;
    return {
        camera,
        /** Roughly what the camera shows, for use until the map has said. */
        frame: { center, zoom: camera?.zoom ?? fitted.zoom, width, height } satisfies MapFrame,
        release: () => setMoved({ boundsKey, to: null }),
        zoomFrom: (from: MapViewport, steps: number) =>
            setMoved({
                boundsKey,
                to: {
                    center: from.center,
                    bearing: from.bearing,
                    padding,
                    zoom: allowed(from.zoom + steps),
                },
            }),
    };
}
