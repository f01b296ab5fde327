import { useNavigation } from '@react-navigation/native';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

const ONE_COLUMN_FROM_SCALE = 1.3;

export function Shortcuts() {
    const { navigate } = useNavigation();
    const styles = useStyles(stylesheet);
    const { t } = useWording();
    const wide = useTextScale() >= ONE_COLUMN_FROM_SCALE;
    const shortcuts: [IconName, string, () => void][] = [
        ['bookmark-multiple-outline', t('climb.savedPlans'), () => navigate('SavedPlans')],
        ['map-search-outline', t('climb.trailMap'), () => navigate('TrailSearch')],
        ['download-box-outline', t('climb.offlineMaps'), () => navigate('Maps')],
        [
            'shoe-print',
            t('climb.startWithoutPlan'),
            () => navigate('HikeStart', { withPlan: false }),
        ],
    ];
    return (
        <Row wrap>
            {shortcuts.map(([icon, title, open]) => (
                <Touchable
                    key={icon}
                    onPress={open}
                    style={[styles.shortcut, wide && styles.wideShortcut]}
                >
                    <Icon name={icon} color="figure" />
                    <Text type="small" style={styles.shortcutTitle}>
                        {title}
                    </Text>
                </Touchable>
            ))}
        </Row>
    );
}
