import type { Course } from '@yamashiori/core/course/model';
import { sliceCourse, withEnding } from '@yamashiori/core/course/splice';
import { boundsOf } from '@yamashiori/core/geo/bounds';
import { topOf } from '@yamashiori/core/routing/descents';
import { useMemo, useState } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { ScreenProps } from '../../routes';
import { useDescentsQuery } from '../../store/trails.queries';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { EmptyState } from '../Feedback/EmptyState';
import { Pending } from '../Feedback/Pending';
import { Column } from '../Layout/Layout';
import { DetailScreen } from '../Screen/DetailScreen';
import { Text } from '../Text/Text';
import { TrailMap } from '../TrailMap/TrailMap';
import { DescentOption } from './DescentOption';
import { stylesheet } from './style';

export function ChangeDescent({ route, navigation }: ScreenProps<'ChangeDescent'>) {
    const { courseId, course } = route.params;
    const styles = useStyles(stylesheet);
    const { t, format, names } = useWording();
    const query = useDescentsQuery(course);
    const [chosen, setChosen] = useState<Course | null>(null);

    const top = topOf(course);
    const present = useMemo(
        () => sliceCourse(course, top.lineIndex, course.line.length - 1),
        [course, top]
    );
    const preview = useMemo(() => {
        const whole = chosen
            ? { ...withEnding(course, top.lineIndex, chosen), id: chosen.id }
            : course;
        return { route: whole, bounds: boundsOf(whole.line), passed: chosen ? [present.line] : [] };
    }, [course, top, present, chosen]);
    const topName = top.name === course.title ? names.courseTitle(course) : names.place(top);

    function confirm() {
        if (chosen) navigation.popTo('CourseDetail', { courseId, changed: preview.route });
        else navigation.goBack();
    }

    return (
        <DetailScreen
            pinned
            picture={<TrailMap {...preview} inset={{ bottom: space.l }} />}
            footer={
                <>
                    <Text type="small" color="muted" aria-live="polite">
                        {t('trails.descent.whole', {
                            time: format.hoursMinutes(preview.route.courseTimeMin),
                            distance: format.distance(preview.route.distanceM),
                        })}
                    </Text>
                    <Button
                        title={
                            chosen
                                ? t('trails.descent.use', { end: chosen.endName })
                                : t('trails.descent.keep')
                        }
                        kind={chosen ? 'main' : 'outline'}
                        onPress={confirm}
                    />
                </>
            }
        >
            <Card style={styles.heading}>
                <Text type="section">{t('trails.descent.title')}</Text>
                <Text type="small" color="muted">
                    {t('trails.descent.from', { top: topName })}
                </Text>
            </Card>
            <Column gap="s" role="radiogroup" aria-label={t('trails.descent.title')}>
                <DescentOption
                    present
                    descent={present}
                    chosen={!chosen}
                    onChoose={() => setChosen(null)}
                />
                {query.data?.map((descent) => (
                    <DescentOption
                        key={descent.id}
                        descent={descent}
                        chosen={descent === chosen}
                        onChoose={() => setChosen(descent)}
                    />
                ))}
            </Column>
            {!query.data ? (
                <Pending query={query} />
            ) : query.data.length > 0 ? (
                <Text type="small" color="muted">
                    {t('trails.descent.estimate')}
                </Text>
            ) : (
                <EmptyState
                    icon="call-split"
                    title={t('trails.descent.none')}
                    advice={t('trails.descent.noneAdvice')}
                />
            )}
        </DetailScreen>
    );
}
