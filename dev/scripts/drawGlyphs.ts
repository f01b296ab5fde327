import { MAP_FONT } from '@yamashiori/app/src/interfaces/maps/mapView';
import { zipSync } from 'fflate';
import { create, type Font } from 'fontkit';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PbfWriter } from 'pbf';
import { distanceField } from './glyphs/distanceField';

const FONT_PIXELS = 24;
/** Tops are measured down from this height, which lines the letters up with the phone's kanji. */
const ASCENT = 27;
const RANGE_LENGTH = 256;
const BLANK = { left: 0, top: 0, width: 0, height: 0, bitmap: null };

const fontFile = require.resolve(`@expo-google-fonts/m-plus-1p/700Bold/${MAP_FONT}.ttf`);
const font = create(readFileSync(fontFile)) as Font;
const scale = FONT_PIXELS / font.unitsPerEm;

/** MapLibre draws these from the phone's own font. */
const isCommonKanji = (code: number) => code >= 0x4e00 && code <= 0x9fff;

/** The field numbers here and below are those of MapLibre's glyphs.proto. */
function writeGlyph(code: number, pbf: PbfWriter) {
    const { path, advanceWidth } = font.glyphForCodePoint(code);
    const { left, top, width, height, bitmap } =
        path.commands.length > 2 ? distanceField(path.scale(scale)) : BLANK;
    pbf.writeVarintField(1, code);
    if (bitmap) pbf.writeBytesField(2, bitmap);
    pbf.writeVarintField(3, width);
    pbf.writeVarintField(4, height);
    pbf.writeSVarintField(5, left);
    pbf.writeSVarintField(6, top - ASCENT);
    pbf.writeVarintField(7, Math.round(advanceWidth * scale));
}

function rangeFile(first: number): [name: string, bytes: Uint8Array] {
    const range = `${first}-${first + RANGE_LENGTH - 1}`;
    const file = new PbfWriter();
    const writeStack = (name: string, pbf: PbfWriter) => {
        pbf.writeStringField(1, name);
        pbf.writeStringField(2, range);
        for (let code = first; code < first + RANGE_LENGTH; code++)
            if (font.hasGlyphForCodePoint(code) && !isCommonKanji(code))
                pbf.writeMessage(3, writeGlyph, code);
    };
    file.writeMessage(1, writeStack, MAP_FONT);
    return [`${MAP_FONT}/${range}.pbf`, file.finish()];
}

// Every range is there, if only empty: one that is missing keeps all nearby labels waiting.
const ranges = Array.from({ length: 0x10000 / RANGE_LENGTH }, (_, i) =>
    rangeFile(i * RANGE_LENGTH)
);
// Uncompressed, because inflating is slow on a phone; with a fixed date, for the same bytes each time.
const archive = zipSync(Object.fromEntries(ranges), { level: 0, mtime: new Date(2020, 0) });
writeFileSync(join(__dirname, '../../app/assets/map/glyphs.zip'), archive);
