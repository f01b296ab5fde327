import type { Services } from '@yamashiori/app/src/services/createServices';
import { outlookOf } from '@yamashiori/core/guidance/outlook';
import { hikePlanOf } from '@yamashiori/core/guidance/plan';
import { guidedRoute } from '@yamashiori/core/guidance/route';
import { FRESH_GUIDANCE } from '@yamashiori/core/guidance/state';
import { step } from '@yamashiori/core/guidance/step';
import { newItinerary } from '@yamashiori/core/plan/itinerary';
import { parseArgs } from 'node:util';
import { diskFile } from '../node/diskFile';
import { recordedFixes } from '../standins/hike/recordedFixes';
import { printJson, runCommand, typedPath, UsageError } from './runCommand';

const USAGE = 'Usage: npm run -s replay -- --track GPX (--course ID | --route GPX)';

function optionsIn(args: string[]) {
    const text = { type: 'string' } as const;
    try {
        return parseArgs({ args, options: { track: text, course: text, route: text } }).values;
    } catch {
        throw new UsageError(USAGE);
    }
}

async function routeIn({ gpxCourses }: Services, path: string) {
    const file = await diskFile(typedPath(path));
    const { length } = await gpxCourses.choicesIn(file);
    if (length > 1)
        console.error(
            `The app offers ${length} routes from ${file.name}. This follows the longest.`
        );
    return gpxCourses.fromFile(file);
}

async function courseOf(services: Services, id?: string, path?: string) {
    if (path && !id) return routeIn(services, path);
    if (path || !id) throw new UsageError(USAGE);
    const course = await services.catalog.course(id);
    if (!course)
        throw new UsageError(`The catalog has no course ${id}. catalog:export lists them.`);
    return course;
}

runCommand(async (services, args) => {
    const options = optionsIn(args);
    if (!options.track) throw new UsageError(USAGE);
    const course = await courseOf(services, options.course, options.route);
    const track = await diskFile(typedPath(options.track));
    const fixes = await recordedFixes(track, services.adapters.clock.now());

    const startedAt = fixes[0].at;
    const route = guidedRoute({
        ...hikePlanOf(newItinerary(course, startedAt), startedAt),
        sideTrips: await services.routing.sideTrips(course),
    });
    const guide = { route, deviationM: services.settings.current().deviationMeters };
    let state = FRESH_GUIDANCE;
    fixes.forEach((fix, index) => {
        const outcome = step(guide, state, fix);
        state = outcome.state;
        for (const { type, ...details } of outcome.events) {
            printJson({ type, fix: index, at: new Date(fix.at).toISOString(), ...details });
        }
    });
    printJson({
        type: 'end',
        remainingM: Math.round(outlookOf(route, state, startedAt).remainingM),
    });
});
