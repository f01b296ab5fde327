import { useNavigation } from '@react-navigation/native';
import { useWording } from '../../providers/WordingProvider';
import type { StatsOverview } from '../../services/media/stats.service';
import { useStyles } from '../../theme/useStyles';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';
import { Tile } from './Tile';

const LOOKS = {
    highest: { icon: 'image-filter-hdr', quantity: 'height' },
    longest: { icon: 'map-marker-distance', quantity: 'distance' },
    mostGain: { icon: 'trending-up', quantity: 'height' },
    longestTime: { icon: 'timer-outline', quantity: 'hoursMinutes' },
} as const;

export function Bests({ bests }: Pick<StatsOverview, 'bests'>) {
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { t, format, names } = useWording();
    if (bests.length === 0) return null;
    return (
        <>
            <Text type="section" style={styles.section}>
                {t('achievements.stats.bests')}
            </Text>
            <Row wrap gap="m" style={styles.tiles}>
                {bests.map(({ kind, value, record }) => (
                    <Tile
                        key={kind}
                        icon={LOOKS[kind].icon}
                        label={t(`achievements.stats.best.${kind}`)}
                        value={format[LOOKS[kind].quantity](value)}
                        subject={names.record(record)}
                        detail={format.date(record.date)}
                        onPress={() => navigation.navigate('RecordDetail', { recordId: record.id })}
                    />
                ))}
            </Row>
        </>
    );
}
