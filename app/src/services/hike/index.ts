import { createAccessService } from './access.service';
import { createAlertsService } from './alerts.service';
import type { Given } from './given';
import { createHikeService } from './hike.service';
import { createMemosService } from './memos.service';
import { createWhereaboutsService } from './whereabouts.service';

export function createHikeServices(given: Given) {
    const access = createAccessService(given);
    const memos = createMemosService(given, access);
    const alerts = createAlertsService(given, memos);
    return {
        access,
        memos,
        alerts,
        hike: createHikeService(given, alerts, memos),
        whereabouts: createWhereaboutsService(given),
    };
}
