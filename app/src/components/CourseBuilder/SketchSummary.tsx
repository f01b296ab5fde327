import type { Course } from '@yamashiori/core/course/model';
import type { Sketch } from '@yamashiori/core/routing/sketch';
import type { Stop } from '@yamashiori/core/routing/stops';
import { useDeferredValue } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { CourseHazards } from '../CourseDetail/CourseHazards';
import { ElevationProfile } from '../ElevationProfile/ElevationProfile';
import { CourseFigures } from '../Figures/Figures';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TrailLegend } from '../TrailMap/TrailLegend';
import { stylesheet } from './style';
import type { End } from './useSketch';

interface SketchSummaryProps {
    sketch: Sketch;
    course: Course | null;
    onPick(end: End): void;
}

function EndButton({
    end,
    stop,
    onPick,
}: {
    end: End;
    stop?: Stop | null;
    onPick(end: End): void;
}) {
    const styles = useStyles(stylesheet);
    const { t, names } = useWording();
    const name = stop?.landmark ? names.place(stop.landmark) : t('trails.builder.onTrail');
    return (
        <Touchable style={styles.end} onPress={() => onPick(end)}>
            <Text type="label" color="muted">
                {t(`trails.builder.${end}`)}
            </Text>
            <Text type="strong" color={stop ? 'text' : 'figure'} numberOfLines={1}>
                {stop ? name : t('trails.builder.choose')}
            </Text>
        </Touchable>
    );
}

/** The ends of the course so far, and its figures or what to do next. */
export function SketchSummary({ sketch: { stops, goal }, course, onPick }: SketchSummaryProps) {
    // The line and the figures answer a tap first.
    const profiled = useDeferredValue(course?.line);
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    return (
        <>
            <Row style={styles.ends}>
                <EndButton end="start" stop={stops[0]} onPick={onPick} />
                <EndButton
                    end="end"
                    stop={course ? stops[stops.length - 1] : goal}
                    onPick={onPick}
                />
            </Row>
            {course ? (
                <>
                    <CourseFigures course={course} />
                    {course.expert && <CourseHazards course={course} />}
                    {profiled && <ElevationProfile line={profiled} height={56} />}
                    {!course.expert && <CourseHazards course={course} />}
                </>
            ) : (
                <>
                    <Notice
                        icon="gesture-tap"
                        message={t(
                            stops.length > 0
                                ? 'trails.builder.hintNext'
                                : 'trails.builder.hintStart'
                        )}
                    />
                    <TrailLegend linesOnly />
                </>
            )}
        </>
    );
}
