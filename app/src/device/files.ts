import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteReader, Files } from '../interfaces/files';

export const fileAt = (path: string) => new File(Paths.document, path);

/** The file at `path`, with its folder made. */
export function fileToWrite(path: string): File {
    const file = fileAt(path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    return file;
}

function emptyFile(path: string): File {
    const file = fileToWrite(path);
    file.create({ overwrite: true });
    return file;
}

export function readerOf(file: File): ByteReader {
    const handle = file.open(FileMode.ReadOnly);
    return { read: async (length) => handle.readBytes(length), close: async () => handle.close() };
}

export const files: Files = {
    uriOf: async (path) => fileAt(path).uri,
    async sizeOf(path) {
        const file = fileAt(path);
        return file.exists ? file.size : null;
    },
    read: async (path) => fileAt(path).bytes(),
    write: async (path, bytes) => emptyFile(path).write(bytes),
    openReader: async (path) => readerOf(fileAt(path)),
    async openWriter(path) {
        const handle = emptyFile(path).open(FileMode.WriteOnly);
        return {
            write: async (bytes) => handle.writeBytes(bytes),
            close: async () => handle.close(),
        };
    },
    move: async (from, to) => fileAt(from).move(fileToWrite(to), { overwrite: true }),
    async remove(path) {
        const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
        if (exists) (isDirectory ? new Directory(Paths.document, path) : fileAt(path)).delete();
    },
    async list(path) {
        const folder = new Directory(Paths.document, path);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },
    freeBytes: async () => Paths.availableDiskSpace,
};
