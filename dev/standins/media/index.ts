import type { PickedPhoto } from '@yamashiori/app/src/interfaces/media/photos';
import type { BaseStandIns } from '../baseStandIns';
import { readUri } from './readUri';
import { simulatedLibrary } from './simulatedLibrary';

async function rasterise(svg: string): Promise<Uint8Array> {
    const { default: sharp } = await import('sharp');
    return sharp(Buffer.from(svg)).resize(120).jpeg().toBuffer();
}

/** For Node. The encoder is the worst that a system could have: it keeps every tag. */
export function createMediaStandIns({ conditions }: BaseStandIns) {
    const toPick: PickedPhoto[] = [];
    return {
        photoLibrary: simulatedLibrary(conditions, rasterise),
        photoPicker: { toPick, pick: async () => toPick.splice(0), discard: () => {} },
        photoEncoder: { toJpeg: readUri },
    };
}
