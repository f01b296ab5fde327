import type { CourseSummary } from '@yamashiori/core/course/model';
import { planSchema, type Plan } from '@yamashiori/core/plan/model';
import {
    isNewer,
    nextUpdatedAt,
    stampSchema,
    type Stamp,
    type Unstamped,
    type Version,
} from '@yamashiori/core/sync/stamp';
import type { StorageContext } from './context';
import { packedCourseSchema, withPackedCourse, withWholeCourse } from './packedCourse';
import { storedItems } from './storedItems';

/** An entry without a plan is a tombstone. */
const entrySchema = stampSchema.extend({
    plan: planSchema.extend({ course: packedCourseSchema }).nullable(),
});

export type PlanSummary = Omit<Plan, 'course'> & { course: CourseSummary };

/** Saved plans. Whoever writes one announces the change. */
export function createPlanStorage(context: StorageContext) {
    const entries = storedItems(context, 'plans', entrySchema);

    function write({ id, updatedAt, deviceId }: Stamp, plan: Plan | null): Promise<void> {
        const stamp = { id, updatedAt, deviceId };
        const packed = plan && withPackedCourse({ ...plan, ...stamp });
        return entries.set(id, entrySchema.parse({ ...stamp, plan: packed }));
    }

    async function nextStamp(id: string): Promise<Stamp> {
        const updatedAt = nextUpdatedAt(context.clock.now(), (await entries.get(id))?.updatedAt);
        return { id, updatedAt, deviceId: context.deviceId };
    }

    const versionOf = ({ plan, ...stamp }: Stamp & { plan: unknown }): Version => ({
        ...stamp,
        deleted: plan === null,
    });

    return {
        /** Takes a plan or its tombstone from elsewhere if it is the newer, and says whether it was. */
        put: (stamp: Stamp, plan: Plan | null) =>
            context.database.inTurn(async () => {
                const newer = isNewer(stamp, await entries.get(stamp.id));
                if (newer) await write(stamp, plan);
                return newer;
            }),
        /** Stores an earlier state of a plan. A null `stamp` deletes it without a tombstone. */
        revertPlan: (id: string, stamp: Stamp | null, plan: Plan | null) =>
            context.database.inTurn(() => (stamp ? write(stamp, plan) : entries.remove(id))),
        versions: async () => (await entries.all()).map(versionOf),
        async version(id: string): Promise<Version | null> {
            const entry = await entries.get(id);
            return entry && versionOf(entry);
        },
        async get(id: string): Promise<Plan | null> {
            const plan = (await entries.get(id))?.plan;
            return plan ? withWholeCourse(plan) : null;
        },
        /** The last saved first. */
        async list(): Promise<PlanSummary[]> {
            const plans = (await entries.all()).flatMap(({ plan }) => plan ?? []);
            return plans.sort((a, b) => b.savedAt - a.savedAt || a.id.localeCompare(b.id));
        },
        /** Stores an edit made on this device. Like `bury`, it runs in the caller's write turn. */
        async save(edit: Unstamped<Plan>): Promise<Plan> {
            const plan = { ...edit, ...(await nextStamp(edit.id)) };
            await write(plan, plan);
            return plan;
        },
        bury: async (id: string) => write(await nextStamp(id), null),
    };
}

export type PlanStorage = ReturnType<typeof createPlanStorage>;
