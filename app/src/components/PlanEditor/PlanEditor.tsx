import { useNavigation } from '@react-navigation/native';
import type { Course } from '@yamashiori/core/course/model';
import { isSaved } from '@yamashiori/core/plan/model';
import { isDayHike } from '@yamashiori/core/plan/timetable';
import { memo, useState, type PropsWithChildren } from 'react';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useDraftPlanQuery } from '../../store/planning.queries';
import { Card } from '../Card/Card';
import { Deferred } from '../Layout/Deferred';
import { MapCoverage } from '../Maps/MapCoverage';
import { KeptPlans } from '../SavedPlans/KeptPlans';
import { DetailScreen } from '../Screen/DetailScreen';
import { CourseMap } from '../TrailMap/CourseMap';
import { DepartureCard } from './DepartureCard';
import { EditedPlan, useEditedPlan } from './EditedPlan';
import { EditorWarnings } from './EditorWarnings';
import { NoPlan } from './NoPlan';
import { Outlook } from './Outlook';
import { DocumentsCard, MainButtons } from './PlanActions';
import { PlanDays } from './PlanDays';
import { PlanHeader } from './PlanHeader';
import { PlanMenu } from './PlanMenu';
import { SavePlanSheet } from './SavePlanSheet';
import { LARGE_TEXT_SCALE } from './style';

function Overview({ children }: PropsWithChildren) {
    const { draft, timetable } = useEditedPlan();
    return (
        <>
            <PlanHeader
                name={draft.name}
                course={draft.course}
                days={timetable.days.length}
                isDayHike={isDayHike(timetable)}
                saved={isSaved(draft)}
            />
            <Deferred>
                {children}
                <DepartureCard departureAt={draft.departureAt} paceFactor={draft.paceFactor} />
            </Deferred>
        </>
    );
}

const OpenPlan = memo(function OpenPlan({ course }: { course: Course }) {
    const navigation = useNavigation();
    const [saving, setSaving] = useState(false);
    const largeText = useTextScale() > LARGE_TEXT_SCALE;
    return (
        <DetailScreen
            picture={<CourseMap course={course} />}
            actions={<PlanMenu />}
            footer={
                <>
                    {!largeText && <Outlook />}
                    <MainButtons onSave={() => setSaving(true)} />
                </>
            }
        >
            <Overview>
                {largeText && (
                    <Card>
                        <Outlook />
                    </Card>
                )}
                <KeptPlans most={1} />
                <EditorWarnings />
                <MapCoverage course={course} only="lacking" />
            </Overview>
            <Deferred>
                <MapCoverage course={course} only="fine" />
                <PlanDays />
                <DocumentsCard />
            </Deferred>
            {saving && (
                <SavePlanSheet
                    onClose={() => setSaving(false)}
                    onShowPlans={() => {
                        setSaving(false);
                        navigation.navigate('SavedPlans', undefined, { pop: true });
                    }}
                />
            )}
        </DetailScreen>
    );
});

export function PlanEditor() {
    const { t } = useWording();
    const { data: draft } = useDraftPlanQuery();
    return draft ? (
        <EditedPlan key={draft.draftId} draft={draft}>
            <OpenPlan course={draft.course} />
        </EditedPlan>
    ) : (
        <NoPlan title={t('planning.editor.title')} />
    );
}
