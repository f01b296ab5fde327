import { projectOnLine } from '@yamashiori/core/geo/line';
import { distanceM, lngLatOf } from '@yamashiori/core/geo/point';
import { createSnapper } from '@yamashiori/core/network/snap';
import { addTo } from '../collections';
import { densify, simplify } from '../graph/shape';
import { onGrid, wayAlong, type Way } from '../graph/way';
import type { Area } from '../sources/curated';

const STEP_M = 10;

type Hazard = 'closed' | 'expert';

function markPart(way: Way, { centre, radius_m }: Area, hazard: Hazard): Way[] {
    if (way.closed || projectOnLine(way.line, lngLatOf(centre)).distanceM > radius_m) return [way];
    const line = densify(way.line, STEP_M).map((at) => onGrid(at, at[2]));
    const inside = line.map((at) => distanceM(at, lngLatOf(centre)) <= radius_m);
    const isMarkedStep = (from: number) => inside[from] || inside[from + 1];
    const parts: Way[] = [];
    for (let from = 0, to = 1; to < line.length; to++) {
        if (to < line.length - 1 && isMarkedStep(to) === isMarkedStep(from)) continue;
        const traits = isMarkedStep(from)
            ? { ...way, [hazard]: true, hazardName: centre.name }
            : way;
        parts.push(wayAlong(simplify(line.slice(from, to + 1), 1), traits));
        from = to;
    }
    return parts;
}

/** Marks the parts of ways that lie inside the areas. */
export function markAreas(ways: readonly Way[], areas: readonly Area[], hazard: Hazard): Way[] {
    const snapper = createSnapper(ways);
    const entered = new Map<object, Area[]>();
    for (const area of areas) {
        for (const { segment } of snapper.within(lngLatOf(area.centre), area.radius_m))
            addTo(entered, segment, area);
    }
    return ways.flatMap((way) =>
        (entered.get(way) ?? []).reduce(
            (parts, area) => parts.flatMap((part) => markPart(part, area, hazard)),
            [way]
        )
    );
}
