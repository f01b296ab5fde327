import { skipToken } from '@reduxjs/toolkit/query';
import type { Course } from '@yamashiori/core/course/model';
import type { Position } from '@yamashiori/core/geo/point';
import { useState } from 'react';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useCourseQuery, useMountainQuery } from '../../store/catalog.queries';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { AwaitingCatalog } from '../CourseList/AwaitingCatalog';
import { CourseTags } from '../CourseList/CourseTags';
import { MountainNotices } from '../CourseList/MountainNotices';
import { ElevationProfile } from '../ElevationProfile/ElevationProfile';
import { useAction } from '../Feedback/useAction';
import { CourseFigures } from '../Figures/Figures';
import { Deferred } from '../Layout/Deferred';
import { Column } from '../Layout/Layout';
import { Romaji } from '../Romaji/Romaji';
import { DetailScreen } from '../Screen/DetailScreen';
import { Text } from '../Text/Text';
import { CourseMap } from '../TrailMap/CourseMap';
import { CheckpointList } from './CheckpointList';
import { CourseHazards } from './CourseHazards';
import { Provenance } from './Provenance';

function LoadedCourse({
    course,
    route,
    navigation,
}: ScreenProps<'CourseDetail'> & { course: Course }) {
    const { courseId, changed } = route.params;
    const { t, names } = useWording();
    const { draftPlan } = useServices();
    const { data: mountain } = useMountainQuery(course.mountainId ?? skipToken);
    const [cursor, setCursor] = useState<Position | null>(null);
    const plan = useAction(async () => {
        await draftPlan.begin(course);
        navigation.navigate('PlanEditor');
    });
    return (
        <DetailScreen
            pinned
            picture={<CourseMap course={course} cursor={cursor} />}
            actions={
                mountain && (
                    <IconButton
                        icon="weather-partly-cloudy"
                        label={t('climb.weather')}
                        onPress={() => navigation.navigate('Weather', { mountainId: mountain.id })}
                    />
                )
            }
            footer={<Button title={t('climb.plan')} busy={plan.busy} onPress={plan.run} />}
        >
            <Card>
                <Column>
                    <Text type="section">{names.courseTitle(course)}</Text>
                    <Text type="strong" color="heading">
                        {names.course(course)}
                    </Text>
                    <Romaji text={names.getCourseRomaji(course)} />
                </Column>
                <CourseTags course={course} />
                <CourseFigures course={course} />
                <Deferred>
                    <ElevationProfile line={course.line} height={84} onCursor={setCursor} />
                    {course.difficulty && (
                        <Text type="small">{t(`climb.gradeMeaning.${course.difficulty}`)}</Text>
                    )}
                </Deferred>
            </Card>
            <Deferred>
                <CourseHazards course={course} />
                {mountain && <MountainNotices mountain={mountain} />}
                <Button
                    kind="outline"
                    icon="call-split"
                    title={t('climb.changeDescent')}
                    onPress={() => navigation.navigate('ChangeDescent', { courseId, course })}
                />
                {changed && (
                    <Button
                        kind="plain"
                        icon="undo"
                        title={t('climb.originalDescent')}
                        onPress={() => navigation.setParams({ changed: undefined })}
                    />
                )}
                <Provenance publisher={course.publisher} />
                <Card title={t('climb.checkpoints')}>
                    <CheckpointList course={course} />
                </Card>
            </Deferred>
        </DetailScreen>
    );
}

export function CourseDetail(props: ScreenProps<'CourseDetail'>) {
    const { courseId, changed } = props.route.params;
    const query = useCourseQuery(courseId);
    const course = changed ?? query.currentData;
    return course ? (
        <LoadedCourse key={course.id} course={course} {...props} />
    ) : (
        <AwaitingCatalog query={query} />
    );
}
