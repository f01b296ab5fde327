import { boundsOfFrame, metresPerPoint, type Size } from '@yamashiori/core/tiles/mercator';
import { startTransition, useState } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import type { MapViewport } from '../../interfaces/maps/mapView';
import { useViews } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useReadyAreasQuery } from '../../store/maps.queries';
import { size as sizes } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { MAP_BASE } from './mapBase';
import { MapFurniture } from './MapFurniture';
import { tileOverlays } from './overlays/tiles';
import type { TrailMapProps } from './props';
import { stylesheet } from './style';
import { useCamera } from './useCamera';
import { useOverlays } from './useOverlays';
import { useScenery } from './useScenery';

const NO_AREAS: never[] = [];

function MeasuredMap({ size, ...props }: TrailMapProps & { size: Size }) {
    const styles = useStyles(stylesheet);
    const { MapView } = useViews();
    const { t } = useWording();
    const { camera, frame, release, zoomFrom } = useCamera(props, size);
    const [viewport, setViewport] = useState<MapViewport>(() => ({
        ...frame,
        bearing: 0,
        bounds: boundsOfFrame(frame),
    }));
    const { scenery, loading } = useScenery(viewport);
    const overlays = useOverlays(props, scenery);
    const { areas } = useReadyAreasQuery(undefined, {
        selectFromResult: ({ data, isError }) => ({ areas: isError ? NO_AREAS : data }),
    });

    return (
        <View aria-busy={loading || !areas} style={styles.map}>
            <MapView
                base={MAP_BASE}
                label={t('maps.map.label')}
                camera={camera}
                overlays={areas ? [...tileOverlays(areas, viewport), ...overlays] : overlays}
                onPress={(at) =>
                    props.onPress?.(at, (metresPerPoint(at[1], viewport.zoom) * sizes.touch) / 2)
                }
                onGesture={() => {
                    release();
                    props.onDrag?.();
                }}
                onViewport={setViewport}
            />
            <MapFurniture
                viewport={viewport}
                inset={props.inset}
                buttons={props.buttons}
                zoomButtons={props.zoomButtons}
                onZoom={(steps) => zoomFrom(viewport, steps)}
            />
        </View>
    );
}

/** The topographic map with the catalog's trails and places. It fills its parent. */
export function TrailMap(props: TrailMapProps) {
    const styles = useStyles(stylesheet);
    const [size, setSize] = useState<Size | null>(null);

    function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
        const { width, height } = layout;
        // As a transition, the map is built after the rest of its screen has been painted.
        if (width > 0 && height > 0) startTransition(() => setSize({ width, height }));
    }

    return (
        <View style={styles.map} onLayout={measure}>
            {size && props.bounds.every(Number.isFinite) && <MeasuredMap {...props} size={size} />}
        </View>
    );
}
