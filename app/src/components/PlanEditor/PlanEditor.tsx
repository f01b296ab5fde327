import { useNavigation } from '@react-navigation/native';
import type { Course } from '@yamashiori/core/course/model';
import { boundsOf } from '@yamashiori/core/geo/bounds';
import { isSaved } from '@yamashiori/core/plan/model';
import { memo, useDeferredValue, useState, type PropsWithChildren } from 'react';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useDraftPlanQuery } from '../../store/planning.queries';
import { space } from '../../theme/tokens';
import { Card } from '../Card/Card';
import { MapCoverage } from '../Maps/MapCoverage';
import { KeptPlans } from '../SavedPlans/KeptPlans';
import { DetailScreen } from '../Screen/DetailScreen';
import { TrailMap } from '../TrailMap/TrailMap';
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

// An edit never changes the course, so it never reaches the map.
const RouteMap = memo(function RouteMap({ course }: { course: Course }) {
    return <TrailMap bounds={boundsOf(course.line)} route={course} inset={{ bottom: space.l }} />;
});

function Overview({ children }: PropsWithChildren) {
    const { draft, timetable } = useEditedPlan();
    return (
        <>
            <PlanHeader
                name={draft.name}
                course={draft.course}
                days={timetable.days.length}
                saved={isSaved(draft)}
            />
            {children}
            <DepartureCard departureAt={draft.departureAt} paceFactor={draft.paceFactor} />
        </>
    );
}

const OpenPlan = memo(function OpenPlan({ course, unsaved }: { course: Course; unsaved: boolean }) {
    const navigation = useNavigation();
    const [saving, setSaving] = useState(false);
    const firstPaintDone = useDeferredValue(true, false);
    const largeText = useTextScale() > LARGE_TEXT_SCALE;
    return (
        <DetailScreen
            picture={<RouteMap course={course} />}
            actions={<PlanMenu unsaved={unsaved} />}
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
            {firstPaintDone && (
                <>
                    <MapCoverage course={course} only="fine" />
                    <PlanDays />
                    <DocumentsCard />
                </>
            )}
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
            <OpenPlan course={draft.course} unsaved={draft.unsaved} />
        </EditedPlan>
    ) : (
        <NoPlan title={t('planning.editor.title')} />
    );
}
