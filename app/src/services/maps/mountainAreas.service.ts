import type { Mountain } from '@yamashiori/core/catalog/model';
import { containsBounds, joinBounds } from '@yamashiori/core/geo/bounds';
import { lngLatOf } from '@yamashiori/core/geo/point';
import {
    AREA_ZOOMS,
    boxForCourse,
    isTooLarge,
    summitBox,
    type AreaRequest,
} from '@yamashiori/core/tiles/area';
import type { Base } from '../base';

const EXTENTS = ['summit', 'usualCourse', 'mainCourses'] as const;
export type Extent = (typeof EXTENTS)[number];

export interface AreaOffer {
    extent: Extent;
    request: AreaRequest;
}

export function createMountainAreasService({ catalog }: Base) {
    return {
        /** The maps on offer for a mountain, each larger than the one before. */
        async of(mountain: Mountain): Promise<AreaOffer[]> {
            const listed = (await catalog.coursesOf(mountain.id)).filter(
                ({ featured }) => featured
            );
            const courses = await Promise.all(listed.map(({ id }) => catalog.course(id)));
            const boxes = courses.flatMap((course) => (course ? [boxForCourse(course)] : []));
            const { name, romaji } = mountain;
            return [0, 1, boxes.length]
                .map((count) =>
                    boxes.slice(0, count).reduce(joinBounds, summitBox(lngLatOf(mountain)))
                )
                .flatMap((bbox, index, all) => {
                    const request = { name, romaji, bbox, zooms: AREA_ZOOMS };
                    const addsNothing = index > 0 && containsBounds(all[index - 1], bbox);
                    return addsNothing || isTooLarge(request)
                        ? []
                        : { extent: EXTENTS[index], request };
                });
        },
    };
}
