import { createPhotoEncoder } from '@yamashiori/app/src/device/media/photoEncoder';
import { pickPhotos } from '@yamashiori/app/src/device/media/photoPicker';
import { timelapseViews } from '@yamashiori/app/src/device/media/timelapse/views';
import type { BaseStandIns } from '../../standins/baseStandIns';
import { bytesOf } from '../../standins/blobFiles';
import { readUri } from '../../standins/media/readUri';
import { simulatedLibrary } from '../../standins/media/simulatedLibrary';
import { remembered } from '../remembered';
import { viewCamera } from './viewCamera';

async function rasterise(svg: string): Promise<Uint8Array> {
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const canvas = new OffscreenCanvas(image.width, image.height);
    canvas.getContext('2d', { willReadFrequently: true })?.drawImage(image, 0, 0);
    return bytesOf(await canvas.convertToBlob({ type: 'image/jpeg' }));
}

const takeFile = (uri: string) => readUri(uri).finally(() => URL.revokeObjectURL(uri));

/** The sample library. The picker, the encoders and the player are the phone's own code. */
export function createBrowserMediaAdapters({ conditions }: BaseStandIns) {
    const photoLibrary = simulatedLibrary(conditions, rasterise);
    remembered('photoLibrary', photoLibrary.state);
    const photoPicker = { pick: pickPhotos, discard: (uri: string) => URL.revokeObjectURL(uri) };
    return { photoLibrary, photoPicker, photoEncoder: createPhotoEncoder(takeFile) };
}

export const mediaViews = { ...timelapseViews, viewCamera };
