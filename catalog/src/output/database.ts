import { encodeCourseWay } from '@yamashiori/core/catalog/courseWay';
import { cellOf, encodeDirectory } from '@yamashiori/core/catalog/grid';
import type { CatalogInfo, Mountain, PeakList, Place } from '@yamashiori/core/catalog/model';
import { courseRow, mountainRow, placeRow } from '@yamashiori/core/catalog/rows';
import { CATALOG_SCHEMA, type DocumentKey } from '@yamashiori/core/catalog/schema';
import { encodeTrails } from '@yamashiori/core/catalog/trailCodec';
import { boundsOf, containsPoint } from '@yamashiori/core/geo/bounds';
import { lngLatOf, type LngLat } from '@yamashiori/core/geo/point';
import { buildNameIndex } from '@yamashiori/core/search/nameIndex';
import initSqlJs, { type SqlValue } from 'sql.js';
import { groupBy, sortedBy } from '../collections';
import type { BuiltCourse } from '../courses/listing';
import { searchNamesOf } from '../gazetteer/mountains';
import { numberWays, wayAlong, type Way } from '../graph/way';

export interface CatalogContents {
    info: CatalogInfo;
    /** Best known first. */
    mountains: Mountain[];
    lists: PeakList[];
    places: Place[];
    /** The places where people go wrong. */
    forks: Place[];
    ways: Way[];
    courses: BuiltCourse[];
}

function directoryOf(shapes: readonly (readonly LngLat[])[]): Uint8Array {
    const cells = [...groupBy(shapes, (points) => cellOf(points[0]))];
    return encodeDirectory(new Map(cells.map(([cell, inCell]) => [cell, boundsOf(inCell.flat())])));
}

function documentsOf({
    info,
    lists,
    mountains,
    places,
    ways,
}: CatalogContents): Record<DocumentKey, SqlValue> {
    const idsOf = (some: Mountain[]) => JSON.stringify(some.map(({ id }) => id));
    return {
        info: JSON.stringify(info),
        lists: JSON.stringify(lists),
        allIds: idsOf(mountains),
        otherIds: idsOf(mountains.filter(({ notable }) => notable)),
        mountainsNames: buildNameIndex(mountains.map(searchNamesOf)),
        placesNames: buildNameIndex(
            places.map(({ name, reading }) => [name, reading].filter((text) => text !== null))
        ),
        mountainsCells: directoryOf(mountains.map((mountain) => [lngLatOf(mountain)])),
        placesCells: directoryOf(places.map((place) => [lngLatOf(place)])),
        trailsCells: directoryOf(ways.map(({ line }) => line)),
    };
}

function tablesOf(contents: CatalogContents): Record<string, SqlValue[][]> {
    // Numbered cell by cell, neighbours get near ids, whose differences take a byte each.
    const inOrder = sortedBy(contents.ways, ({ line }) => cellOf(line[0]));
    const storedIds = new Map(inOrder.map((way, index) => [way.id, index]));
    const segments = inOrder.map((way) => wayAlong(way.line, way));
    numberWays(segments);

    return {
        documents: Object.entries(documentsOf(contents)),
        mountains: contents.mountains.map((mountain, entry) => [
            entry,
            mountain.id,
            cellOf(lngLatOf(mountain)),
            mountainRow.encode(mountain),
        ]),
        places: contents.places.map((place, entry) => [
            entry,
            cellOf(lngLatOf(place)),
            placeRow.encode(place),
        ]),
        trails: [...groupBy(segments, ({ line }) => cellOf(line[0]))].map(([cell, inCell]) => [
            cell,
            encodeTrails(inCell),
        ]),
        courses: contents.courses.map(({ listed, walk }) => {
            const arcs = walk.map((arc) => storedIds.get(arc >> 1)! * 2 + (arc & 1));
            const cells = [...new Set(arcs.map((arc) => cellOf(segments[arc >> 1].line[0])))];
            const bounds = boundsOf(arcs.flatMap((arc) => segments[arc >> 1].line));
            const forkIds = contents.forks
                .filter((fork) => containsPoint(bounds, lngLatOf(fork)))
                .map(({ id }) => id);
            return [
                listed.id,
                listed.mountainId,
                listed.rank,
                courseRow.encode(listed),
                encodeCourseWay({ cells, arcs, forkIds }),
            ];
        }),
    };
}

/** The catalog as a SQLite file. The same contents give the same bytes. */
export async function encodeCatalog(contents: CatalogContents): Promise<Uint8Array> {
    const database = new (await initSqlJs()).Database();
    database.exec(`${CATALOG_SCHEMA} BEGIN;`);
    for (const [table, rows] of Object.entries(tablesOf(contents))) {
        if (rows.length === 0) continue;
        const insert = database.prepare(
            `INSERT INTO ${table} VALUES (${rows[0].map(() => '?').join()})`
        );
        for (const row of rows) insert.run(row);
        insert.free();
    }
    database.exec('COMMIT; VACUUM;');
    const bytes = database.export();
    database.close();
    return bytes;
}
