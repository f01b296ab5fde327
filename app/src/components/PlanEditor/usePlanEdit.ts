import type { PlanEdit } from '@yamashiori/core/plan/itinerary';
import { useServices } from '../../providers/ServicesProvider';

/** Edits the current plan. Edits queue up, so quick typing loses none. */
export function usePlanEdit() {
    const { draftPlan, events } = useServices();
    return (edit: PlanEdit) =>
        void draftPlan.edit(edit).catch((error: unknown) => events.emit('problem', error));
}
