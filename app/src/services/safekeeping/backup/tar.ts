import { createTarPacker, unpackTar } from 'modern-tar';
import type { ByteReader, ByteWriter } from '../../../interfaces/files';

export const BLOCK_BYTES = 512;
export const END_OF_ARCHIVE = new Uint8Array(2 * BLOCK_BYTES);

/** With the time fixed, a header follows from its member's name and size, and can be checked whole. */
const MEMBER_TIME = new Date('2000-01-01T00:00:00Z');

interface Member {
    path: string;
    size: number;
}

const paddingOf = (size: number) => new Uint8Array(-size & (BLOCK_BYTES - 1));

/** The room that a member takes in the archive. */
export const spanOf = ({ size }: Member) => BLOCK_BYTES * (1 + Math.ceil(size / BLOCK_BYTES));

export const sameBytes = (one: Uint8Array, other: Uint8Array) =>
    one.length === other.length && one.every((byte, index) => byte === other[index]);

async function headerOf({ path, size }: Member): Promise<Uint8Array> {
    const { readable, controller } = createTarPacker();
    controller.add({ name: path, size, type: 'file', mtime: MEMBER_TIME });
    const { value } = await readable.getReader().read();
    if (value?.length !== BLOCK_BYTES) throw new Error(`No tar header was made for ${path}`);
    return value;
}

/** What a block says as a header, without trusting it. Null when it cannot be one. */
export async function parseHeader(block: Uint8Array): Promise<Member | null> {
    const [entry] = await unpackTar(block).catch(() => []);
    return entry ? { path: entry.header.name, size: entry.header.size } : null;
}

export async function writeMember(writer: ByteWriter, path: string, body: Uint8Array) {
    for (const part of [
        await headerOf({ path, size: body.length }),
        body,
        paddingOf(body.length),
    ]) {
        if (part.length > 0) await writer.write(part);
    }
}

export async function isHeaderOf(block: Uint8Array, member: Member): Promise<boolean> {
    return sameBytes(block, await headerOf(member));
}

/** Reads what follows a header. Null when the padding, which tar itself ignores, has changed. */
export async function readBody(reader: ByteReader, size: number): Promise<Uint8Array | null> {
    const read = async (length: number) => (length > 0 ? reader.read(length) : new Uint8Array());
    const body = await read(size);
    const padding = paddingOf(size);
    return sameBytes(await read(padding.length), padding) ? body : null;
}

/**
 * Reads the member that is expected next; null when its header or padding is wrong. It goes by the
 * expected size, so a damaged header does not lose the members after it.
 */
export async function readMember(reader: ByteReader, member: Member): Promise<Uint8Array | null> {
    const headerIsRight = await isHeaderOf(await reader.read(BLOCK_BYTES), member);
    const body = await readBody(reader, member.size);
    return headerIsRight ? body : null;
}
