import { escapeMarkup } from '../../text/markup';
import type { TrackPoint } from '../../track/model';
import { splitIntoBatches } from '../batches';
import { plainDecimal, utcText } from '../plain';
import type { Gpx, Waypoint } from './model';

export const GPX_MIME_TYPE = 'application/gpx+xml';

function field(tag: string, text: string | null): string {
    return text ? `<${tag}>${escapeMarkup(text)}</${tag}>` : '';
}

function pointElement(tag: string, { lat, lon, ele, t }: TrackPoint, more = ''): string {
    const height = ele === null ? '' : `<ele>${plainDecimal(ele)}</ele>`;
    const time = t === null ? '' : `<time>${utcText(t)}</time>`;
    const place = `lat="${plainDecimal(lat)}" lon="${plainDecimal(lon === 180 ? -180 : lon)}"`;
    return `<${tag} ${place}>${height}${time}${more}</${tag}>\n`;
}

function* formatWaypoints(tag: string, waypoints: Waypoint[]): Generator<string> {
    for (const batch of splitIntoBatches(waypoints)) {
        yield batch.map((point) => pointElement(tag, point, field('name', point.name))).join('');
    }
}

/** GPX 1.1 in chunks, with elements in the order that its schema requires. */
export function* formatGpxChunks(gpx: Partial<Gpx>): Generator<string> {
    const { name = null, waypoints = [], routes = [], tracks = [] } = gpx;
    yield '<?xml version="1.0" encoding="UTF-8"?>\n';
    yield '<gpx version="1.1" creator="Yamashiori" xmlns="http://www.topografix.com/GPX/1/1">\n';
    yield `<metadata>${field('name', name)}</metadata>\n`;
    yield* formatWaypoints('wpt', waypoints);
    for (const route of routes) {
        yield `<rte>${field('name', route.name)}${field('desc', route.note)}\n`;
        yield* formatWaypoints('rtept', route.points);
        yield '</rte>\n';
    }
    for (const track of tracks) {
        yield `<trk>${field('name', track.name)}${field('desc', track.note)}\n`;
        for (const segment of track.track) {
            yield '<trkseg>\n';
            for (const batch of splitIntoBatches(segment)) {
                yield batch.map((point) => pointElement('trkpt', point)).join('');
            }
            yield '</trkseg>\n';
        }
        yield '</trk>\n';
    }
    yield '</gpx>\n';
}

export function writeGpx(gpx: Partial<Gpx>): string {
    return [...formatGpxChunks(gpx)].join('');
}
