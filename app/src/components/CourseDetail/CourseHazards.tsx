import type { Course, Stretch } from '@yamashiori/core/course/model';
import { useWording } from '../../providers/WordingProvider';
import { Notice } from '../Notice/Notice';

export function CourseHazards({ course }: { course: Course }) {
    const { t, names } = useWording();
    const expert = course.stretches.filter((stretch) => stretch.expert);
    const chains = course.stretches.filter(
        (stretch) => stretch.kind === 'chain' && !stretch.expert
    );

    function naming(message: string, stretches: Stretch[]) {
        const known = [...new Set(stretches.flatMap(({ hazardName }) => hazardName ?? []))];
        return known.length > 0
            ? t('climb.hazardNames', { message, names: names.list(known) })
            : message;
    }

    return (
        <>
            {course.expert && (
                <Notice tone="danger" message={naming(t('climb.expertWarning'), expert)} />
            )}
            {chains.length > 0 && (
                <Notice
                    tone="warning"
                    icon="link-variant"
                    message={naming(t('climb.chains'), chains)}
                />
            )}
        </>
    );
}
