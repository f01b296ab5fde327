import {
    Camera,
    Images,
    Map as MapLibreMap,
    type CameraRef,
    type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { MapViewProps } from '../../interfaces/maps/mapView';
import { templateUri } from './folder';
import { GLYPH_PATH, installGlyphs } from './glyphs';
import { NativeOverlay } from './NativeOverlay';

/** Android also calls the app's own animations an interaction, and calls no gesture animated. */
const isGesture = ({ userInteraction, animated }: ViewStateChangeEvent) =>
    userInteraction && (Platform.OS === 'ios' || !animated);

function LetteredMap({
    base,
    label,
    camera,
    overlays,
    onPress,
    onGesture,
    onViewport,
}: MapViewProps) {
    const [mapStyle] = useState(() => ({ ...base.style, glyphs: templateUri(GLYPH_PATH) }));
    const [firstCamera] = useState(camera ?? undefined);
    const [loaded, setLoaded] = useState(false);
    const nativeCamera = useRef<CameraRef>(null);

    useEffect(() => {
        if (loaded && camera) nativeCamera.current?.jumpTo(camera);
    }, [loaded, camera]);

    return (
        <MapLibreMap
            accessibilityLabel={label}
            style={StyleSheet.absoluteFill}
            mapStyle={mapStyle}
            // A surface would neither scroll with its cards nor fade with its screen.
            androidView="texture"
            // Android keeps a drag from the enclosing scroll view only if this is set explicitly.
            dragPan
            attribution={false}
            logo={false}
            compass={false}
            touchRotate={false}
            touchPitch={false}
            onDidFinishLoadingStyle={() => setLoaded(true)}
            onDidFinishLoadingMap={() => setLoaded(true)}
            onPress={({ nativeEvent }) => onPress(nativeEvent.lngLat)}
            onRegionWillChange={({ nativeEvent }) => isGesture(nativeEvent) && onGesture()}
            onRegionDidChange={({ nativeEvent }) => {
                setLoaded(true);
                // Android leaves the bounds out when it cannot work them out.
                if (nativeEvent.bounds) onViewport(nativeEvent);
            }}
        >
            <Camera
                ref={nativeCamera}
                initialViewState={firstCamera}
                minZoom={base.cameraZooms[0]}
                maxZoom={base.cameraZooms[1]}
            />
            <Images images={base.icons} />
            {overlays.map((overlay) => (
                <NativeOverlay key={overlay.id} overlay={overlay} />
            ))}
        </MapLibreMap>
    );
}

export function NativeMapView(props: MapViewProps) {
    const { glyphs } = props.base;
    const [settled, setSettled] = useState(false);
    useEffect(() => {
        // On a full disk the names are missing, but the map and the route are still drawn.
        const show = () => setSettled(true);
        installGlyphs(glyphs).then(show, show);
    }, [glyphs]);
    return settled && <LetteredMap {...props} />;
}
