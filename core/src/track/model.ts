export interface TrackPoint {
    /** Milliseconds since 1970, or null in a track without times. */
    t: number | null;
    lat: number;
    lon: number;
    /** Metres above sea level, or null where unknown. */
    ele: number | null;
}

/** Segments of points. The gap between two segments (a pause, a ride, a night) was not walked. */
export type Track = TrackPoint[][];
