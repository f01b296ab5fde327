import { Refusal } from '@yamashiori/core/refusal';
import type { Stamp } from '@yamashiori/core/sync/stamp';
import type { Hashing } from '../../../interfaces/safekeeping/hashing';
import { bytesOfText, sha256Hex, textOfBytes } from '../bytes';

const FORMAT = 'yamashiori-sync';
const VERSION = 1;
const NEWLINE = 0x0a;

function withFirstLine(line: string, rest: Uint8Array): Uint8Array {
    const head = bytesOfText(`${line}\n`);
    const bytes = new Uint8Array(head.length + rest.length);
    bytes.set(head);
    bytes.set(rest, head.length);
    return bytes;
}

function splitFirstLine(bytes: Uint8Array): [string, Uint8Array] {
    const next = bytes.indexOf(NEWLINE) + 1;
    return [textOfBytes(bytes.subarray(0, next)).trimEnd(), bytes.slice(next)];
}

/** One version as one file: a line with the checksum, a line of JSON, then the attachment. */
export async function seal(
    hashing: Hashing,
    item: Stamp,
    attached: Uint8Array = new Uint8Array()
): Promise<Uint8Array> {
    const content = withFirstLine(JSON.stringify(item), attached);
    return withFirstLine(`${FORMAT} ${VERSION} ${await sha256Hex(hashing, content)}`, content);
}

/** Null when the file is incomplete or damaged. */
export async function unseal(hashing: Hashing, blob: Uint8Array) {
    const [label, content] = splitFirstLine(blob);
    const [format, version, checksum] = label.split(' ');
    if (format !== FORMAT) return null;
    if (Number(version) > VERSION) throw new Refusal('safekeeping.errors.syncNewer');
    if (checksum !== (await sha256Hex(hashing, content))) return null;
    const [json, attached] = splitFirstLine(content);
    return { json, attached };
}
