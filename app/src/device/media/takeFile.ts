import { File } from 'expo-file-system';

/** Reads a temporary file and deletes it. */
export async function takeFile(uri: string): Promise<Uint8Array> {
    const file = new File(uri);
    try {
        return await file.bytes();
    } finally {
        file.delete();
    }
}
