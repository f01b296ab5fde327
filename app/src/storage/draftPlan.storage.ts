import type { CourseSummary } from '@yamashiori/core/course/model';
import { draftPlanSchema, type DraftPlan } from '@yamashiori/core/plan/model';
import { z } from 'zod';
import type { StorageContext } from './context';
import { packedCourseSchema, withPackedCourse, withWholeCourse } from './packedCourse';
import { storedItems } from './storedItems';

const packedDraftSchema = draftPlanSchema.extend({ course: packedCourseSchema });
const CURRENT = 'current';

export type KeptDraft = Omit<DraftPlan, 'course'> & { course: CourseSummary };

/** The plan in the editor, and the unsaved ones that were kept when another took their place. */
export function createDraftPlanStorage(context: StorageContext) {
    const { inTurn } = context.database;
    const editor = storedItems(context, 'draftPlan', packedDraftSchema);
    const kept = storedItems(
        context,
        'keptPlans',
        packedDraftSchema.extend({ keptAt: z.number() })
    );
    return {
        async readCurrent(): Promise<DraftPlan | null> {
            const draft = await editor.get(CURRENT);
            return draft && withWholeCourse(draft);
        },
        writeCurrent: (draft: DraftPlan | null) =>
            inTurn(() =>
                draft ? editor.set(CURRENT, withPackedCourse(draft)) : editor.remove(CURRENT)
            ),
        /** The last kept first. */
        listKept: async (): Promise<KeptDraft[]> =>
            (await kept.all()).sort((a, b) => b.keptAt - a.keptAt),
        async readKept(draftId: string): Promise<DraftPlan | null> {
            const draft = await kept.get(draftId);
            return draft && withWholeCourse(packedDraftSchema.parse(draft));
        },
        keep: (draft: DraftPlan) =>
            inTurn(() =>
                kept.set(draft.draftId, { ...withPackedCourse(draft), keptAt: context.clock.now() })
            ),
        removeKept: (draftId: string) => inTurn(() => kept.remove(draftId)),
    };
}
