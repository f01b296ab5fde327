import { itineraryOf } from '@yamashiori/core/plan/itinerary';
import type { Itinerary, Plan } from '@yamashiori/core/plan/model';
import { checkedPlanName } from '@yamashiori/core/plan/planName';
import { Refusal } from '@yamashiori/core/refusal';
import type { PlanStorage } from '../../storage/plans.storage';
import type { Base } from '../base';

export function createPlansService(
    { storage, adapters, limits, events }: Base,
    plans: PlanStorage
) {
    async function write<Result>(work: () => Promise<Result>): Promise<Result> {
        const result = await storage.database.inTurn(work);
        events.emit('changed', 'plans');
        return result;
    }

    async function existing(id: string): Promise<Plan> {
        const plan = await plans.get(id);
        if (!plan) throw new Refusal('planning.errors.gone');
        return plan;
    }

    const change = (id: string, typedName: string, itinerary?: Itinerary) =>
        write(async () =>
            plans.save({ ...(await existing(id)), ...itinerary, name: checkedPlanName(typedName) })
        );

    return {
        list: plans.list,
        get: plans.get,
        existing,

        /** Always a new plan. At the limit it is refused, and nothing changes. */
        async add(itinerary: Itinerary, typedName: string): Promise<Plan> {
            const name = checkedPlanName(typedName);
            const limit = (await limits.current()).plans;
            return write(async () => {
                if ((await plans.list()).length >= limit) {
                    throw new Refusal('planning.errors.limit', { limit });
                }
                const [id, savedAt] = [adapters.ids.uuid(), adapters.clock.now()];
                return plans.save({ ...itineraryOf(itinerary), id, name, savedAt });
            });
        },
        update: (id: string, itinerary: Itinerary, typedName: string) =>
            change(id, typedName, itineraryOf(itinerary)),
        rename: (id: string, typedName: string) => change(id, typedName),
        remove: (id: string) => write(() => plans.bury(id)),
    };
}

export type PlansService = ReturnType<typeof createPlansService>;
