import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Card } from '../Card/Card';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const STATEMENTS = [
    ['own', 'shield-lock-outline'],
    ['maps', 'map-outline'],
    ['weather', 'weather-partly-cloudy'],
    ['store', 'cart-outline'],
] as const;

export function PrivacyCard() {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    return (
        <Card title={t('safekeeping.settings.privacy.title')}>
            <Text type="small">{t('safekeeping.settings.privacy.lead')}</Text>
            {STATEMENTS.map(([statement, icon]) => (
                <Row key={statement} gap="m" style={styles.statement}>
                    <Icon name={icon} size={20} />
                    <Column fill>
                        <Text type="small" color="muted">
                            {t(`safekeeping.settings.privacy.${statement}`)}
                        </Text>
                    </Column>
                </Row>
            ))}
        </Card>
    );
}
