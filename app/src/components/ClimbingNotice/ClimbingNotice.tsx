import { skipToken } from '@reduxjs/toolkit/query';
import { useWording } from '../../providers/WordingProvider';
import { useDraftPlanQuery, useNoticeDetailsQuery } from '../../store/planning.queries';
import { Pending } from '../Feedback/Pending';
import { NoPlan } from '../PlanEditor/NoPlan';
import { Screen } from '../Screen/Screen';
import { NoticeForm } from './NoticeForm';

export function ClimbingNotice() {
    const title = useWording().t('planning.notice.title');
    const { data: plan } = useDraftPlanQuery();
    const details = useNoticeDetailsQuery(plan?.course.id ?? skipToken);
    if (!plan) return <NoPlan title={title} />;
    return details.currentData ? (
        <NoticeForm key={plan.course.id} plan={plan} remembered={details.currentData} />
    ) : (
        <Screen title={title}>
            <Pending query={details} />
        </Screen>
    );
}
