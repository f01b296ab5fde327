import { memo } from 'react';
import type { CourseSummary } from '@yamashiori/core/course/model';
import { View } from 'react-native';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

export interface Figure {
    label: string;
    /** Whatever follows its first space is the unit, and is set smaller. */
    value: string;
}

const Cell = memo(function Cell({ label, value }: Figure) {
    const styles = useStyles(stylesheet);
    const [amount, ...unit] = value.split(/\s/);
    return (
        <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={styles.figure}
        >
            <Text type="figure" color="figure">
                {amount}
                {unit.length > 0 && (
                    <Text type="tag" color="figure">
                        {' '}
                        {unit.join(' ')}
                    </Text>
                )}
            </Text>
            <Text type="label" color="muted">
                {label}
            </Text>
        </View>
    );
});

/** A row of figures over their labels. It wraps when large text leaves no room. */
export function Figures({ figures }: { figures: Figure[] }) {
    const styles = useStyles(stylesheet);
    return (
        <View style={styles.row}>
            {figures.map((figure) => (
                <Cell key={figure.label} {...figure} />
            ))}
        </View>
    );
}

type CourseEffort = Pick<CourseSummary, 'courseTimeMin' | 'distanceM' | 'gainM' | 'constant'>;

/** The four figures by which courses and plans are compared. */
export function CourseFigures({ course }: { course: CourseEffort }) {
    const { t, format } = useWording();
    return (
        <Figures
            figures={[
                {
                    label: t('common.figures.courseTime'),
                    value: format.hoursMinutes(course.courseTimeMin),
                },
                { label: t('common.figures.distance'), value: format.distance(course.distanceM) },
                { label: t('common.figures.gain'), value: format.height(course.gainM) },
                { label: t('common.figures.constant'), value: format.constant(course.constant) },
            ]}
        />
    );
}
