import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedTextSize, useWording } from '../../providers/WordingProvider';
import type { HikeView } from '../../services/hike/hikeView';
import { useAppSelector } from '../../store/app.store';
import { space } from '../../theme/tokens';
import { useStyles } from '../../theme/useStyles';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Layout';
import { BackButton } from '../Screen/BackButton';
import { Tag } from '../Tag/Tag';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { StatusPill } from './StatusPill';
import { stylesheet } from './style';

export function TopBar({ hike, onMore }: { hike: HikeView; onMore(): void }) {
    const styles = useStyles(stylesheet);
    const navigation = useNavigation();
    const { t } = useWording();
    const alertsOn = useAppSelector((state) => state.settings.alertsOn);
    return (
        <Row style={[styles.topBar, { top: useSafeAreaInsets().top + space.m }]}>
            <BackButton gloved />
            <FixedTextSize>
                <View role="status" style={styles.statusRoom}>
                    <StatusPill hike={hike} />
                    {!alertsOn && (
                        <Tag tone="warning" icon="bell-off" title={t('hike.status.alertsOff')} />
                    )}
                </View>
                <Touchable
                    aria-label={`SOS ${t('hike.emergency.title')}`}
                    style={styles.sos}
                    onPress={() => navigation.navigate('Emergency')}
                >
                    <Text type="strong" color="danger">
                        SOS
                    </Text>
                </Touchable>
            </FixedTextSize>
            <IconButton gloved icon="menu" label={t('hike.buttons.more')} onPress={onMore} />
        </Row>
    );
}
