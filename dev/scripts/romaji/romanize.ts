import { splitSuffix } from '@yamashiori/app/src/locales/romaji/lookup';
import { toRomaji } from 'wanakana';

/** Kanji whose reading starts with う, which is then no long vowel: 白馬 is Shirouma. */
const U_INITIAL_READINGS = Object.entries({
    上: 'うえ',
    植: 'うえ',
    内: 'うち',
    打: 'うち',
    浦: 'うら',
    裏: 'うら',
    馬: 'うま',
    海: 'うみ',
    牛: 'うし',
    臼: 'うす',
    魚: 'うお',
});
/** Kanji read with a long o that is spelled お. Elsewhere お starts a word: 横尾 is Yokoo. */
const LONG_O_KANJI = /[遠通十氷郡朴]/;

/** Spells `reading` as the catalog spells mountains: Hepburn, one word, long vowels unmarked. */
function romanizeWord(name: string, reading: string): string {
    let kana = reading.replaceAll('おお', 'お');
    if (LONG_O_KANJI.test(name)) kana = kana.replace(/([とどこごほ])お/g, '$1');
    for (const [kanji, kanjiReading] of U_INITIAL_READINGS) {
        if (name.includes(kanji)) kana = kana.replace(kanjiReading, `-${kanjiReading}`);
    }
    const word = toRomaji(kana)
        .replace(/([ou])u/g, '$1')
        .replace(/[-']/g, '');
    return word[0].toUpperCase() + word.slice(1);
}

/** Splits a name and its reading at a generic suffix. Returns null unless both end in it. */
export function splitReading(name: string, reading: string) {
    const parts = splitSuffix(name);
    const suffixReading = parts?.suffix.readings?.find((kana) => reading.endsWith(kana));
    if (!parts || !suffixReading) return null;
    return { ...parts, stemReading: reading.slice(0, -suffixReading.length) };
}

/** Romanizes a name's stem and translates its generic suffixes: 合戦小屋 is "Gassen Hut". */
export function romanizeName(name: string, reading: string): string {
    const parts = splitReading(name, reading);
    if (!parts) return romanizeWord(name, reading);
    if (parts.stemReading === '') return parts.suffix.english;
    return `${romanizeName(parts.stem, parts.stemReading)} ${parts.suffix.english}`;
}
