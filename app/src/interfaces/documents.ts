import type { ByteReader } from './files';

/** A file from outside the app. */
export interface OutsideFile {
    name: string;
    sizeBytes: number;
    read(): Promise<Uint8Array>;
    openReader(): Promise<ByteReader>;
}

/** The system's file picker and share sheet. */
export interface Documents {
    /** Null when the hiker cancels. */
    pick(): Promise<OutsideFile | null>;
    pickMany(): Promise<OutsideFile[]>;
    /** Reports each file that another app opens in ours, the one that launched it included. */
    onOpened(listener: (file: OutsideFile) => void): () => void;
    /** Offers a file of the app's own folder to other apps. */
    share(path: string, mimeType: string): Promise<void>;
    shareText(text: string): Promise<void>;
}
