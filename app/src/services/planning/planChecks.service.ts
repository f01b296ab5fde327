import type { Course } from '@yamashiori/core/course/model';
import { boundsOf, padBounds } from '@yamashiori/core/geo/bounds';
import { hazardsOf, VOLCANO_REACH_M } from '@yamashiori/core/plan/hazards';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { planWarnings } from '@yamashiori/core/plan/warnings';
import type { Base } from '../base';

export function createPlanChecksService({ catalog }: Base) {
    async function hazards(course: Course) {
        const bounds = boundsOf(course.line);
        const [mountains, trails] = await Promise.all([
            catalog.mountainsIn(padBounds(bounds, VOLCANO_REACH_M)),
            catalog.trailsIn(bounds),
        ]);
        return hazardsOf(course, { mountains, trails });
    }

    return {
        hazards,
        warnings: async (itinerary: Itinerary) =>
            planWarnings(itinerary, await hazards(itinerary.course)),
    };
}
