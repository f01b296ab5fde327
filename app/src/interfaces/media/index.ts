import type { ComponentType } from 'react';
import type { PhotoEncoder, PhotoLibrary, PhotoPicker } from './photos';
import type { TimelapseEncoderProps, VideoPlayerProps, ViewCamera } from './sharing';

export interface MediaAdapters {
    photoLibrary: PhotoLibrary;
    photoPicker: PhotoPicker;
    photoEncoder: PhotoEncoder;
}

export interface MediaViews {
    TimelapseEncoder: ComponentType<TimelapseEncoderProps>;
    VideoPlayer: ComponentType<VideoPlayerProps>;
    viewCamera: ViewCamera;
}
