import type { Course } from '@yamashiori/core/course/model';
import { once } from 'node:events';
import { printJson, runCommand, UsageError } from './runCommand';

function featureOf(course: Course, rank: number) {
    const { id, mountainId, source, startTrailheadId, endTrailheadId, startName } = course;
    const { distanceM, gainM, lossM, courseTimeMin, constant, difficulty, expert } = course;
    return {
        type: 'Feature',
        properties: {
            id,
            mountainId,
            rank,
            source,
            startTrailheadId,
            endTrailheadId,
            startName,
            distanceM,
            gainM,
            lossM,
            courseTimeMin,
            constant,
            difficulty,
            expert,
        },
        geometry: { type: 'LineString', coordinates: course.line },
    };
}

runCommand(async ({ catalog }, ids) => {
    const mountains = await catalog.mountains(
        ids.length > 0 ? ids : await catalog.mountainIds('all')
    );
    const unknown = ids.filter((id) => !mountains.some((mountain) => mountain.id === id));
    if (unknown.length > 0)
        throw new UsageError(
            `No mountain has the id ${unknown.join(', ')}. catalog:search finds ids.`
        );

    for (const mountain of mountains.filter(({ courseCount }) => courseCount > 0)) {
        for (const { id, rank, featured } of await catalog.coursesOf(mountain.id)) {
            const course = featured && (await catalog.course(id));
            if (course) printJson(featureOf(course, rank));
            if (process.stdout.writableNeedDrain) await once(process.stdout, 'drain');
        }
    }
});
