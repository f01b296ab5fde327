import { toByteArray } from 'base64-js';
import { captureRef } from 'react-native-view-shot';
import type { ViewCamera } from '../../interfaces/media/sharing';

export const viewCamera: ViewCamera = {
    toPng: async (view) => toByteArray(await captureRef(view, { format: 'png', result: 'base64' })),
};
