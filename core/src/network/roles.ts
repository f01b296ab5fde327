import type { Network } from './network';

/** Three or more through ways meet here. Only at these nodes does a search have a choice. */
export const CROSSROADS = 0;
/** On a through way between two crossroads. */
const WAYSIDE = 1;
/** On a branch that leads only to dead ends. */
export const SPUR = 2;

/** The role of each node and, for a spur, the next node on its one way out (or -1). */
export function rolesOf({ nodeCount, firstExit, exits, arcHead }: Network) {
    const roles = new Uint8Array(nodeCount);
    const wayOut = new Int32Array(nodeCount).fill(-1);
    const throughWays = new Int32Array(nodeCount);
    const deadEnds: number[] = [];
    for (let node = 0; node < nodeCount; node++) {
        throughWays[node] = firstExit[node + 1] - firstExit[node];
        if (throughWays[node] === 1) deadEnds.push(node);
    }
    while (deadEnds.length > 0) {
        const node = deadEnds.pop()!;
        roles[node] = SPUR;
        for (let i = firstExit[node]; i < firstExit[node + 1]; i++) {
            const next = arcHead[exits[i]];
            if (roles[next] === SPUR) continue;
            wayOut[node] = next;
            if (--throughWays[next] === 1) deadEnds.push(next);
        }
    }
    for (let node = 0; node < nodeCount; node++)
        if (roles[node] !== SPUR && throughWays[node] === 2) roles[node] = WAYSIDE;
    return { roles, wayOut };
}
