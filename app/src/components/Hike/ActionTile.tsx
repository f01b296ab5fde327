import { useStyles } from '../../theme/useStyles';
import { Icon, type IconName } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { stylesheet } from './style';

export interface ActionTileProps {
    icon: IconName;
    title: string;
    label?: string;
    /** Filled, for the action that the moment calls for. */
    lit?: boolean;
    /** Shares a row evenly with its neighbours. */
    grow?: boolean;
    onPress(): void;
}

export function ActionTile({ icon, title, label, lit, grow = true, onPress }: ActionTileProps) {
    const styles = useStyles(stylesheet);
    const ink = lit ? 'onAction' : 'heading';
    return (
        <Touchable
            aria-label={label ?? title}
            style={[styles.action, grow && styles.spread, lit && styles.lit]}
            onPress={() => onPress()}
        >
            <Icon name={icon} size={26} color={ink} />
            <Text type="tag" color={ink}>
                {title}
            </Text>
        </Touchable>
    );
}
