import type { TileServer } from '@yamashiori/app/src/interfaces/maps/tiles';
import type { Tile } from '@yamashiori/core/tiles/tile';
import { toByteArray } from 'base64-js';
import type { BaseStandIns } from '../baseStandIns';
import { observable } from '../observable';

/** A tile as a PNG, or null where there is no map. */
export type TileDrawer = (tile: Tile) => Promise<Uint8Array | null>;

const ONE_PIXEL =
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const page = (status: number, text: string) => ({ status, body: new TextEncoder().encode(text) });

/** GSI's tile service and what can go wrong on the way to it. Where no one looks, tiles are blank. */
export function createMapStandIns(
    { conditions }: BaseStandIns,
    draw: TileDrawer = async () => toByteArray(ONE_PIXEL)
) {
    const tileFaults = observable({ signInPage: false, serverError: false, slow: false });
    const tileServer: TileServer = {
        async get(tile) {
            if (tileFaults.get().slow) await new Promise((resolve) => setTimeout(resolve, 400));
            const { signInPage, serverError } = tileFaults.get();
            if (conditions.get().offline) throw new Error('Network Error');
            if (signInPage) return page(200, '<!doctype html><title>Sign in to Wi-Fi</title>');
            if (serverError) return page(503, 'Service Unavailable');
            const body = await draw(tile);
            return body
                ? { status: 200, body }
                : page(404, '<Error><Code>NoSuchKey</Code></Error>');
        },
    };
    return { tileServer, tileFaults };
}
