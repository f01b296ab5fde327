import { changeCheckpoint } from '@yamashiori/core/plan/itinerary';
import type { PlanCheckpoint } from '@yamashiori/core/plan/model';
import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { DateTimeField } from '../Field/DateTimeField';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';
import { usePlanEdit } from './usePlanEdit';

interface NightCardProps {
    index: number;
    checkpoint: PlanCheckpoint;
    /** The day that starts here, from 0. */
    dayIndex: number;
}

export const NightCard = memo(function NightCard({ index, checkpoint, dayIndex }: NightCardProps) {
    const { t, names } = useWording();
    const styles = useStyles(stylesheet);
    const edit = usePlanEdit();
    const place = names.place(checkpoint);
    const setStart = (nextDayStart: string | null) =>
        edit(changeCheckpoint(index, { nextDayStart }));
    if (checkpoint.nextDayStart === null) return null;
    return (
        <Card style={styles.night}>
            <Row gap="m">
                <Icon name="weather-night" />
                <Text type="strong" color="heading" style={styles.fill}>
                    {t('planning.editor.nightAt', { place })}
                </Text>
                <IconButton
                    plain
                    icon="close"
                    label={t('planning.editor.removeNight', { place })}
                    onPress={() => setStart(null)}
                />
            </Row>
            <DateTimeField
                mode="time"
                label={t('planning.editor.nextStart', { day: dayIndex + 1 })}
                value={checkpoint.nextDayStart}
                onChange={setStart}
            />
        </Card>
    );
});
