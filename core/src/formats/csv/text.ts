import { Refusal } from '../../refusal';

const INVISIBLE_CHARACTERS = ['\ufeff', '\u200b', '\u001a'];
const LINE_ENDINGS = ['\r\r\n', '\r\n', '\r'];
const CONTROL_CHARACTER = /[\0-\x07\x1b]/;

/** Returns `content` with LF line endings and no invisible characters. Rejects binary content. */
export function normalizeCsvText(content: string): string {
    let text = content;
    // String patterns, because an interpreted RegExp is much slower on a large file.
    for (const character of INVISIBLE_CHARACTERS) text = text.replaceAll(character, '');
    for (const lineEnding of LINE_ENDINGS) text = text.replaceAll(lineEnding, '\n');
    const controlIndex = text.search(CONTROL_CHARACTER);
    if (controlIndex >= 0) {
        const line = text.slice(0, controlIndex).split('\n').length;
        throw new Refusal('logbook.errors.csvBinary', { line });
    }
    return text;
}
