import { lengthOf, wayAlong, type Way } from '../graph/way';

/** A shorter road segment stays open, because crossings and car parks use it. */
const MAX_CROSSING_M = 400;

/** Closes the paved ways whose name starts with one of `roadNames`. */
export function closeMotorRoads(ways: readonly Way[], roadNames: readonly string[]): Way[] {
    return ways.map((way) => {
        const roadName =
            way.kind === 'paved' && roadNames.find((name) => way.name?.startsWith(name));
        return roadName && lengthOf(way.line) > MAX_CROSSING_M
            ? wayAlong(way.line, { ...way, closed: true, hazardName: roadName })
            : way;
    });
}
