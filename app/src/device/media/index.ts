import { File } from 'expo-file-system';
import type { MediaAdapters, MediaViews } from '../../interfaces/media';
import { createPhotoEncoder } from './photoEncoder';
import { photoLibrary } from './photoLibrary';
import { pickPhotos } from './photoPicker';
import { takeFile } from './takeFile';
import { timelapseViews } from './timelapse/views';
import { viewCamera } from './viewCamera';

export const mediaAdapters: MediaAdapters = {
    photoLibrary,
    photoPicker: { pick: pickPhotos, discard: (uri) => new File(uri).delete() },
    photoEncoder: createPhotoEncoder(takeFile),
};

export const mediaViews: MediaViews = { ...timelapseViews, viewCamera };
