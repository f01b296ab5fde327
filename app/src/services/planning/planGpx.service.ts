import { GPX_MIME_TYPE, writeGpx } from '@yamashiori/core/formats/gpx/write';
import type { DraftPlan } from '@yamashiori/core/plan/model';
import { placesOf } from '@yamashiori/core/plan/places';
import { timetableOf } from '@yamashiori/core/plan/timetable';
import { trackOf } from '@yamashiori/core/track/lines';
import { dayAndClock, planTitle } from '../../locales/describePlan';
import type { Base } from '../base';

export function createPlanGpxService({ settings, outbox }: Base) {
    return {
        /** The times go in the description: on points, other apps would take them for a walk. */
        share(plan: DraftPlan): Promise<void> {
            const wording = settings.wording();
            const { place } = wording.names;
            const name = planTitle(plan, wording);
            const note = timetableOf(plan)
                .stops.map(
                    (stop) => `${dayAndClock(stop.arriveAt, wording)} ${place(stop.checkpoint)}`
                )
                .join('\n');
            const waypoints = placesOf(plan.checkpoints).places.map((checkpoint) => ({
                name: place(checkpoint),
                lat: checkpoint.lat,
                lon: checkpoint.lon,
                ele: checkpoint.eleM,
                t: null,
            }));
            const tracks = [{ name, note, track: trackOf(plan.course.line) }];
            return outbox.share(
                `${name}.gpx`,
                writeGpx({ name, waypoints, tracks }),
                GPX_MIME_TYPE
            );
        },
    };
}
