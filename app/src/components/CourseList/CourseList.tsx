import { sortCourses, type CourseOrder } from '@yamashiori/core/course/sort';
import { useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useCoursesQuery, useMountainQuery } from '../../store/catalog.queries';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { EmptyState } from '../Feedback/EmptyState';
import { Deferred } from '../Layout/Deferred';
import { Column } from '../Layout/Layout';
import { describeMountain } from '../ListRow/MountainRow';
import { ListScreen } from '../Screen/Screen';
import { Text } from '../Text/Text';
import { AwaitingCatalog } from './AwaitingCatalog';
import { CourseCard } from './CourseCard';
import { MountainNotices } from './MountainNotices';
import { SortChoice } from './SortChoice';

export function CourseList({ route, navigation }: ScreenProps<'CourseList'>) {
    const { mountainId } = route.params;
    const wording = useWording();
    const { t, names } = wording;
    const mountainQuery = useMountainQuery(mountainId);
    const coursesQuery = useCoursesQuery(mountainId);
    const [order, setOrder] = useState<CourseOrder | null>(null);
    const [showingAll, setShowingAll] = useState(false);

    const mountain = mountainQuery.currentData;
    const courses = coursesQuery.currentData;
    if (!mountain || !courses)
        return <AwaitingCatalog query={mountain ? coursesQuery : mountainQuery} />;

    const shown = courses.filter(({ featured }) => featured || showingAll);
    const hiddenCount = courses.length - shown.length;
    return (
        <ListScreen
            title={names.mountain(mountain)}
            actions={
                <>
                    <IconButton
                        icon="map-search-outline"
                        label={t('climb.trailMap')}
                        onPress={() => navigation.navigate('TrailSearch', { mountainId })}
                    />
                    <IconButton
                        icon="weather-partly-cloudy"
                        label={t('climb.weather')}
                        onPress={() => navigation.navigate('Weather', { mountainId })}
                    />
                </>
            }
            header={
                <>
                    <Text color="muted">{describeMountain(mountain, wording)}</Text>
                    <MountainNotices mountain={mountain} />
                    {courses.length > 1 && <SortChoice order={order} onChange={setOrder} />}
                </>
            }
            data={sortCourses(shown, order)}
            initialNumToRender={3}
            windowSize={7}
            renderItem={({ item }) => <CourseCard course={item} />}
            ListEmptyComponent={
                <EmptyState
                    icon="map-marker-path"
                    title={t('climb.noCourses')}
                    advice={t('climb.noCoursesAdvice')}
                />
            }
            ListFooterComponent={
                <Deferred>
                    <Column gap="m">
                        {hiddenCount > 0 && (
                            <Button
                                kind="outline"
                                icon="chevron-down"
                                title={t('climb.moreTrailheads', { count: hiddenCount })}
                                onPress={() => setShowingAll(true)}
                            />
                        )}
                        <Button
                            kind={courses.length > 0 ? 'plain' : 'main'}
                            icon="map-marker-path"
                            title={t('climb.createCourse')}
                            onPress={() => navigation.navigate('CourseBuilder', { mountainId })}
                        />
                    </Column>
                </Deferred>
            }
        />
    );
}
