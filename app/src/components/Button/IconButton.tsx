import { useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

interface IconButtonProps {
    icon: IconName;
    label: string;
    onPress(): void;
    /** Without the filled square, for use on a card. */
    plain?: boolean;
    gloved?: boolean;
    disabled?: boolean;
}

export function IconButton({ icon, label, onPress, plain, gloved, disabled }: IconButtonProps) {
    const styles = useStyles(stylesheet);
    return (
        <Touchable
            aria-label={label}
            onPress={() => onPress()}
            disabled={disabled}
            style={[styles.centred, !plain && styles.square, gloved && styles.gloved]}
        >
            <Icon name={icon} size={26} color={plain ? 'heading' : 'onPrimary'} />
        </Touchable>
    );
}
