import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Documents, OutsideFile } from '../interfaces/documents';
import { fileAt, readerOf } from './files';

function outsideFile(uri: string, name?: string): OutsideFile {
    const file = new File(uri);
    return {
        name: name ?? file.name,
        sizeBytes: file.size,
        read: () => file.bytes(),
        openReader: async () => readerOf(file),
    };
}

async function pickFiles(multiple: boolean): Promise<OutsideFile[]> {
    // Neither system knows a GPX file by its type, so any file may be chosen.
    const { assets } = await getDocumentAsync({
        type: '*/*',
        multiple,
        copyToCacheDirectory: true,
    });
    return (assets ?? []).map(({ uri, name }) => outsideFile(uri, name));
}

export const documents: Documents = {
    pick: async () => (await pickFiles(false))[0] ?? null,
    pickMany: () => pickFiles(true),
    onOpened(listener) {
        const report = (url: string | null) => {
            if (url && /^(file|content):/.test(url)) listener(outsideFile(url));
        };
        void Linking.getInitialURL().then(report);
        const subscription = Linking.addEventListener('url', ({ url }) => report(url));
        return () => subscription.remove();
    },
    share: (path, mimeType) => shareAsync(fileAt(path).uri, { mimeType }),
    shareText: async (message) => void (await Share.share({ message })),
};
