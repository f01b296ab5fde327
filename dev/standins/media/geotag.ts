import { inJapan } from '@yamashiori/core/time/japanTime';
import piexif from 'piexifjs';

const APP1 = [0xff, 0xe1];

/** `content` holds one byte in each character. */
function segmentOf(content: string): number[] {
    const length = content.length + 2;
    return [...APP1, length >> 8, length & 0xff, ...[...content].map((each) => each.charCodeAt(0))];
}

const xmpDegrees = (degrees: number) => `${Math.floor(degrees)},${((degrees % 1) * 60).toFixed(5)}`;

/** Writes a time and a position in Japan into a JPEG, in both EXIF and XMP, as some cameras do. */
export function geotag(jpeg: Uint8Array, takenAt: number, at: { lat: number; lon: number }) {
    const { ExifIFD, GPSIFD, GPSHelper } = piexif;
    const exif = piexif.dump({
        Exif: { [ExifIFD.DateTimeOriginal]: inJapan(takenAt).format('YYYY:MM:DD HH:mm:ss') },
        GPS: {
            [GPSIFD.GPSLatitudeRef]: 'N',
            [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(at.lat),
            [GPSIFD.GPSLongitudeRef]: 'E',
            [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(at.lon),
        },
    });
    const xmp = `http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">
        <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
            <rdf:Description xmlns:exif="http://ns.adobe.com/exif/1.0/"
                exif:GPSLatitude="${xmpDegrees(at.lat)}N" exif:GPSLongitude="${xmpDegrees(at.lon)}E"/>
        </rdf:RDF>
    </x:xmpmeta>`;
    const head = [...jpeg.subarray(0, 2), ...segmentOf(exif), ...segmentOf(xmp)];
    const tagged = new Uint8Array(head.length + jpeg.length - 2);
    tagged.set(head);
    tagged.set(jpeg.subarray(2), head.length);
    return tagged;
}
