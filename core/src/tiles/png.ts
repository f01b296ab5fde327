const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** `IEND` and its checksum. */
const ENDING = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

/** False for a sign-in page, and for a picture that was cut short. */
export function isWholePng(bytes: Uint8Array): boolean {
    const holds = (part: number[], at: number) => part.every((byte, i) => bytes[at + i] === byte);
    return holds(SIGNATURE, 0) && holds(ENDING, bytes.length - ENDING.length);
}
