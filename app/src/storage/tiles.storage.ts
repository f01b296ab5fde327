import { isWholePng } from '@yamashiori/core/tiles/png';
import { tileAddress, type Tile } from '@yamashiori/core/tiles/tile';
import type { Files } from '../interfaces/files';
import { SAVED_TILE_PATH } from '../interfaces/maps/tiles';

const REMOVED_AT_ONCE = 100;

export function createTileStorage(files: Files) {
    const pathOf = (tile: Tile) => tileAddress(SAVED_TILE_PATH, tile);
    const has = async (tile: Tile) => (await files.sizeOf(pathOf(tile))) !== null;

    return {
        /** Null when it is missing, or was cut short by a kill or a full disk. */
        async read(tile: Tile): Promise<Uint8Array | null> {
            const bytes = (await has(tile)) && (await files.read(pathOf(tile)));
            return bytes && isWholePng(bytes) ? bytes : null;
        },
        write: (tile: Tile, bytes: Uint8Array) => files.write(pathOf(tile), bytes),
        async remove(tiles: readonly Tile[]): Promise<void> {
            const removeOne = async (tile: Tile) => (await has(tile)) && files.remove(pathOf(tile));
            for (let first = 0; first < tiles.length; first += REMOVED_AT_ONCE) {
                await Promise.all(tiles.slice(first, first + REMOVED_AT_ONCE).map(removeOne));
                // The phone deletes synchronously, so the screen is given its turn.
                await new Promise((resolve) => setTimeout(resolve));
            }
        },
    };
}

export type TileStorage = ReturnType<typeof createTileStorage>;
