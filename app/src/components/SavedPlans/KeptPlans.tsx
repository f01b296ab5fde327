import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { dayAndClock, planTitle } from '../../locales/describePlan';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { KeptDraft } from '../../storage/draftPlan.storage';
import { useKeptPlansQuery } from '../../store/planning.queries';
import { Button } from '../Button/Button';
import { useAction } from '../Feedback/useAction';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { ConfirmSheet } from '../Sheet/ConfirmSheet';

function KeptPlan({ draft }: { draft: KeptDraft }) {
    const wording = useWording();
    const { t, names } = wording;
    const navigation = useNavigation();
    const { draftPlan } = useServices();
    const [discarding, setDiscarding] = useState(false);
    const resume = useAction(async () => {
        await draftPlan.resume(draft.draftId);
        navigation.navigate('PlanEditor', undefined, { pop: true });
    });
    const name = planTitle(draft, wording);
    const departure = dayAndClock(Date.parse(draft.departureAt), wording);
    return (
        <Notice
            icon="pencil-outline"
            title={t('planning.kept.title', { name })}
            message={`${departure} · ${names.course(draft.course)}`}
        >
            <Row wrap>
                <Button kind="outline" title={t('planning.kept.resume')} onPress={resume.run} />
                <Button
                    kind="plain"
                    title={t('planning.kept.discard')}
                    onPress={() => setDiscarding(true)}
                />
            </Row>
            {discarding && (
                <ConfirmSheet
                    danger
                    title={t('planning.kept.discardTitle')}
                    message={t('planning.kept.discardMessage', { name })}
                    confirmTitle={t('planning.kept.discard')}
                    onConfirm={() => draftPlan.discard(draft.draftId)}
                    onClose={() => setDiscarding(false)}
                />
            )}
        </Notice>
    );
}

/** Unsaved plans that gave way to another, the latest first. */
export function KeptPlans({ most }: { most?: number }) {
    const { data: drafts = [] } = useKeptPlansQuery();
    return drafts.slice(0, most).map((draft) => <KeptPlan key={draft.draftId} draft={draft} />);
}
