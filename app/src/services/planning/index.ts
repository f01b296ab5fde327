import { createPlanStorage } from '../../storage/plans.storage';
import type { Base } from '../base';
import type { MapServices } from '../maps';
import type { TrailServices } from '../trails';
import { createClimbingNoticeService } from './climbingNotice.service';
import { createDraftPlanService } from './draftPlan.service';
import { createPlanChecksService } from './planChecks.service';
import { createPlanGpxService } from './planGpx.service';
import { createPlansService } from './plans.service';

export function createPlanningServices(given: Base & TrailServices & MapServices) {
    const planStorage = createPlanStorage(given.storage);
    const plans = createPlansService(given, planStorage);
    return {
        planStorage,
        plans,
        draftPlan: createDraftPlanService(given, plans),
        planChecks: createPlanChecksService(given),
        climbingNotice: createClimbingNoticeService(given),
        planGpx: createPlanGpxService(given),
    };
}

export type PlanningServices = ReturnType<typeof createPlanningServices>;
