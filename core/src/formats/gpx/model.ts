import type { Track, TrackPoint } from '../../track/model';

export interface Waypoint extends TrackPoint {
    name: string | null;
}

/** A `trk`, without its empty segments. */
export interface GpxTrack {
    name: string | null;
    note: string;
    track: Track;
}

/** A `rte`. */
export interface GpxRoute {
    name: string | null;
    note: string;
    points: Waypoint[];
}

/** Tracks and routes without a point are left out. */
export interface Gpx {
    name: string | null;
    tracks: GpxTrack[];
    routes: GpxRoute[];
    waypoints: Waypoint[];
}
