import { Refusal } from '../../refusal';
import { pacer, type Pacing } from '../pacing';
import type { TextChunk } from '../sourceFile';
import type { Column } from './headings';

const INVISIBLE_CHARACTERS = /[\ufeff\u200b\u001a]/g;
/** With one of these in its input, the decoder returns garbled text. */
const C0_CONTROL = /[\0-\x07\x1b]/;
/** Windows-1252 quotation marks and dashes decode to these control characters. */
const C1_CONTROL = /[\x80-\x9f]/;
/** Windows-1252 letters decode to kanji or half-width kana within a word: Käse becomes K舖e. */
const JAPANESE_IN_LATIN_WORD = /[a-z][一-鿿｡-ﾟ]|[一-鿿｡-ﾟ][a-z]|\dｰ|｣\d/i;
const JAPANESE_TEXT = /[ぁ-ヶ山岳]/;
const NON_ASCII = /[^\0-\x7f]/;

function getLineNumber(text: string, index: number): number {
    return text.slice(0, index).split('\n').length;
}

/** Joins `chunks` into text with LF line endings and no invisible characters. */
export async function joinCsvText(chunks: Iterable<TextChunk>, pacing: Pacing): Promise<string> {
    const pace = pacer(pacing);
    const texts: string[] = [];
    let hasControlCharacter = false;
    for (const { text, progress } of chunks) {
        await pace(progress);
        texts.push(text.replace(INVISIBLE_CHARACTERS, ''));
        hasControlCharacter ||= C0_CONTROL.test(text);
    }
    let text = texts.join('');
    // String patterns, because a RegExp over the whole text would block for seconds.
    for (const lineEnding of ['\r\r\n', '\r\n', '\r']) text = text.replaceAll(lineEnding, '\n');
    if (hasControlCharacter) {
        const line = getLineNumber(text, text.search(C0_CONTROL));
        throw new Refusal('logbook.errors.csvBinary', { line });
    }
    return text;
}

/** Rejects a table with English headings whose names or notes are garbled. */
export function rejectMojibake(text: string, columns: Column[]): void {
    if (columns.some(({ heading }) => NON_ASCII.test(heading))) return;
    if (!NON_ASCII.test(text) || JAPANESE_TEXT.test(text)) return;
    const match = JAPANESE_IN_LATIN_WORD.exec(text) ?? C1_CONTROL.exec(text);
    if (match) {
        throw new Refusal('logbook.errors.csvGarbled', { line: getLineNumber(text, match.index) });
    }
}
