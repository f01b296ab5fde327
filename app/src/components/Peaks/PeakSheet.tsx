import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../providers/WordingProvider';
import { usePeakQuery } from '../../store/stats.queries';
import { Button } from '../Button/Button';
import { ListRow } from '../ListRow/ListRow';
import { describeMountain } from '../ListRow/MountainRow';
import { Sheet } from '../Sheet/Sheet';
import { Text } from '../Text/Text';

/** A mountain's ascents, each leading to its record, and the way to its courses. */
export function PeakSheet({ mountainId, onClose }: { mountainId: string; onClose(): void }) {
    const navigation = useNavigation();
    const wording = useWording();
    const { t, format, names } = wording;
    const peak = usePeakQuery(mountainId).currentData;
    if (!peak) return null;
    const { mountain, ascents } = peak;
    return (
        <Sheet title={names.mountain(mountain)} onClose={onClose}>
            <Text color="muted">{describeMountain(mountain, wording)}</Text>
            {mountain.hikersTop && (
                <Text type="small" color="muted">
                    {t('achievements.peaks.topCounts', { top: mountain.hikersTop.name })}
                </Text>
            )}
            <Button
                icon="hiking"
                title={t('achievements.peaks.climb')}
                onPress={() => {
                    onClose();
                    navigation.navigate('CourseList', { mountainId });
                }}
            />
            <Text type="strong" color="heading">
                {t(`achievements.peaks.${ascents.length > 0 ? 'climbed' : 'notClimbed'}`)}
            </Text>
            {ascents.map(({ date, recordId }) => (
                <ListRow
                    key={recordId}
                    icon="flag-variant"
                    title={format.date(date)}
                    onPress={() => {
                        onClose();
                        navigation.navigate('RecordDetail', { recordId });
                    }}
                />
            ))}
        </Sheet>
    );
}
