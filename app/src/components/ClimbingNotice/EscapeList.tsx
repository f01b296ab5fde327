import type { Course } from '@yamashiori/core/course/model';
import { memo } from 'react';
import { describeEscape } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { useEscapeRoutesQuery } from '../../store/planning.queries';
import { Pending } from '../Feedback/Pending';
import { Column } from '../Layout/Layout';
import { Text } from '../Text/Text';

export const EscapeList = memo(function EscapeList({ course }: { course: Course }) {
    const wording = useWording();
    const query = useEscapeRoutesQuery(course);
    const escapes = query.currentData;
    if (!escapes) return <Pending query={query} />;
    return (
        <>
            {escapes.map((escape) => {
                const [way, figures] = describeEscape(escape.course, wording);
                return (
                    <Column key={escape.checkpointId}>
                        <Text>{way}</Text>
                        <Text type="small" color="figure">
                            {figures}
                        </Text>
                    </Column>
                );
            })}
            <Text type="small" color="muted">
                {wording.t(
                    escapes.length > 0 ? 'planning.notice.checkEscapes' : 'planning.notice.noEscape'
                )}
            </Text>
        </>
    );
});
