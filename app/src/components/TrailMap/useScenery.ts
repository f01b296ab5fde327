import { containsBounds, type LngLatBounds } from '@yamashiori/core/geo/bounds';
import { useEffect, useState } from 'react';
import type { MapViewport } from '../../interfaces/maps/mapView';
import { useServices } from '../../providers/ServicesProvider';
import type { Scenery } from '../../services/maps/scenery.service';

/** How much is loaded beyond each edge, as a share of the viewport, so that a drag finds it there. */
const MARGIN = 0.35;
const FULL_DETAIL_ZOOM = 15;

const detailAt = (zoom: number) => Math.min(Math.floor(zoom), FULL_DETAIL_ZOOM);

function regionAround({ bounds: [west, south, east, north], zoom }: MapViewport) {
    const across = (east - west) * MARGIN;
    const up = (north - south) * MARGIN;
    const bounds: LngLatBounds = [west - across, south - up, east + across, north + up];
    return { bounds, zoom: detailAt(zoom) };
}

/** What the catalog holds round the viewport. The last answer stays up while the next is read. */
export function useScenery(viewport: MapViewport) {
    const { mapScenery, events } = useServices();
    const [region, setRegion] = useState(() => regionAround(viewport));
    const [loaded, setLoaded] = useState<{ region?: object; scenery?: Scenery }>({});
    if (region.zoom !== detailAt(viewport.zoom) || !containsBounds(region.bounds, viewport.bounds))
        setRegion(regionAround(viewport));

    useEffect(() => {
        let wanted = true;
        mapScenery.within(region.bounds, region.zoom).then(
            (scenery) => wanted && setLoaded({ region, scenery }),
            (error: unknown) => {
                if (!wanted) return;
                setLoaded((last) => ({ ...last, region }));
                events.emit('problem', error);
            }
        );
        return () => void (wanted = false);
    }, [mapScenery, events, region]);

    return { scenery: loaded.scenery, loading: loaded.region !== region };
}
