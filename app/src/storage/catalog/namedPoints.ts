import type { LngLatBounds } from '@yamashiori/core/geo/bounds';
import { searchNameIndex } from '@yamashiori/core/search/nameIndex';
import type { SqlReader } from '../../interfaces/database';
import { storedDocument } from './documents';
import { gridLayer } from './gridLayer';

/** Mountains or places, found by position, by name or by key. */
export function namedPoints<Point extends { lat: number; lon: number }>(
    database: SqlReader,
    layer: 'mountains' | 'places',
    decode: (data: string) => Point
) {
    const grid = gridLayer(database, layer, (data: string) => [decode(data)]);
    const nameIndex = storedDocument(database, `${layer}Names`, (index: string) => index);

    async function withKeys(column: 'id' | 'entry', keys: readonly (string | number)[]) {
        const rows = await database.all<{ data: string }>(
            `SELECT data FROM json_each(?) AS asked
             CROSS JOIN ${layer} ON ${layer}.${column} = asked.value ORDER BY asked.key`,
            [JSON.stringify(keys)]
        );
        return rows.map((row) => decode(row.data));
    }

    return {
        withKeys,
        async within(bounds: LngLatBounds) {
            const [west, south, east, north] = bounds;
            return (await grid.around(bounds)).filter(
                ({ lon, lat }) => lon >= west && lon <= east && lat >= south && lat <= north
            );
        },
        search: async (query: string, limit: number) =>
            withKeys('entry', searchNameIndex(await nameIndex(), query, limit)),
    };
}
