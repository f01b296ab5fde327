import { decodeCourseWay, legOfArc } from '@yamashiori/core/catalog/courseWay';
import type { CatalogInfo, PeakList } from '@yamashiori/core/catalog/model';
import { courseRow, mountainRow, placeRow } from '@yamashiori/core/catalog/rows';
import type { DocumentKey } from '@yamashiori/core/catalog/schema';
import { decodeTrails } from '@yamashiori/core/catalog/trailCodec';
import { SURROUNDINGS_M, wholeCourse } from '@yamashiori/core/catalog/wholeCourse';
import { pathOf } from '@yamashiori/core/course/path';
import { boundsOf, boundsOverlap, padBounds } from '@yamashiori/core/geo/bounds';
import type { SqlReader } from '../../interfaces/database';
import type { Catalog } from './catalog';
import { storedDocument } from './documents';
import { gridLayer } from './gridLayer';
import { namedPoints } from './namedPoints';

type CourseRow = Record<'id' | 'data' | 'mountain', string>;
const COURSE_ROWS = `courses.id AS id, courses.data AS data, mountains.data AS mountain
    FROM courses JOIN mountains ON mountains.id = mountainId`;
const listedCourse = ({ id, data, mountain }: CourseRow) =>
    courseRow.decode(id, data, mountainRow.decode(mountain));

export function openCatalog(database: SqlReader): Catalog {
    const json = <Value>(key: DocumentKey) =>
        storedDocument<string, Value>(database, key, JSON.parse);
    const ids = { all: json<string[]>('allIds'), other: json<string[]>('otherIds') };
    const mountains = namedPoints(database, 'mountains', mountainRow.decode);
    const places = namedPoints(database, 'places', placeRow.decode);
    const trails = gridLayer(database, 'trails', (data: Uint8Array) =>
        decodeTrails(data).map((segment) => ({ segment, box: boundsOf(segment.line) }))
    );

    async function course(id: string) {
        const [row] = await database.all<CourseRow & { way: Uint8Array }>(
            `SELECT way, ${COURSE_ROWS} WHERE courses.id = ?`,
            [id]
        );
        if (!row) return null;
        const { cells, arcs, forkIds } = decodeCourseWay(row.way);
        const segments = new Map(
            (await trails.inCells(cells)).map(({ segment }) => [segment.id, segment])
        );
        const path = pathOf(arcs.map((arc) => legOfArc(arc, segments.get(arc >> 1)!)));
        const bounds = padBounds(boundsOf(path.line), SURROUNDINGS_M);
        return wholeCourse(listedCourse(row), path, {
            mountains: await mountains.within(bounds),
            places: await places.within(bounds),
            forkIds,
        });
    }

    return {
        info: json<CatalogInfo>('info'),
        lists: json<PeakList[]>('lists'),
        mountain: async (id) => (await mountains.withKeys('id', [id]))[0] ?? null,
        mountains: (asked) => mountains.withKeys('id', asked),
        mountainsIn: mountains.within,
        searchMountains: mountains.search,
        mountainIds: (scope) => ids[scope](),
        placesIn: places.within,
        searchPlaces: places.search,
        trailsIn: async (bounds) =>
            (await trails.around(bounds))
                .filter(({ box }) => boundsOverlap(box, bounds))
                .map(({ segment }) => segment),
        async coursesOf(mountainId) {
            const rows = await database.all<CourseRow>(
                `SELECT ${COURSE_ROWS} WHERE mountainId = ? ORDER BY rank`,
                [mountainId]
            );
            return rows.map(listedCourse);
        },
        course,
    };
}
