import type { Mountain } from '@yamashiori/core/catalog/model';
import { sumOf } from '../collections';
import type { Country } from '../country';
import { metresOf, minutesOf, type Walk } from '../graph/walk';
import { isFootpath, type Way } from '../graph/way';
import { amenityOf, type Start } from './starts';

/** What the model weighs: the start's signs, the walk's length and ground, and better starts passed. */
export function traitsOf(
    { graph, starts, summitAt, waymarkCounts }: Country,
    mountain: Mountain,
    start: Start,
    up: Walk
): number[] {
    const lengthM = metresOf(graph, up);
    const share = (counts: (way: Way) => boolean) => metresOf(graph, up, counts) / lengthM;
    const passed = {
        amenity: 0,
        throughRoad: 0,
        lastRoadM: 0,
        parkingM: 0,
        trailhead: 0,
        summits: 0,
        famousSummit: 0,
    };
    let [walkedM, roadFirstM, fallM, eleM, highestM] = [0, 0, 0, start.eleM, start.eleM];
    let lowestM = start.eleM;
    for (const arc of up) {
        const way = graph.ways[arc >> 1];
        if (roadFirstM === walkedM && !isFootpath(way)) roadFirstM += graph.lengthM[way.id];
        walkedM += graph.lengthM[way.id];
        const node = graph.network.arcHead[arc];
        const nextM = graph.positionOf(node)[2] ?? eleM;
        fallM += Math.max(0, eleM - nextM);
        lowestM = Math.min(lowestM, nextM);
        highestM = Math.max(highestM, (eleM = nextM));
        if (walkedM < 300 || lengthM - walkedM < 400) continue;
        const summit = summitAt(node);
        if (summit) passed.summits++;
        if (summit && summit.fame > mountain.fame) passed.famousSummit = 1;
        if (!starts.has(node)) continue;
        const later = starts.at(node);
        const { leavesRoad, forestRoad, serviceRoad, noDrive, throughRoad } = later.signs;
        if (later.signs.parking) passed.parkingM = walkedM;
        passed.amenity = Math.max(passed.amenity, amenityOf(later));
        passed.trailhead = Math.max(passed.trailhead, later.signs.isTrailhead);
        passed.throughRoad = Math.max(passed.throughRoad, throughRoad);
        if (leavesRoad && !forestRoad && !serviceRoad && !noDrive) passed.lastRoadM = walkedM;
    }
    const logHours = Math.log(minutesOf(graph, up) / 120);
    const stem = mountain.name.replace(/(.{2,})[山岳]$|（.*/, '$1');
    return [
        ...Object.values(start.signs),
        logHours,
        logHours ** 2,
        (logHours * (mountain.elevationM - 1500)) / 1000,
        Number(eleM - start.eleM < 100),
        Math.log1p(roadFirstM / 500),
        Math.log1p(fallM / 50),
        Math.log1p((highestM - eleM) / 50),
        Math.log1p(passed.lastRoadM / 500),
        Number(passed.lastRoadM > 0),
        passed.amenity,
        passed.throughRoad,
        passed.trailhead,
        Math.log1p(passed.summits),
        passed.famousSummit,
        Math.log(Math.max(20, eleM - start.eleM) / 500),
        Math.min(1, amenityOf(start)),
        Math.log1p(sumOf(up, (arc) => waymarkCounts[arc >> 1])),
        Math.log1p((share(isFootpath) * lengthM) / 500),
        Number(roadFirstM === 0),
        Math.log1p(Math.max(0, start.eleM - lowestM) / 30),
        ((eleM - start.eleM) / lengthM) * 5,
        Number(passed.amenity > amenityOf(start)),
        Number(passed.parkingM > 0),
        Number(start.signs.isStation && roadFirstM < 3000),
        share((way) => way.kind === 'paved') * 2,
        share((way) => way.kind === 'forest_road') * 2,
        share((way) => way.mappedBy === 'osm') * 2,
        share((way) => way.mappedBy === 'gsi') * 2,
        share((way) => isFootpath(way) && way.name !== null) * 2,
        Number(
            start.around.some(
                (site) =>
                    site.kind !== 'summit' && site.kind !== 'sight' && site.name?.includes(stem)
            )
        ),
    ];
}
