import type { Course } from '@yamashiori/core/course/model';
import type { Catalog } from '../../storage/catalog/catalog';

/** Files a course under the best known of the `chosenIds` or, with none, of all that it climbs. */
export async function withMainMountain(
    catalog: Catalog,
    course: Course,
    chosenIds: readonly string[] = []
): Promise<Course> {
    const climbed = await catalog.mountains(
        chosenIds.length > 0
            ? chosenIds
            : course.checkpoints.flatMap((stop) => stop.mountainId ?? [])
    );
    const [main] = climbed.sort((a, b) => b.fame - a.fame || b.elevationM - a.elevationM);
    if (!main) return course;
    const title = course.title === null && { title: main.name, titleRomaji: main.romaji };
    return { ...course, ...title, mountainId: main.id };
}
