import { tileAddress } from '@yamashiori/core/tiles/tile';
import axios from 'axios';
import type { TileServer } from '../../interfaces/maps/tiles';

export const GSI_TILE_URL = 'https://cyberjapandata.gsi.go.jp/xyz/std/{z}/{x}/{y}.png';

const TIMEOUT_MS = 30_000;

export const gsiTiles: TileServer = {
    async get(tile, signal) {
        const { status, data } = await axios.get<ArrayBuffer>(tileAddress(GSI_TILE_URL, tile), {
            responseType: 'arraybuffer',
            timeout: TIMEOUT_MS,
            validateStatus: () => true,
            signal,
        });
        return { status, body: new Uint8Array(data) };
    },
};
