import { useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Column, Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { stylesheet } from './style';

const BENEFITS = [
    ['records', 'notebook-multiple'],
    ['mapAreas', 'map-check-outline'],
    ['sync', 'cloud-sync-outline'],
] as const;

export function ProBenefits() {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    return (
        <Column gap="m" style={styles.benefits}>
            {BENEFITS.map(([benefit, icon]) => (
                <Row key={benefit} gap="m">
                    <Icon name={icon} color="figure" />
                    <Text type="strong" style={styles.benefit}>
                        {t(`safekeeping.pro.benefits.${benefit}`)}
                    </Text>
                </Row>
            ))}
            <Text type="small">{t('safekeeping.pro.terms')}</Text>
        </Column>
    );
}
