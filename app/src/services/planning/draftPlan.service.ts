import type { Course } from '@yamashiori/core/course/model';
import { itineraryOf, newItinerary, type PlanEdit } from '@yamashiori/core/plan/itinerary';
import { itinerarySchema, type DraftPlan, type Plan } from '@yamashiori/core/plan/model';
import { Refusal } from '@yamashiori/core/refusal';
import pLimit from 'p-limit';
import { createDraftPlanStorage } from '../../storage/draftPlan.storage';
import type { Base } from '../base';
import type { MapServices } from '../maps';
import type { PlansService } from './plans.service';

const changeSchema = itinerarySchema.omit({ course: true }).partial();

/** Follows the saved plan, which a rename, a deletion, a sync or a restore may have changed. */
function inStepWith(plan: Plan | null, draft: DraftPlan): DraftPlan {
    if (!plan) return { ...draft, planId: null, name: null };
    if (draft.unsaved) return { ...draft, name: plan.name };
    // A saved plan's route never changes, and keeping the object spares the map a redraw.
    return { ...draft, ...itineraryOf(plan), course: draft.course, name: plan.name };
}

/** The current plan: the one in the editor, on the Climb screen and at the start of a hike. */
export function createDraftPlanService(given: Base & MapServices, plans: PlansService) {
    const { adapters, events, maps } = given;
    const stored = createDraftPlanStorage(given.storage);
    const inOrder = pLimit(1);
    let draft: DraftPlan | null | undefined;
    let plansChanged = true;
    events.on('changed', (topic) => {
        if (topic === 'plans') plansChanged = true;
    });

    async function load(): Promise<DraftPlan | null> {
        if (draft === undefined) draft = await stored.readCurrent();
        if (plansChanged) {
            plansChanged = false;
            if (draft?.planId) draft = inStepWith(await plans.get(draft.planId), draft);
        }
        return draft;
    }

    async function loadExisting(): Promise<DraftPlan> {
        const current = await load();
        if (!current) throw new Refusal('planning.errors.gone');
        return current;
    }

    async function store(next: DraftPlan | null): Promise<void> {
        await stored.writeCurrent(next);
        draft = next;
        events.emit('changed', 'draftPlan');
    }

    /** Unsaved work is kept before anything takes its place. */
    async function switchTo(next: DraftPlan): Promise<void> {
        await inOrder(async () => {
            const previous = await load();
            if (previous?.unsaved) await stored.keep(previous);
            await store(next);
            await stored.removeKept(next.draftId);
        });
        events.emit('changed', 'plans');
        await maps.requestFor(next.course).catch((error: unknown) => events.emit('problem', error));
    }

    const current = () => inOrder(load);
    const savedAs = ({ id, name }: Plan) => ({ planId: id, name, unsaved: false });

    return {
        current,
        existing: () => inOrder(loadExisting),
        begin: (course: Course) =>
            switchTo({
                ...newItinerary(course, adapters.clock.now()),
                draftId: adapters.ids.uuid(),
                planId: null,
                name: null,
                // A route of the hiker's own exists nowhere else.
                unsaved: course.source === 'custom' || course.source === 'gpx',
            }),
        /** Makes a saved plan the current one, as it was saved. */
        async open(planId: string): Promise<void> {
            const plan = await plans.existing(planId);
            const draftId = adapters.ids.uuid();
            await switchTo({ ...itineraryOf(plan), ...savedAs(plan), draftId });
        },
        edit: (edit: PlanEdit) =>
            inOrder(async () => {
                const before = await loadExisting();
                await store({ ...before, ...changeSchema.parse(edit(before)), unsaved: true });
            }),
        saveAsNew: (name: string) =>
            inOrder(async () => {
                const before = await loadExisting();
                await store({ ...before, ...savedAs(await plans.add(before, name)) });
            }),
        /** Writes the edits to the saved plan that they were made to. */
        saveChanges: (name: string) =>
            inOrder(async () => {
                const before = await loadExisting();
                if (!before.planId) throw new Refusal('planning.errors.gone');
                await store({
                    ...before,
                    ...savedAs(await plans.update(before.planId, before, name)),
                });
            }),
        /** Leaves no current plan. Its unsaved edits go, so ask first. */
        close: () => inOrder(() => store(null)),

        /** Unsaved plans that gave way to another. */
        async kept() {
            const currentId = (await current())?.draftId;
            return (await stored.listKept()).filter(({ draftId }) => draftId !== currentId);
        },
        async resume(draftId: string): Promise<void> {
            const kept = await stored.readKept(draftId);
            if (!kept) throw new Refusal('planning.errors.gone');
            await switchTo(kept.planId ? inStepWith(await plans.get(kept.planId), kept) : kept);
        },
        async discard(draftId: string): Promise<void> {
            await stored.removeKept(draftId);
            events.emit('changed', 'plans');
        },
    };
}
