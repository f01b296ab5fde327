import Encoding from 'encoding-japanese';
import { Refusal } from '../refusal';

const LIMIT_MB = 50;

export interface SourceFile {
    name: string;
    sizeBytes: number;
    read(): Promise<Uint8Array>;
}

/** From UTF-8, Shift_JIS or UTF-16. Refuses a file that is too large before reading any of it. */
export async function textOf(file: SourceFile): Promise<string> {
    if (file.sizeBytes > LIMIT_MB * 1_000_000) {
        throw new Refusal('logbook.errors.tooLarge', { limitMb: LIMIT_MB });
    }
    const bytes = await file.read();
    if (bytes.length === 0) throw new Refusal('logbook.errors.emptyFile');
    return Encoding.convert(bytes, { to: 'UNICODE', type: 'string' });
}
