import { addTo } from '../collections';
import { numberWays, pointKey, wayAlong, type Way } from './way';

const ALIKE_IN = ['kind', 'closed', 'expert', 'hazardName', 'name', 'mappedBy'] as const;

/** Joins ways of one sort that follow each other with no junction, except at the given points. */
export function joinChains(ways: readonly Way[], keptPoints: ReadonlySet<number>): Way[] {
    numberWays(ways);
    const meeting = new Map<number, Way[]>();
    for (const way of ways) {
        addTo(meeting, way.fromNode, way);
        addTo(meeting, way.toNode, way);
    }
    const used = new Set<Way>();

    function extend(line: Way['line'], first: Way, firstNode: number) {
        for (let node = firstNode; ;) {
            const here = meeting.get(node) ?? [];
            const next = here.find((way) => !used.has(way));
            if (here.length !== 2 || !next || next.oneWay || first.oneWay) return line;
            if (keptPoints.has(pointKey(line[line.length - 1]))) return line;
            if (ALIKE_IN.some((trait) => next[trait] !== first[trait])) return line;
            used.add(next);
            const forward = next.fromNode === node;
            line.push(...(forward ? next.line : [...next.line].reverse()).slice(1));
            node = forward ? next.toNode : next.fromNode;
        }
    }

    return ways.flatMap((way) => {
        if (used.has(way)) return [];
        used.add(way);
        const before = extend([...way.line].reverse(), way, way.fromNode).reverse();
        return wayAlong(extend(before, way, way.toNode), way);
    });
}
