import type { MapFailure } from '@yamashiori/core/tiles/area';
import { isWholePng } from '@yamashiori/core/tiles/png';
import { tilesOf, type Tile, type TilePyramid } from '@yamashiori/core/tiles/tile';
import type { TileServer } from '../../interfaces/maps/tiles';
import type { TileStorage } from '../../storage/tiles.storage';

/** GSI asks that its server not be overloaded. */
export const REQUESTS_AT_ONCE = 4;
const RETRY_AFTER_MS = [250, 1000];

type Answer = { bytes: Uint8Array | null } | { failure: MapFailure };

/** A 404 means that there is no map there, as at sea, and gives null bytes. */
export async function fetchTile(
    server: TileServer,
    tile: Tile,
    signal: AbortSignal
): Promise<Answer> {
    const response = await server.get(tile, signal).catch(() => null);
    if (!response) return { failure: 'network' };
    const { status, body } = response;
    if (status === 404) return { bytes: null };
    if (status === 200 && isWholePng(body)) return { bytes: body };
    return { failure: status < 400 || status === 511 ? 'signIn' : 'server' };
}

interface Download {
    server: TileServer;
    storage: TileStorage;
    signal: AbortSignal;
    onProgress(progress: number, sizeBytes: number): void;
}

export type Outcome = { sizeBytes: number } | { failure: MapFailure };

/**
 * Saves every tile that is not on the phone already, so a second try carries on from the first.
 * Once it has settled, nothing more is written.
 */
export async function downloadTiles(
    pyramid: TilePyramid,
    { server, storage, signal, onProgress }: Download
): Promise<Outcome> {
    const tiles = tilesOf(pyramid);
    const tally = { started: 0, done: 0, sizeBytes: 0, sharpTiles: 0 };
    const failures: MapFailure[] = [];
    const isOver = () => signal.aborted || failures.length > 0;

    async function obtain(tile: Tile): Promise<Answer> {
        const saved = await storage.read(tile);
        if (saved) return { bytes: saved };
        let answer = await fetchTile(server, tile, signal);
        for (const delayMs of RETRY_AFTER_MS) {
            if ('bytes' in answer || isOver()) break;
            await new Promise((resolve) => setTimeout(resolve, delayMs));
            answer = await fetchTile(server, tile, signal);
        }
        if ('bytes' in answer && answer.bytes) await storage.write(tile, answer.bytes);
        return answer;
    }

    async function work() {
        while (tally.started < tiles.length && !isOver()) {
            const tile = tiles[tally.started++];
            const answer = await obtain(tile).catch((): Answer => ({ failure: 'storage' }));
            if ('failure' in answer) return void failures.push(answer.failure);
            tally.sizeBytes += answer.bytes?.length ?? 0;
            if (answer.bytes && tile.z === pyramid.zooms[1]) tally.sharpTiles++;
            onProgress(++tally.done / tiles.length, tally.sizeBytes);
        }
    }

    await Promise.all(Array.from({ length: REQUESTS_AT_ONCE }, work));
    if (tally.done < tiles.length) return { failure: failures[0] ?? 'network' };
    return tally.sharpTiles > 0 ? { sizeBytes: tally.sizeBytes } : { failure: 'noTiles' };
}
