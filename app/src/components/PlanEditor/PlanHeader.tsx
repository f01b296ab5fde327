import type { DraftPlan } from '@yamashiori/core/plan/model';
import { memo } from 'react';
import { planTitle } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { CourseFigures } from '../Figures/Figures';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { PlanTags, type PlanTagsProps } from './PlanTags';

type PlanHeaderProps = Pick<DraftPlan, 'name' | 'course'> & PlanTagsProps;

export const PlanHeader = memo(function PlanHeader({ name, course, ...tags }: PlanHeaderProps) {
    const wording = useWording();
    return (
        <Card>
            <Column>
                <Text type="section">{planTitle({ name, course }, wording)}</Text>
                <Text type="strong" color="heading">
                    {wording.names.course(course)}
                </Text>
            </Column>
            <PlanTags {...tags} />
            <CourseFigures course={course} />
        </Card>
    );
});
