export interface ByteReader {
    /** Fewer bytes than asked for come back only at the end of the file. */
    read(length: number): Promise<Uint8Array>;
    close(): Promise<void>;
}

export interface ByteWriter {
    write(bytes: Uint8Array): Promise<void>;
    close(): Promise<void>;
}

/**
 * The app's own folder. Paths are relative to it, because iOS moves it on every update. Writing
 * creates missing parents and is not atomic: write under another name, then move.
 */
export interface Files {
    /** An address that an image, audio or video player can open. */
    uriOf(path: string): Promise<string>;
    /** Null when there is no such file. */
    sizeOf(path: string): Promise<number | null>;
    read(path: string): Promise<Uint8Array>;
    write(path: string, bytes: Uint8Array): Promise<void>;
    openReader(path: string): Promise<ByteReader>;
    openWriter(path: string): Promise<ByteWriter>;
    /** Moves one file, replacing any at `to`. */
    move(from: string, to: string): Promise<void>;
    /** Removes a file or a whole folder, if it is there. */
    remove(path: string): Promise<void>;
    /** The names directly inside a folder; none if it is missing. */
    list(folder: string): Promise<string[]>;
    freeBytes(): Promise<number>;
}
