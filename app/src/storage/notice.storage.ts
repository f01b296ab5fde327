import { partySchema, tripNotesSchema, type NoticeDetails } from '@yamashiori/core/plan/notice';
import type { StorageContext } from './context';
import { storedValue } from './storedValue';

/** One party for every climbing notice, and notes for each course. */
export function createNoticeStorage(context: StorageContext) {
    const party = storedValue(context, { key: 'notice/party', schema: partySchema });
    const tripOf = (courseId: string) =>
        storedValue(context, { key: `notice/trips/${courseId}`, schema: tripNotesSchema });
    return {
        read: async (courseId: string): Promise<NoticeDetails> => ({
            party: (await party.read()) ?? partySchema.parse({}),
            trip: (await tripOf(courseId).read()) ?? tripNotesSchema.parse({}),
        }),
        async write(courseId: string, details: NoticeDetails): Promise<void> {
            await Promise.all([
                party.update(() => details.party),
                tripOf(courseId).update(() => details.trip),
            ]);
        },
    };
}
