import { memo } from 'react';
import { useWording } from '../../providers/WordingProvider';
import type { Peak } from '../../services/media/peaks.service';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Column } from '../Layout/Layout';
import { describeMountain } from '../ListRow/MountainRow';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface PeakRowProps extends Peak {
    onOpen(mountainId: string): void;
}

export const PeakRow = memo(function PeakRow({ mountain, ascents, onOpen }: PeakRowProps) {
    const styles = useStyles(stylesheet);
    const wording = useWording();
    const { t, format, names } = wording;
    const climbed = ascents.length > 0;
    return (
        <Touchable onPress={() => onOpen(mountain.id)} style={styles.row}>
            <Icon
                name={climbed ? 'check-circle' : 'image-filter-hdr'}
                size={28}
                color={climbed ? 'progress' : 'border'}
            />
            <Column fill>
                <Text type="strong">{names.mountain(mountain)}</Text>
                <Text type="small" color="muted">
                    {describeMountain(mountain, wording)}
                </Text>
                {climbed && (
                    <Text type="tag" color="figure">
                        {t('achievements.peaks.climbedOn', {
                            count: ascents.length,
                            date: format.date(ascents[0].date),
                        })}
                    </Text>
                )}
            </Column>
        </Touchable>
    );
});
