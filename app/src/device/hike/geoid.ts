import { GRID, HEIGHTS_M } from './geoid.generated';

/** How far sea level lies above the GPS ellipsoid. The grid covers Japan; elsewhere this is 0. */
export function geoidHeightM(lon: number, lat: number): number {
    const x = (lon - GRID.west) / GRID.stepDeg;
    const y = (lat - GRID.south) / GRID.stepDeg;
    const [column, row] = [Math.floor(x), Math.floor(y)];
    if (x < 0 || y < 0 || HEIGHTS_M[row + 1]?.[column + 1] === undefined) return 0;
    const across = (heights: number[]) =>
        heights[column] + (heights[column + 1] - heights[column]) * (x - column);
    const south = across(HEIGHTS_M[row]);
    return south + (across(HEIGHTS_M[row + 1]) - south) * (y - row);
}
