import Encoding from 'encoding-japanese';
import { Refusal } from '../refusal';

const LIMIT_MB = 50;

export interface SourceFile {
    name: string;
    sizeBytes: number;
    read(): Promise<Uint8Array>;
}

/** Decodes UTF-8, Shift_JIS or UTF-16. A file over `LIMIT_MB` is rejected without being read. */
export async function readText(file: SourceFile): Promise<string> {
    if (file.sizeBytes > LIMIT_MB * 1_000_000) {
        throw new Refusal('logbook.errors.tooLarge', { limitMb: LIMIT_MB });
    }
    const text = Encoding.convert(await file.read(), { to: 'UNICODE', type: 'string' });
    if (text.trim() === '') throw new Refusal('logbook.errors.emptyFile');
    return text;
}
