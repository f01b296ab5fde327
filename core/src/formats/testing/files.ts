import Encoding from 'encoding-japanese';

export function fileOf(name: string, content: string | Uint8Array) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    return { name, sizeBytes: bytes.length, read: async () => bytes };
}

export const encoded = (text: string, to: Encoding.Encoding) =>
    new Uint8Array(
        Encoding.convert(Encoding.stringToCode(text), { to, from: 'UNICODE', bom: 'LE' })
    );
