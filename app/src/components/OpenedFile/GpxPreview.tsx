import type { Course } from '@yamashiori/core/course/model';
import { useWording } from '../../providers/WordingProvider';
import { CourseHazards } from '../CourseDetail/CourseHazards';
import { ElevationProfile } from '../ElevationProfile/ElevationProfile';
import { CourseFigures } from '../Figures/Figures';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';

export function GpxPreview({ course }: { course: Course }) {
    const { t, names } = useWording();
    return (
        <>
            <Text type="heading" numberOfLines={3}>
                {names.courseTitle(course)}
            </Text>
            <CourseFigures course={course} />
            {course.gainM === null ? (
                <Notice tone="warning" message={t('trails.gpx.noHeights')} />
            ) : (
                <ElevationProfile line={course.line} height={64} />
            )}
            {course.stretches.some((stretch) => stretch.closed) && (
                <Notice tone="danger" message={t('trails.gpx.closed')} />
            )}
            <CourseHazards course={course} />
        </>
    );
}
