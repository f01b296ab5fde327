import Encoding from 'encoding-japanese';
import { Refusal } from '../refusal';

const LIMIT_MB = 50;
/**
 * encoding-japanese cannot stream, and allocates an array element for each byte. This limit bounds
 * its time and memory, and fits a logbook of 20,000 rows or a CSV track of 80,000 points.
 */
const ANY_ENCODING_LIMIT_MB = 4;
const CHUNK_LENGTH = 65_536;

export interface SourceFile {
    name: string;
    sizeBytes: number;
    read(): Promise<Uint8Array>;
}

export interface TextChunk {
    text: string;
    /** The fraction of the input that precedes this chunk. */
    progress: number;
}

export function* splitText(text: string): Generator<TextChunk> {
    for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
        yield { text: text.slice(offset, offset + CHUNK_LENGTH), progress: offset / text.length };
    }
}

/** The phone's `TextDecoder` is Expo's polyfill, which streams but supports only UTF-8. */
function* decodeUtf8(bytes: Uint8Array): Generator<TextChunk> {
    const decoder = new TextDecoder('utf-8', { fatal: true });
    try {
        for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
            const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
            yield {
                text: decoder.decode(chunk, { stream: true }),
                progress: offset / bytes.length,
            };
        }
    } catch {
        throw new Refusal('logbook.errors.needsUtf8', { limitMb: ANY_ENCODING_LIMIT_MB });
    }
}

/**
 * Returns the file's text in chunks, which can be iterated more than once. A file may be in UTF-8,
 * Shift_JIS or UTF-16; one over `ANY_ENCODING_LIMIT_MB` must be in UTF-8. A file over `LIMIT_MB` is
 * rejected without being read.
 */
export async function readTextChunks(file: SourceFile): Promise<Iterable<TextChunk>> {
    if (file.sizeBytes > LIMIT_MB * 1_000_000) {
        throw new Refusal('logbook.errors.tooLarge', { limitMb: LIMIT_MB });
    }
    const bytes = await file.read();
    if (bytes.length > ANY_ENCODING_LIMIT_MB * 1_000_000) {
        return { [Symbol.iterator]: () => decodeUtf8(bytes) };
    }
    const text = Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
    if (text.trim() === '') throw new Refusal('logbook.errors.emptyFile');
    return [...splitText(text)];
}
