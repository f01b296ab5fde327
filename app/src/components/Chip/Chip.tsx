import { useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface ChipProps {
    title: string;
    onPress(): void;
    /** Given for one of a set of choices; left out for a chip that is a plain button. */
    selected?: boolean;
    icon?: IconName;
}

export function Chip({ title, onPress, selected, icon }: ChipProps) {
    const styles = useStyles(stylesheet);
    const ink = selected ? 'onAction' : 'text';
    return (
        <Touchable
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            onPress={onPress}
            style={[styles.chip, selected && styles.selected]}
        >
            {icon && <Icon name={icon} size={18} color={ink} />}
            <Text type="small" color={ink} style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
}

interface ChipChoiceProps<Value> {
    label: string;
    options: { value: Value; title: string; icon?: IconName }[];
    value: Value | null;
    onChange(value: NoInfer<Value>): void;
}

export function ChipChoice<Value extends string | number>({
    label,
    options,
    value,
    onChange,
}: ChipChoiceProps<Value>) {
    return (
        <Row wrap gap="xs" role="radiogroup" aria-label={label}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    title={option.title}
                    icon={option.icon}
                    selected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </Row>
    );
}
