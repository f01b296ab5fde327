import type { Documents, OutsideFile } from '@yamashiori/app/src/interfaces/documents';
import type { Files } from '@yamashiori/app/src/interfaces/files';
import { blobReader, bytesOf } from './blobFiles';

export function outsideFile(name: string, content: Blob | Uint8Array | string): OutsideFile {
    const blob = new Blob([content as BlobPart]);
    return {
        name,
        sizeBytes: blob.size,
        read: () => bytesOf(blob),
        openReader: async () => blobReader(blob),
    };
}

/** A picker that hands over the files put in `toPick`, and a share sheet that keeps what it gets. */
export function scriptedDocuments(files: Files) {
    const listeners = new Set<(file: OutsideFile) => void>();
    const toPick: OutsideFile[] = [];
    const shared: { name: string; mimeType: string; bytes: Uint8Array }[] = [];
    const sharedTexts: string[] = [];
    const documents: Documents = {
        pick: async () => toPick.shift() ?? null,
        pickMany: async () => toPick.splice(0),
        onOpened(listener) {
            listeners.add(listener);
            return () => void listeners.delete(listener);
        },
        async share(path, mimeType) {
            shared.push({
                name: path.replace(/.*\//, ''),
                mimeType,
                bytes: await files.read(path),
            });
        },
        shareText: async (text) => void sharedTexts.push(text),
    };
    const openFromAnotherApp = (file: OutsideFile) =>
        listeners.forEach((listener) => listener(file));
    return { ...documents, toPick, shared, sharedTexts, openFromAnotherApp };
}
