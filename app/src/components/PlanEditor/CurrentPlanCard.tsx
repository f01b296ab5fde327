import { useIsFocused, useNavigation } from '@react-navigation/native';
import { isSaved, type DraftPlan } from '@yamashiori/core/plan/model';
import { isDayHike, timetableOf } from '@yamashiori/core/plan/timetable';
import { isGrave, planWarnings } from '@yamashiori/core/plan/warnings';
import { memo } from 'react';
import { planSpan, planTitle } from '../../locales/describePlan';
import { describeWarning } from '../../locales/describeWarning';
import { useWording } from '../../providers/WordingProvider';
import { useDraftPlanQuery, useRouteHazardsQuery } from '../../store/planning.queries';
import { Card } from '../Card/Card';
import { CourseFigures } from '../Figures/Figures';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { PlanTags } from './PlanTags';

const PlanSummary = memo(function PlanSummary({ draft }: { draft: DraftPlan }) {
    const wording = useWording();
    const navigation = useNavigation();
    const hazards = useRouteHazardsQuery(draft.course).currentData ?? null;
    const timetable = timetableOf(draft);
    return (
        <Card testID="current-plan" onPress={() => navigation.navigate('PlanEditor')}>
            <Row>
                <Column fill>
                    <Text type="tag" color="figure">
                        {wording.t('planning.editor.current')}
                    </Text>
                    <Text type="heading">{planTitle(draft, wording)}</Text>
                    <Text type="small" color="muted">
                        {planSpan(timetable, wording)}
                    </Text>
                </Column>
                <Icon name="chevron-right" color="muted" />
            </Row>
            <PlanTags
                days={timetable.days.length}
                isDayHike={isDayHike(timetable)}
                saved={isSaved(draft)}
            >
                {planWarnings(draft, hazards).map((warning) => {
                    const { title } = describeWarning(warning, timetable, wording);
                    return (
                        <Tag
                            key={title}
                            title={title}
                            tone={isGrave(warning) ? 'danger' : 'warning'}
                        />
                    );
                })}
            </PlanTags>
            <CourseFigures course={draft.course} />
        </Card>
    );
});

export function CurrentPlanCard() {
    // Under the editor it keeps what it last showed, and is not drawn again at each keystroke.
    const { data: draft } = useDraftPlanQuery(undefined, { skip: !useIsFocused() });
    return draft ? <PlanSummary draft={draft} /> : null;
}
