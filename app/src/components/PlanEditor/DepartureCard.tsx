import { clockOf, departOn } from '@yamashiori/core/plan/itinerary';
import type { Itinerary } from '@yamashiori/core/plan/model';
import { DAY_MS, japanDate } from '@yamashiori/core/time/japanTime';
import { memo } from 'react';
import { View } from 'react-native';
import { useServices } from '../../providers/ServicesProvider';
import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Button } from '../Button/Button';
import { Card } from '../Card/Card';
import { DateTimeField } from '../Field/DateTimeField';
import { Row } from '../Layout/Layout';
import { Notice } from '../Notice/Notice';
import { PaceField } from './PaceField';
import { stylesheet } from './style';
import { usePlanEdit } from './usePlanEdit';

export const DepartureCard = memo(function DepartureCard({
    departureAt,
    paceFactor,
}: Pick<Itinerary, 'departureAt' | 'paceFactor'>) {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    const edit = usePlanEdit();
    const now = useServices().adapters.clock.now();
    const at = Date.parse(departureAt);
    return (
        <Card title={t('planning.editor.departure')}>
            <Row wrap>
                <View style={styles.date}>
                    <DateTimeField
                        mode="date"
                        label={t('planning.editor.date')}
                        value={japanDate(at)}
                        onChange={(date) => edit(departOn({ date }))}
                    />
                </View>
                <View style={styles.time}>
                    <DateTimeField
                        mode="time"
                        label={t('planning.editor.time')}
                        value={clockOf(at)}
                        onChange={(clock) => edit(departOn({ clock }))}
                    />
                </View>
            </Row>
            {japanDate(at) < japanDate(now) && (
                <Notice message={t('planning.editor.past')}>
                    <Button
                        kind="outline"
                        title={t('planning.editor.moveToTomorrow')}
                        onPress={() => edit(departOn({ date: japanDate(now + DAY_MS) }))}
                    />
                </Notice>
            )}
            <PaceField paceFactor={paceFactor} />
        </Card>
    );
});
