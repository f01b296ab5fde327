import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoEncoder } from '../../interfaces/media/photos';

const QUALITY = 0.85;

/** `takeFile` reads the manipulator's temporary file and disposes of it. */
export function createPhotoEncoder(takeFile: (uri: string) => Promise<Uint8Array>): PhotoEncoder {
    return {
        async toJpeg(uri, mostPixels) {
            const context = ImageManipulator.manipulate(uri);
            // Each holds a whole decoded photo, which is too much to leave to the collector.
            const held: { release(): void }[] = [context];
            try {
                let image = await context.renderAsync();
                held.push(image);
                if (Math.max(image.width, image.height) > mostPixels) {
                    const side = image.width > image.height ? 'width' : 'height';
                    image = await context.resize({ [side]: mostPixels }).renderAsync();
                    held.push(image);
                }
                const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
                return await takeFile(saved.uri);
            } finally {
                for (const each of held) each.release();
            }
        },
    };
}
