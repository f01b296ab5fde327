import type { Position } from '../geo/point';

export interface Mountain {
    /** Stable across catalogs. */
    id: string;
    /** The name that hikers use (甲斐駒ヶ岳); the survey's bare name (駒ヶ岳) is among the aliases. */
    name: string;
    reading: string | null;
    /** `name` in Latin letters, ready to show. */
    romaji: string | null;
    aliases: string[];
    /** In Japanese, with their suffix: 長野県. */
    prefectures: string[];
    lat: number;
    lon: number;
    elevationM: number;
    listIds: string[];
    /** On no list, but popular: a member of "Other". */
    notable: boolean;
    /** Higher is better known. It orders namesakes and search results. */
    fame: number;
    courseCount: number;
    /** Where hikers really go when the summit itself is closed or off the trail. */
    hikersTop: { name: string; lat: number; lon: number; elevationM: number } | null;
    /** Set where a wider ring than usual counts as the summit, as Fuji's crater rim does. */
    summitRadiusM: number | null;
    summitClosed: boolean;
    activeVolcano: boolean;
}

export interface PeakList {
    id: string;
    nameJa: string;
    nameEn: string;
    mountainIds: string[];
}

export const PLACE_KINDS = [
    'trailhead',
    'parking',
    'bus',
    'station',
    'ropeway',
    'hut',
    'camp',
    'pass',
    'water',
    'junction',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

export interface Place {
    id: string;
    kind: PlaceKind;
    /** Null where the data has none, as for most car parks: screens then show the kind. */
    name: string | null;
    reading: string | null;
    lat: number;
    lon: number;
    eleM: number | null;
    /** True for a trailhead on a road that the public can drive. Absent on all other places. */
    onPublicRoad?: boolean;
}

export const TRAIL_KINDS = ['path', 'paved', 'forest_road', 'chain'] as const;
export type TrailKind = (typeof TRAIL_KINDS)[number];

/** An edge of the trail graph: a way from one junction to the next. */
export interface TrailSegment {
    id: number;
    fromNode: number;
    toNode: number;
    kind: TrailKind;
    closed: boolean;
    expert: boolean;
    /** Walked only from `fromNode` to `toNode`. */
    oneWay: boolean;
    /** What a closed or expert stretch is called (大キレット). */
    hazardName: string | null;
    line: Position[];
}

/** How old the catalog's sources are, as `YYYY-MM`. */
export interface CatalogInfo {
    trailsFrom: string;
    trailsTo: string;
    closuresAsOf: string;
}
