import { hashing } from './hashing';

jest.mock('expo-crypto', () => ({
    CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
    digest: (algorithm, bytes) => globalThis.crypto.subtle.digest(algorithm, bytes),
}));

test('gives the published SHA-256 of "abc"', async () => {
    expect(Buffer.from(await hashing.sha256(Buffer.from('abc'))).toString('hex')).toBe(
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
    );
});
