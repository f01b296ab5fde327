import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Hashing } from '../../interfaces/safekeeping/hashing';

export const hashing: Hashing = {
    sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
};
