import { boundsOf, joinBounds } from '@yamashiori/core/geo/bounds';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { faultyFields, type NoticeDetails, type Party } from '@yamashiori/core/plan/notice';
import { Refusal } from '@yamashiori/core/refusal';
import { japanDate } from '@yamashiori/core/time/japanTime';
import { memberTitle } from '../../locales/describePlan';
import { createNoticeStorage } from '../../storage/notice.storage';
import type { Base } from '../base';
import type { MapServices } from '../maps';
import type { TrailServices } from '../trails';
import { noticePageOf } from './notice/page';
import { SKETCH_SIZE } from './notice/sketch';
import { noticeVoice } from './notice/voice';

export function createClimbingNoticeService(given: Base & TrailServices & MapServices) {
    const { adapters, catalog, settings, outbox, routing, mapPicture } = given;
    const stored = createNoticeStorage(given.storage);

    function check({ members }: Party): void {
        const wording = settings.wording();
        members.forEach((member, index) => {
            const [field] = faultyFields(member);
            if (!field) return;
            throw new Refusal('planning.notice.errors.member', {
                who: memberTitle(index, wording),
                fault: wording.t(`planning.notice.errors.${field}`),
            });
        });
    }

    async function pageOf(plan: Itinerary, details: NoticeDetails): Promise<string> {
        check(details.party);
        const escapes = await routing.escapeRoutes(plan.course);
        const bounds = [plan, ...escapes]
            .map(({ course }) => boundsOf(course.line))
            .reduce(joinBounds);
        const ids = [plan.course, ...plan.checkpoints].flatMap(
            ({ mountainId }) => mountainId ?? []
        );
        const [picture, mountains] = await Promise.all([
            mapPicture.of(bounds, SKETCH_SIZE),
            catalog.mountains([...new Set(ids)]),
        ]);
        return noticePageOf(
            { ...details, plan, mountains, escapes, picture, madeAt: adapters.clock.now() },
            noticeVoice(settings.wording().language)
        );
    }

    return {
        details: stored.read,
        remember: stored.write,
        print: async (plan: Itinerary, details: NoticeDetails) =>
            adapters.printer.print(await pageOf(plan, details)),
        async share(plan: Itinerary, details: NoticeDetails): Promise<void> {
            const { t, names } = noticeVoice('ja').japanese;
            const date = japanDate(Date.parse(plan.departureAt));
            const name = `${t('planning.notice.title')} ${date} ${names.courseTitle(plan.course)}.pdf`;
            await adapters.printer.sharePdf(await pageOf(plan, details), outbox.pathOf(name));
        },
    };
}
