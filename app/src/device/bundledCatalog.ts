import { once } from '@yamashiori/core/once';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import catalogAsset from '../../assets/catalog.db';
import type { SqlReader } from '../interfaces/database';
import { createUnbackedFolder } from './offlineFolder';

/** SQLite needs a real file. The copy is named by its content, so an app update replaces it. */
const connect = once(async () => {
    const asset = Asset.fromModule(catalogAsset);
    const folder = await createUnbackedFolder('catalog');
    const installed = new File(folder, `${asset.hash}.db`);
    if (!installed.exists) {
        for (const outdated of folder.list()) outdated.delete();
        const { localUri, uri } = await asset.downloadAsync();
        const partial = new File(folder, 'partial');
        const bundled = new File(localUri ?? uri);
        // Android has just unpacked a copy into its cache, where it would otherwise stay.
        await (Platform.OS === 'android' ? bundled.move(partial) : bundled.copy(partial));
        await partial.move(installed);
    }
    return openDatabaseAsync(installed.name, undefined, folder.uri);
});

export const bundledCatalog: SqlReader = {
    all: async (sql, params = []) => (await connect()).getAllAsync(sql, params),
};
