import type { Course } from '@yamashiori/core/course/model';
import { boundsOf } from '@yamashiori/core/geo/bounds';
import { memo, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '../../theme/tokens';
import type { TrailMapProps } from './props';
import { TrailMap } from './TrailMap';

interface CourseMapProps extends Pick<TrailMapProps, 'cursor'> {
    course: Course;
}

/** The map of a detail screen, with `course` fitted between the top buttons and the first card. */
export const CourseMap = memo(function CourseMap({ course, cursor }: CourseMapProps) {
    const bounds = useMemo(() => boundsOf(course.line), [course.line]);
    const inset = { top: useSafeAreaInsets().top + size.square, bottom: space.l };
    return <TrailMap bounds={bounds} route={course} cursor={cursor} inset={inset} />;
});
