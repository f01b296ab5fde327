import type {
    CircleLayerSpecification,
    FillLayerSpecification,
    LineLayerSpecification,
    RasterLayerSpecification,
    StyleSpecification,
    SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import type { ZoomRange } from '@yamashiori/core/tiles/tile';

type Placed<Layer> = Layer extends unknown
    ? Omit<Layer, 'id' | 'source'> & {
          /** The layer of the base style that this one is drawn just beneath. */
          beforeId: string;
      }
    : never;

export type MapLayer = Placed<
    | CircleLayerSpecification
    | FillLayerSpecification
    | LineLayerSpecification
    | RasterLayerSpecification
    | SymbolLayerSpecification
>;

/** A source with its layers. Under one id only `data` may change, and only a new one is redrawn. */
export type MapOverlay = { id: string; layers: readonly MapLayer[] } & (
    { data: GeoJSON.FeatureCollection } | { tiles: 'online' | 'saved'; zooms: ZoomRange }
);

export const dataOf = (overlay: MapOverlay) => ('data' in overlay ? overlay.data : null);

export const layersOf = ({ id, layers }: MapOverlay) =>
    layers.map((layer, index) => ({ ...layer, id: `${id}/${index}`, source: id }));

export interface MapCamera {
    center: [lon: number, lat: number];
    /** Left out, the zoom stays as it is. */
    zoom?: number;
    bearing: number;
    /** `center` is put in the middle of what this leaves. */
    padding: { top: number; right: number; bottom: number; left: number };
}

export interface MapViewport {
    center: [lon: number, lat: number];
    zoom: number;
    bearing: number;
    bounds: LngLatBounds;
}

/** What stays the same for the life of a map: a changed style would reload all of it. */
export interface MapBase {
    style: StyleSpecification;
    /** Bundled images, by the name that layers use. */
    icons: Record<string, number>;
    /** A bundled zip of `{fontstack}/{range}.pbf`. */
    glyphs: number;
    cameraZooms: ZoomRange;
}

/** The one font that labels may name. Its glyphs are bundled. */
export const MAP_FONT = 'MPLUS1p_700Bold';

export interface MapViewProps {
    base: MapBase;
    /** For screen readers. */
    label: string;
    /** The map jumps to each new camera. Null, which the first never is, leaves it to the hiker. */
    camera: MapCamera | null;
    overlays: readonly MapOverlay[];
    onPress(at: [lon: number, lat: number]): void;
    /** The hiker has begun to drag or pinch. */
    onGesture(): void;
    /** The map has come to rest. */
    onViewport(viewport: MapViewport): void;
}
