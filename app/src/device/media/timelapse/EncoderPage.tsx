'use dom';

import { fromByteArray } from 'base64-js';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import type { TimelapseEncoderProps } from '../../../interfaces/media/sharing';
import { encodeMp4 } from './encodeMp4';

/** On a phone, Expo bundles this file apart from the app and runs it in a web view. */
export default function EncoderPage(props: TimelapseEncoderProps & { dom?: DOMProps }) {
    const encode = useEffectEvent(async (signal: AbortSignal) => {
        try {
            const mp4 = await encodeMp4(await props.loadScene(), signal, props.onProgress);
            await (mp4 ? props.onEncoded(fromByteArray(mp4)) : props.onFailed(null));
        } catch (error) {
            const cause = error instanceof Error ? error.message : String(error);
            if (!signal.aborted) await props.onFailed(cause);
        }
    });
    useEffect(() => {
        const leaving = new AbortController();
        void encode(leaving.signal);
        return () => leaving.abort();
    }, []);
    return null;
}
