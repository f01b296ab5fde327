import type { ByteReader, Files } from '@yamashiori/app/src/interfaces/files';
import { refuseIfDiskFull, type Conditions } from './conditions';

/** A Map in tests, IndexedDB in the browser. */
export interface BlobStore {
    get(path: string): Promise<Blob | undefined> | Blob | undefined;
    set(path: string, blob: Blob): unknown;
    delete(path: string): unknown;
    keys(): Promise<string[]> | Iterable<string>;
}

const FREE_BYTES = 32e9;

const blobOf = (bytes: Uint8Array) => new Blob([bytes as Uint8Array<ArrayBuffer>]);
export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export function blobReader(blob: Blob): ByteReader {
    let offset = 0;
    return {
        read: (length) => bytesOf(blob.slice(offset, (offset += length))),
        close: async () => undefined,
    };
}

export function blobFiles(store: BlobStore, conditions: Conditions): Files {
    async function load(path: string) {
        const blob = await store.get(path);
        if (!blob) throw new Error(`ENOENT: no such file: ${path}`);
        return blob;
    }
    async function save(path: string, blob: Blob) {
        refuseIfDiskFull(conditions);
        await store.set(path, blob);
    }
    const pathsUnder = async (folder: string) =>
        [...(await store.keys())].filter((path) => path.startsWith(`${folder}/`));

    return {
        uriOf: async (path) => URL.createObjectURL((await store.get(path)) ?? new Blob()),
        sizeOf: async (path) => (await store.get(path))?.size ?? null,
        read: async (path) => bytesOf(await load(path)),
        write: (path, bytes) => save(path, blobOf(bytes)),
        openReader: async (path) => blobReader(await load(path)),
        async openWriter(path) {
            const parts: Blob[] = [];
            await save(path, new Blob());
            return {
                async write(bytes) {
                    refuseIfDiskFull(conditions);
                    parts.push(blobOf(bytes));
                },
                close: async () => void (await store.set(path, new Blob(parts))),
            };
        },
        async move(from, to) {
            await store.set(to, await load(from));
            await store.delete(from);
        },
        async remove(path) {
            const paths = (await store.get(path)) ? [path] : await pathsUnder(path);
            await Promise.all(paths.map((each) => store.delete(each)));
        },
        async list(folder) {
            const names = (await pathsUnder(folder)).map(
                (path) => path.slice(folder.length + 1).split('/')[0]
            );
            return [...new Set(names)];
        },
        freeBytes: async () => (conditions.get().diskFull ? 0 : FREE_BYTES),
    };
}
