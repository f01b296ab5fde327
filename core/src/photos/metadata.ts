const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
/** The application segments that say how to show the pixels: JFIF, colour profile and Adobe. */
const NEEDED_TO_DISPLAY = [0xe0, 0xe2, 0xee];

const isMetadata = (type: number) =>
    type === COMMENT || (type >> 4 === 0xe && !NEEDED_TO_DISPLAY.includes(type));

/**
 * A freshly encoded JPEG without EXIF, XMP, IPTC or comments. Encoding from pixels should leave
 * none, but a hiker's privacy must not rest on what each system's encoder chooses to copy.
 */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
    const bare = new Uint8Array(jpeg);
    let length = 2;
    let at = jpeg[0] === MARKER && jpeg[1] === START_OF_IMAGE ? 2 : jpeg.length;
    while (jpeg[at] === MARKER) {
        const type = jpeg[at + 1];
        const end =
            type === START_OF_SCAN ? jpeg.length : at + 2 + jpeg[at + 2] * 256 + jpeg[at + 3];
        if (!isMetadata(type)) {
            bare.copyWithin(length, at, end);
            length += end - at;
        }
        if (type === START_OF_SCAN) return bare.slice(0, length);
        at = end;
    }
    throw new Error('The image encoder did not write a JPEG');
}
