import { EQUIPMENT, type Party } from '@yamashiori/core/plan/notice';
import { useTextScale, useWording } from '../../providers/WordingProvider';
import { useStyles } from '../../theme/useStyles';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { LARGE_TEXT_SCALE } from '../PlanEditor/style';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface EquipmentListProps {
    carried: Party['equipment'];
    onChange(carried: Party['equipment']): void;
}

export function EquipmentList({ carried, onChange }: EquipmentListProps) {
    const { t } = useWording();
    const styles = useStyles(stylesheet);
    const wide = useTextScale() > LARGE_TEXT_SCALE;
    return (
        <Row wrap style={styles.checklist}>
            {EQUIPMENT.map((item) => {
                const checked = carried.includes(item);
                const others = carried.filter((other) => other !== item);
                return (
                    <Touchable
                        key={item}
                        role="checkbox"
                        aria-checked={checked}
                        onPress={() => onChange(checked ? others : [...others, item])}
                        style={[styles.item, wide && styles.wide]}
                    >
                        <Icon
                            name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                            color={checked ? 'figure' : 'border'}
                        />
                        <Text type="small" style={styles.itemTitle}>
                            {t(`planning.notice.gear.${item}`)}
                        </Text>
                    </Touchable>
                );
            })}
        </Row>
    );
}
