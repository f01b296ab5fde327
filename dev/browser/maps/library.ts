import { MAP_BASE } from '@yamashiori/app/src/components/TrailMap/mapBase';
import type { Tile } from '@yamashiori/core/tiles/tile';
import { once } from '@yamashiori/core/once';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import { observable } from '../../standins/observable';

type TileReader = (tile: Tile) => Promise<Uint8Array | null>;

/** Where `online://` and `saved://` tiles come from. Protocols belong to the page, not to a map. */
export const tileReaders = observable<{ online?: TileReader; saved?: TileReader }>({});

/** The phone's own glyph files, so that the preview tries them too. */
const loadGlyphs = once(async () => {
    const response = await fetch(Asset.fromModule(MAP_BASE.glyphs).uri);
    return unzipSync(new Uint8Array(await response.arrayBuffer()));
});

/** The library is a megabyte of script, so it is loaded when the first map is shown. */
export const loadMapLibre = once(async () => {
    const library = await import('maplibre-gl');
    library.setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
    library.prewarm();
    for (const protocol of ['online', 'saved'] as const) {
        library.addProtocol(protocol, async ({ url }) => {
            const [z, x, y] = url.split('/').slice(-3).map(Number);
            const bytes = await tileReaders.get()[protocol]?.({ z, x, y });
            // After a 404 the map quietly falls back on a coarser tile, as the phone's does.
            if (!bytes) throw new library.AJAXError(404, 'Not Found', url, new Blob());
            return { data: bytes.slice().buffer };
        });
    }
    library.addProtocol('glyphs', async ({ url }) => ({
        data: (await loadGlyphs())[url.replace('glyphs://', '')].slice().buffer,
    }));
    return library;
});
