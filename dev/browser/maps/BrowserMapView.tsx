import type { MapViewProps } from '@yamashiori/app/src/interfaces/maps/mapView';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { openMap } from './openMap';

const FILL = { position: 'absolute', inset: 0 } as const;

export function BrowserMapView(props: MapViewProps) {
    const container = useRef<HTMLDivElement>(null);
    const latest = useRef(props);
    const update = useRef<(() => void) | null>(null);

    // Like the native map, this one applies new props after the commit and does not delay it.
    useLayoutEffect(() => {
        latest.current = props;
        container.current?.toggleAttribute('data-map-pending', true);
        const frameId = requestAnimationFrame(() => {
            update.current?.();
            container.current?.toggleAttribute('data-map-pending', false);
        });
        return () => cancelAnimationFrame(frameId);
    });

    useEffect(() => {
        const element = container.current;
        if (!element) return;
        const life = new AbortController();
        const resizes = new ResizeObserver(() => update.current?.());
        void openMap(element, () => latest.current, life.signal).then((updateMap) => {
            if (life.signal.aborted) return;
            update.current = updateMap;
            resizes.observe(element);
        });
        return () => {
            life.abort();
            resizes.disconnect();
        };
    }, []);

    return <div ref={container} data-map style={FILL} />;
}
