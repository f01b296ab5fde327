import { clockSince } from '../../locales/describePlan';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { useEditedPlan } from './EditedPlan';
import { stylesheet } from './style';

/** The three figures that every edit moves. */
export function Outlook() {
    const { days, finishAt } = useEditedPlan().timetable;
    const wording = useWording();
    const { t, format } = wording;
    const styles = useStyles(stylesheet);
    const { sunsetAt } = days[days.length - 1];
    const totalMin = days.reduce((sum, day) => sum + day.walkingMin + day.breakMin, 0);
    const figures = [
        { label: t('planning.editor.total'), value: format.duration(totalMin) },
        {
            label: t('planning.editor.finish'),
            value: clockSince(days[0].startAt, finishAt, wording),
            late: finishAt > sunsetAt,
        },
        { label: t('planning.editor.sunset'), value: format.clock(sunsetAt) },
    ];
    return (
        <Row wrap testID="outlook" style={styles.outlook}>
            {figures.map(({ label, value, late }) => (
                <Column
                    key={label}
                    accessible
                    role="group"
                    aria-label={`${label} ${value}`}
                    style={styles.centred}
                >
                    <Text type="strong" color={late ? 'danger' : 'figure'}>
                        {value}
                    </Text>
                    <Text type="label" color="muted">
                        {label}
                    </Text>
                </Column>
            ))}
        </Row>
    );
}
