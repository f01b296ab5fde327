import type { Base } from '../base';
import { createAreas } from './areas';
import { createCourseBuilderService } from './courseBuilder.service';
import { createGpxCoursesService } from './gpxCourses.service';
import { createPlacesService } from './places.service';
import { createRoutingService } from './routing.service';

export function createTrailServices(base: Base) {
    const areas = createAreas(base.catalog);
    const routing = createRoutingService(base, areas);
    return {
        routing,
        places: createPlacesService(base),
        courseBuilder: createCourseBuilderService(base, areas),
        gpxCourses: createGpxCoursesService(base, areas, routing),
    };
}

export type TrailServices = Awaited<ReturnType<typeof createTrailServices>>;
