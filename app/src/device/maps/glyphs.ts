import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { files } from '../files';
import { createMapsFolder } from './folder';

const FOLDER = 'maps/glyphs';

export const GLYPH_PATH = `${FOLDER}/{fontstack}/{range}.pbf`;

/** Unpacks the bundled glyph ranges, unless this version of them is on the disk already. */
export async function installGlyphs(archive: number): Promise<void> {
    const asset = Asset.fromModule(archive);
    const seal = `${FOLDER}/${asset.hash}`;
    if ((await files.sizeOf(seal)) !== null) return;
    await createMapsFolder();
    const { localUri, uri } = await asset.downloadAsync();
    const ranges = unzipSync(await new File(localUri ?? uri).bytes());
    for (const [name, bytes] of Object.entries(ranges))
        await files.write(`${FOLDER}/${name}`, bytes);
    await files.write(seal, new Uint8Array());
}
