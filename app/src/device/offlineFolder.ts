import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/**
 * Creates a folder for data that can be had again, and keeps it out of iCloud's backup. It is not
 * a cache, which the system could purge mid-hike. Android's backup rules name the same folders.
 */
export async function createUnbackedFolder(name: 'catalog' | 'maps'): Promise<Directory> {
    const folder = new Directory(Paths.document, name);
    folder.create({ idempotent: true });
    if (Platform.OS === 'ios')
        await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
    return folder;
}
