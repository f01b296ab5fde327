import { readTables } from '@yamashiori/catalog/src/sources/tables';
import { isHiragana } from 'wanakana';
import { romanizeName, splitReading } from './romanize';
import type { RomajiSource } from './table';

/** Model-labelled. Names whose only reading is wrong, such as つばくろさんそう for Enzanso. */
const MISREAD_NAMES = ['燕山荘', '南御室小屋', '劔御前小舎', '仙人岱ヒュッテ', '六林班峠'];
/** A single kanji often changes its reading with the suffix, as in 燕岳 and 燕山荘. */
const MIN_STEM_LENGTH = 2;

/** Reads each name that has a reading, and its stem. */
export function readRomajiSources(sourceDirectory: string): RomajiSource[] {
    const { peaks, places, labels } = readTables(sourceDirectory);
    const sources: RomajiSource[] = [];
    for (const { name, reading, lat, lon } of [...peaks, ...places, ...labels]) {
        if (!name || !reading || !isHiragana(reading) || MISREAD_NAMES.includes(name)) continue;
        sources.push({ name, romaji: romanizeName(name, reading), lat, lon });
        const parts = splitReading(name, reading) ?? splitMountainReading(name, reading);
        if (parts?.stemReading && parts.stem.length >= MIN_STEM_LENGTH) {
            const romaji = romanizeName(parts.stem, parts.stemReading);
            sources.push({ name: parts.stem, romaji, lat, lon });
        }
    }
    return sources;
}

/** Huts and trails take a mountain's name without its 山 or 岳: 常念小屋 is below 常念岳. */
function splitMountainReading(name: string, reading: string) {
    const stem = name.replace(/[山岳]$/, '');
    const stemReading = reading.replace(/(やま|さん|ざん|たけ|だけ)$/, '');
    return stem !== name && stemReading !== reading ? { stem, stemReading } : null;
}
