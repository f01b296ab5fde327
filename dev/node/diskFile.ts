import type { SourceFile } from '@yamashiori/core/formats/sourceFile';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';

/** A file on disk as the app's readers take it: its size is known before it is read. */
export async function diskFile(path: string): Promise<SourceFile> {
    return { name: basename(path), sizeBytes: (await stat(path)).size, read: () => readFile(path) };
}
