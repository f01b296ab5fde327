import { escapeMarkup } from '../../text/markup';
import type { TrackPoint } from '../../track/model';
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
    return `<${tag} ${place}>${height}${time}${more}</${tag}>`;
}

const named = (tag: string) => (point: Waypoint) =>
    pointElement(tag, point, field('name', point.name));

/** GPX 1.1, with elements in the order that its schema demands. */
export function writeGpx(gpx: Partial<Gpx>): string {
    const { name = null, waypoints = [], routes = [], tracks = [] } = gpx;
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Yamashiori" xmlns="http://www.topografix.com/GPX/1/1">',
        `<metadata>${field('name', name)}</metadata>`,
        ...waypoints.map(named('wpt')),
        ...routes.flatMap((route) => [
            `<rte>${field('name', route.name)}${field('desc', route.note)}`,
            route.points.map(named('rtept')).join('\n'),
            '</rte>',
        ]),
        ...tracks.flatMap((track) => [
            `<trk>${field('name', track.name)}${field('desc', track.note)}`,
            ...track.track.flatMap((segment) => [
                '<trkseg>',
                segment.map((point) => pointElement('trkpt', point)).join('\n'),
                '</trkseg>',
            ]),
            '</trk>',
        ]),
        '</gpx>\n',
    ].join('\n');
}
