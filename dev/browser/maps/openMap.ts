import { MAP_FONT, type MapViewProps } from '@yamashiori/app/src/interfaces/maps/mapView';
import { Asset } from 'expo-asset';
import type { StyleSpecification } from 'maplibre-gl';
import { loadMapLibre, tileReaders } from './library';
import { syncOverlays } from './syncOverlays';

async function loadIcon([name, asset]: [string, number]) {
    const image = new Image();
    const { uri, width } = Asset.fromModule(asset);
    image.src = uri;
    await image.decode();
    return { name, image, pixelRatio: image.width / (width ?? image.width) };
}

const afterPaint = () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 400 }));

/**
 * Starts a map in `container`, unless `signal` ends it first. Resolves to the function that brings
 * it up to date with `props()`. The container has `data-map-idle` while all of that is drawn.
 */
export async function openMap(
    container: HTMLElement,
    props: () => MapViewProps,
    signal: AbortSignal
) {
    await afterPaint();
    const { base, label } = props();
    const [library, icons] = await Promise.all([
        loadMapLibre(),
        Promise.allSettled(Object.entries(base.icons).map(loadIcon)),
    ]);
    if (signal.aborted) return null;

    const map = new library.Map({
        container,
        style: { ...base.style, glyphs: 'glyphs://{fontstack}/{range}.pbf' } as StyleSpecification,
        localIdeographFontFamily: `${MAP_FONT}, sans-serif`,
        minZoom: base.cameraZooms[0],
        maxZoom: base.cameraZooms[1],
        locale: { 'Map.Title': label },
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        renderWorldCopies: false,
        fadeDuration: 0,
        // A screen beneath another has no size, and its map should stay as it was left.
        trackResize: false,
    });
    const unsubscribe = tileReaders.subscribe(
        () => map.getSource('online') && map.refreshTiles('online')
    );
    signal.addEventListener('abort', () => {
        unsubscribe();
        map.remove();
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    // For the browser's console, and for tests to find a place on the screen.
    Object.assign(container, { map });

    const markIdle = (idle: boolean) => container.toggleAttribute('data-map-idle', idle);
    map.on('idle', () => markIdle(true));
    map.on('click', ({ lngLat }) => props().onPress(lngLat.toArray()));
    map.on('wheel', () => props().onGesture());
    map.on('movestart', ({ originalEvent }) => {
        markIdle(false);
        if (originalEvent) props().onGesture();
    });
    map.on('moveend', () => {
        const [southWest, northEast] = map.getBounds().toArray();
        props().onViewport({
            center: map.getCenter().toArray(),
            zoom: map.getZoom(),
            bearing: map.getBearing(),
            bounds: [...southWest, ...northEast],
        });
    });

    await map.once('style.load');
    for (const icon of icons) {
        if (icon.status === 'rejected') continue;
        const { name, image, pixelRatio } = icon.value;
        map.addImage(name, image, { pixelRatio });
    }

    let drawn: Partial<MapViewProps> = {};
    return function update() {
        if (signal.aborted || container.clientWidth === 0) return;
        const { camera, overlays } = props();
        const before = drawn;
        drawn = { camera, overlays };
        const canvas = map.getCanvas();
        if (camera && camera !== before.camera) map.jumpTo(camera);
        if (
            canvas.clientWidth !== container.clientWidth ||
            canvas.clientHeight !== container.clientHeight
        )
            map.resize();
        if (syncOverlays(map, before.overlays ?? [], overlays)) markIdle(false);
    };
}
