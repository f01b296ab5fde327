/** Within `dev/public/tiles`. */
export const DRAWN_TILE_PATH = '{z}/{x}-{y}.webp';
export const DRAWN_TILE_INDEX = 'index.generated.json';
