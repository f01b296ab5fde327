import { useNavigation } from '@react-navigation/native';
import type { CourseSummary } from '@yamashiori/core/course/model';
import { memo, useEffect } from 'react';
import { useCatalogPrefetch } from '../../store/catalog.queries';
import { useWording } from '../../providers/WordingProvider';
import { Card } from '../Card/Card';
import { CourseFigures } from '../Figures/Figures';
import { Column } from '../Layout/Layout';
import { Romaji } from '../Romaji/Romaji';
import { Text } from '../Text/Text';
import { CourseTags } from './CourseTags';

/** Long enough for the list to have slid into view. */
const PREFETCH_AFTER_MS = 400;

export const CourseCard = memo(function CourseCard({ course }: { course: CourseSummary }) {
    const { navigate } = useNavigation();
    const { names } = useWording();
    const prefetch = useCatalogPrefetch('course');
    useEffect(() => {
        const timer = setTimeout(() => prefetch(course.id), PREFETCH_AFTER_MS);
        return () => clearTimeout(timer);
    }, [prefetch, course.id]);
    return (
        <Card testID="course" onPress={() => navigate('CourseDetail', { courseId: course.id })}>
            <Column>
                <Text type="heading">{names.course(course)}</Text>
                <Romaji text={names.getCourseRomaji(course)} />
            </Column>
            <CourseTags course={course} />
            <CourseFigures course={course} />
        </Card>
    );
});
