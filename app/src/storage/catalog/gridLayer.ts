import { openDirectory } from '@yamashiori/core/catalog/grid';
import type { Layer } from '@yamashiori/core/catalog/schema';
import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import type { SqlReader } from '../../interfaces/database';
import { storedDocument } from './documents';

/** About 70 km square: the longest traverse with its surroundings. */
const CACHED_CELLS = 200;

/** Reads a layer by grid cell, and keeps the cells that were used last. */
export function gridLayer<Stored, Item>(
    database: SqlReader,
    layer: Layer,
    decode: (data: Stored) => Item[]
) {
    const directory = storedDocument(database, `${layer}Cells`, openDirectory);
    const cache = new Map<number, Item[]>();

    async function inCells(cells: readonly number[]): Promise<Item[]> {
        const contents = new Map(cells.map((cell) => [cell, cache.get(cell) ?? []]));
        const missing = cells.filter((cell) => !cache.has(cell));
        if (missing.length > 0) {
            const rows = await database.all<{ cell: number; data: Stored }>(
                `SELECT cell, data FROM ${layer} WHERE cell IN (SELECT value FROM json_each(?))`,
                [JSON.stringify(missing)]
            );
            for (const { cell, data } of rows) contents.get(cell)?.push(...decode(data));
        }
        for (const [cell, items] of contents) {
            cache.delete(cell);
            cache.set(cell, items);
        }
        for (const oldest of cache.keys()) {
            if (cache.size <= CACHED_CELLS) break;
            cache.delete(oldest);
        }
        return [...contents.values()].flat();
    }

    return {
        inCells,
        /** Everything in the box, and some things around it. */
        around: async (bounds: LngLatBounds) => inCells((await directory())(bounds)),
    };
}
