import type { ViewCamera } from '@yamashiori/app/src/interfaces/media/sharing';
import { readUri } from '../../standins/media/readUri';

const PHONE_PIXEL_RATIO = 3;

/** react-native-web shows a picture as a background, which html2canvas would draw blurred. */
function sharpen(image: HTMLImageElement) {
    const { clientWidth, clientHeight, naturalWidth, naturalHeight } = image;
    const cover = Math.max(clientWidth / naturalWidth, clientHeight / naturalHeight);
    const [width, height] = [naturalWidth * cover, naturalHeight * cover];
    image.style.cssText = `opacity: 1; width: ${width}px; height: ${height}px;
        left: ${(clientWidth - width) / 2}px; top: ${(clientHeight - height) / 2}px`;
}

/** Captures as a phone does: at its pixel ratio, and whatever scale the view is shown at. */
export const viewCamera: ViewCamera = {
    async toPng(view) {
        if (!(view instanceof HTMLElement)) throw new Error('The view is not on the page');
        const { default: html2canvas } = await import('html2canvas');
        const canvas = await html2canvas(view, {
            scale: PHONE_PIXEL_RATIO,
            logging: false,
            ignoreElements: (other) =>
                document.body.contains(other) && !other.contains(view) && !view.contains(other),
            onclone: async (page, copy) => {
                page.body.replaceChildren(copy);
                Object.assign(copy.style, { position: 'fixed', left: 0, top: 0 });
                for (const image of copy.querySelectorAll('img')) {
                    await image.decode();
                    sharpen(image);
                }
            },
        });
        return readUri(canvas.toDataURL('image/png'));
    },
};
