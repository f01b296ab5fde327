import { launchImageLibraryAsync } from 'expo-image-picker';
import type { PhotoPicker } from '../../interfaces/media/photos';

export const pickPhotos: PhotoPicker['pick'] = async () => {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        exif: true,
    });
    return (assets ?? []).map(({ uri, exif }) => ({
        uri,
        exifTime: exif?.DateTimeOriginal,
        exifOffset: exif?.OffsetTimeOriginal,
    }));
};
