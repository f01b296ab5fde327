import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { captureRef } from 'react-native-view-shot';
import { createPhotoEncoder } from './photoEncoder';
import { pickPhotos } from './photoPicker';
import { takeFile } from './takeFile';
import { viewCamera } from './viewCamera';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));
jest.mock('expo-file-system', () => ({
    File: jest.fn(() => ({ bytes: async () => Uint8Array.of(7), delete: jest.fn() })),
}));

function decodeAs(width, height) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///cache/out.jpg' }));
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = {
        renderAsync: async () => image,
        resize: jest.fn(() => context),
        release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { image, context };
}

const encode = () => createPhotoEncoder(takeFile).toJpeg('ph://a', 2048);

test.each([
    [4000, 3000, [[{ width: 2048 }]]],
    [3000, 4000, [[{ height: 2048 }]]],
    [640, 480, []],
])(
    'a photo of %i × %i is scaled by its longer side, and never up',
    async (width, height, calls) => {
        const { context, image } = decodeAs(width, height);
        expect(await encode()).toEqual(Uint8Array.of(7));
        expect(context.resize.mock.calls).toEqual(calls);
        expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
        expect(File).toHaveBeenLastCalledWith('file:///cache/out.jpg');
        expect(File.mock.results.at(-1).value.delete).toHaveBeenCalled();
    }
);

test('a failed encoding still frees the decoded photo', async () => {
    const { context, image } = decodeAs(640, 480);
    image.saveAsync.mockRejectedValue(new Error('Out of memory'));
    await expect(encode()).rejects.toThrow('Out of memory');
    expect(context.release).toHaveBeenCalledTimes(1);
    expect(image.release).toHaveBeenCalledTimes(1);
});

test('the picker hands on when a photo was taken, not where, and nothing on a cancel', async () => {
    const exif = { DateTimeOriginal: '2024:08:03 09:00:00', GPSLatitude: 36 };
    launchImageLibraryAsync
        .mockResolvedValueOnce({ assets: [{ uri: 'file:///a.jpg', exif }] })
        .mockResolvedValueOnce({ canceled: true, assets: null });
    expect(await pickPhotos()).toEqual([{ uri: 'file:///a.jpg', exifTime: exif.DateTimeOriginal }]);
    expect(await pickPhotos()).toEqual([]);
});

test('a view is captured as the bytes of a PNG', async () => {
    expect([...(await viewCamera.toPng('view'))]).toEqual([0x89, 0x50, 0x4e, 0x47]);
    expect(captureRef).toHaveBeenCalledWith('view', { format: 'png', result: 'base64' });
});
