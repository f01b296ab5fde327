import { Button as ElementsButton } from '@rneui/base';
import type { StyleProp, ViewStyle } from 'react-native';
import { useColors, useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

const INKS = { main: 'onAction', outline: 'heading', plain: 'heading', danger: 'danger' } as const;

interface ButtonProps {
    title: string;
    onPress(): void;
    kind?: keyof typeof INKS;
    icon?: IconName;
    /** For screen readers, where the title alone does not say what it acts on. */
    label?: string;
    busy?: boolean;
    disabled?: boolean;
    /** Large enough for gloves. */
    gloved?: boolean;
    /** Shares a row evenly with its neighbours. */
    grow?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function Button({
    title,
    onPress,
    kind = 'main',
    icon,
    label,
    busy,
    disabled,
    gloved,
    grow,
    style,
}: ButtonProps) {
    const styles = useStyles(stylesheet);
    const ink = INKS[kind];
    return (
        <ElementsButton
            aria-label={label ?? title}
            TouchableComponent={Touchable as never}
            onPress={() => onPress()}
            loading={busy}
            loadingProps={{ color: useColors()[ink], 'aria-label': title }}
            disabled={disabled}
            containerStyle={[grow && styles.grow, style]}
            buttonStyle={[styles.button, styles[kind], gloved && styles.gloved]}
            disabledStyle={styles[kind]}
        >
            {icon && <Icon name={icon} size={22} color={ink} />}
            <Text type="strong" color={ink} style={styles.title}>
                {title}
            </Text>
        </ElementsButton>
    );
}
