import type { Course } from '@yamashiori/core/course/model';
import type { Catalog } from '../../storage/catalog/catalog';

/** Files a hiker's own course under the best known mountain that it climbs, if any. */
export async function withMainMountain(catalog: Catalog, course: Course): Promise<Course> {
    const climbed = await catalog.mountains(
        course.checkpoints.flatMap((stop) => stop.mountainId ?? [])
    );
    const [main] = climbed.sort((a, b) => b.fame - a.fame || b.elevationM - a.elevationM);
    if (!main) return course;
    const title = course.title === null && { title: main.name, titleRomaji: main.romaji };
    return { ...course, ...title, mountainId: main.id };
}
