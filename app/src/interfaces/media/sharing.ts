import type { TimelapseScene } from '@yamashiori/core/timelapse/scene';
import type { View } from 'react-native';

export interface ViewCamera {
    toPng(view: View): Promise<Uint8Array>;
}

/** An unseen view that encodes one video. Its calls cross a web view's bridge, so all are async. */
export interface TimelapseEncoderProps {
    loadScene(): Promise<TimelapseScene>;
    onProgress(fraction: number): Promise<void>;
    onEncoded(mp4Base64: string): Promise<void>;
    /** The cause is null where the system has no H.264 encoder to offer. */
    onFailed(cause: string | null): Promise<void>;
}

/** Plays a silent video in a loop, filling its parent. */
export interface VideoPlayerProps {
    uri: string;
    label: string;
}
