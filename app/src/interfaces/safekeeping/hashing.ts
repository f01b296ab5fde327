export interface Hashing {
    sha256(bytes: Uint8Array): Promise<ArrayBuffer>;
}
