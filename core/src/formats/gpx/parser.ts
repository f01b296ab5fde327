import { SaxesParser } from 'saxes';
import type { TrackPoint } from '../../track/model';
import { parseInstant } from '../instant';
import { isOnGlobe, readDecimal } from '../plain';
import type { Gpx, GpxRoute, GpxTrack, Waypoint } from './model';

export type GpxFault =
    'gpxBroken' | 'gpxCut' | 'gpxPosition' | 'gpxTime' | 'gpxUnescaped' | 'notGpx';

/**
 * A parser that fills `gpx` as text is written to it. It calls `refuse` with a fault's offset
 * in the text of the current `write`, or with 0 from `end`.
 */
export function gpxParser(
    gpx: Gpx,
    refuse: (fault: GpxFault, offset: number, value?: string) => never
) {
    const xml = new SaxesParser();
    const parents: string[] = [];
    let element = '';
    let text = '';
    let track: GpxTrack | null = null;
    let route: GpxRoute | null = null;
    let segment: TrackPoint[] | null = null;
    let point: TrackPoint | null = null;
    let waypoint: Waypoint | null = null;
    let pointElement = '';
    let pointEnd = -1;
    let written = 0;
    let ending = false;
    /** If the parser has not seen this tag as one, a bare `&` or `<!--` has consumed it. */
    let hasEndTag = false;

    const getOffset = () => xml.position - written;

    /** Null for a place off the globe, which is how some loggers mark a pause. */
    function openPoint(attributes: Record<string, string>): TrackPoint | null {
        const lat = readDecimal(attributes.lat);
        const lon = readDecimal(attributes.lon);
        if (lat === null || lon === null) refuse('gpxPosition', getOffset());
        pointElement = element;
        return isOnGlobe(lat, lon) ? { t: null, lat, lon, ele: null } : null;
    }

    function openTrackPoint(attributes: Record<string, string>, owner: GpxTrack) {
        point = openPoint(attributes);
        if (!point) segment = null;
        else if (segment) segment.push(point);
        else owner.track.push((segment = [point]));
    }

    function openWaypoint(attributes: Record<string, string>, list: Waypoint[]) {
        const place = openPoint(attributes);
        waypoint = place && { ...place, name: null };
        point = waypoint;
        if (waypoint) list.push(waypoint);
    }

    function closePointField(field: string, owner: TrackPoint) {
        if (field === 'ele') owner.ele = readDecimal(text);
        else if (field === 'time') {
            owner.t = parseInstant(text, 'Z');
            if (owner.t === null && text.trim() !== '') refuse('gpxTime', getOffset(), text);
        } else if (field === 'name' && waypoint) waypoint.name = text.trim() || null;
    }

    function closeOther(closed: string) {
        const path = element === 'trk' ? track : element === 'rte' ? route : null;
        if (closed === 'trkseg') segment = null;
        else if (closed === 'desc' && path) path.note = text.trim();
        else if (closed === 'name') {
            const named = element === 'metadata' || element === 'gpx' ? gpx : path;
            if (named) named.name = text.trim().normalize() || null;
        } else if (element === 'gpx') {
            if (track?.track.length) gpx.tracks.push(track);
            if (route?.points.length) gpx.routes.push(route);
            track = route = segment = null;
        }
    }

    xml.on('opentag', ({ name, attributes }) => {
        const parent = element;
        parents.push(parent);
        element = name.slice(name.indexOf(':') + 1);
        text = '';
        if (point) return;
        if (element === 'trkpt' && track) openTrackPoint(attributes, track);
        else if (element === 'rtept' && route) openWaypoint(attributes, route.points);
        else if (parent === 'gpx') {
            if (element === 'wpt') openWaypoint(attributes, gpx.waypoints);
            else if (element === 'trk') track = { name: null, note: '', track: [] };
            else if (element === 'rte') route = { name: null, note: '', points: [] };
        } else if (parent === '' && element !== 'gpx') refuse('notGpx', getOffset());
    });
    xml.on('closetag', () => {
        const closed = element;
        element = parents.pop() ?? '';
        if (closed === pointElement) {
            point = waypoint = null;
            pointEnd = xml.position;
        } else if (!point) closeOther(closed);
        else if (element === pointElement) closePointField(closed, point);
    });
    const collect = (piece: string) => void (text += piece);
    xml.on('text', collect);
    xml.on('cdata', collect);
    xml.on('error', () =>
        ending ? refuse(hasEndTag ? 'gpxUnescaped' : 'gpxCut', 0) : refuse('gpxBroken', getOffset())
    );

    return {
        /** Returns the open segment if the text ended exactly at the end of one of its points. */
        write(chunk: string): TrackPoint[] | null {
            xml.write(chunk);
            written += chunk.length;
            hasEndTag ||= chunk.includes('</gpx>');
            return pointEnd === written ? segment : null;
        },
        end() {
            ending = true;
            xml.close();
        },
    };
}
