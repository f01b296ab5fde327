import type { Files } from '@yamashiori/app/src/interfaces/files';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The app's folder on a real disk, for measurements that files held in memory would spoil. */
export function diskFiles(root: string): Files {
    const at = (path: string) => join(root, path);
    function toWrite(path: string) {
        fs.mkdirSync(dirname(at(path)), { recursive: true });
        return at(path);
    }
    return {
        uriOf: async (path) => pathToFileURL(at(path)).href,
        sizeOf: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
        read: async (path) => fs.readFileSync(at(path)),
        write: async (path, bytes) => fs.writeFileSync(toWrite(path), bytes),
        async openReader(path) {
            const handle = fs.openSync(at(path), 'r');
            return {
                async read(length) {
                    const bytes = new Uint8Array(length);
                    return bytes.subarray(0, fs.readSync(handle, bytes));
                },
                close: async () => fs.closeSync(handle),
            };
        },
        async openWriter(path) {
            const handle = fs.openSync(toWrite(path), 'w');
            return {
                write: async (bytes) => fs.writeFileSync(handle, bytes),
                close: async () => fs.closeSync(handle),
            };
        },
        move: async (from, to) => fs.renameSync(at(from), toWrite(to)),
        remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
        list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
        async freeBytes() {
            const { bavail, bsize } = fs.statfsSync(dirname(root));
            return bavail * bsize;
        },
    };
}
